import { HEARTBEAT_INTERVAL_MS } from '@swathline/domain/schemas/stream';
import { expect, onTestFinished, test } from 'vitest';
import { createRobot } from '../support/fixtures';
import { connectStream } from '../support/streamClient';
import { startTcpProxy } from '../support/tcpProxy';
import { startCluster } from './cluster';

async function startBehindProxy() {
  const cluster = await startCluster();
  const proxy = await startTcpProxy(cluster.databaseUrl, 5432);
  onTestFinished(proxy.stop);
  const server = await cluster.startProcess({ databaseUrl: proxy.url });
  return { proxy, server, robot: await createRobot(server) };
}

/** Keeps reports and reads in flight while `injectFault` runs, and returns the statuses seen. */
async function collectStatuses(robot, injectFault) {
  const statuses = [];
  const requests = Array.from({ length: 8 }, async (_, senderIndex) => {
    for (let index = 0; index < 60; index++)
      statuses.push(
        (await (senderIndex % 2 ? robot.http.get('/robots') : robot.postTelemetry([{}]))).status,
      );
  });
  await expect.poll(() => statuses.length, { interval: 1 }).toBeGreaterThan(20);
  await Promise.all([injectFault(), ...requests]);
  return [...new Set(statuses)].sort();
}

test('requests get 503 while the database is unreachable', async () => {
  const { proxy, robot } = await startBehindProxy();
  expect(await collectStatuses(robot, () => proxy.setOnline(false))).toEqual([200, 503]);
});

test('requests get no other error when PostgreSQL terminates its connections', async () => {
  const { server, robot } = await startBehindProxy();
  const terminateBackends = () =>
    server.runSql(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  expect([200, 503]).toEqual(
    expect.arrayContaining(await collectStatuses(robot, terminateBackends)),
  );
});

test('ingest, mail and the stream recover after a database outage', async () => {
  const { proxy, server, robot } = await startBehindProxy();
  const earlierStream = await connectStream(server.url, robot.owner);
  await collectStatuses(robot, () => proxy.setOnline(false));
  await expect.poll(earlierStream.isClosed).toBe(true);

  proxy.setOnline(true);
  await expect
    .poll(() =>
      server.runSql(
        "select from pg_stat_activity where datname = current_database() and query like 'listen %' and state = 'idle'",
      ),
    )
    .toHaveLength(1);
  const stream = await connectStream(server.url, robot.owner);
  await robot.sendReports({ faults: ['lift'] });
  await expect.poll(stream.listAlerts).toHaveLength(1);
  await expect.poll(() => server.listMail(robot.owner.email)).toHaveLength(1);
});

test('only a stalled WebSocket client is dropped', async () => {
  const { server, robot } = await startBehindProxy();
  const healthy = await connectStream(server.url, robot.owner);
  const stalled = await connectStream(server.url, robot.owner, { autoPong: false });
  await expect.poll(stalled.isClosed, { timeout: 3 * HEARTBEAT_INTERVAL_MS }).toBe(true);
  expect(healthy.isClosed()).toBe(false);
});

test("a lock held on one robot does not stop another robot's ingest", async () => {
  const { server, robot } = await startBehindProxy();
  const otherRobot = await createRobot(server);
  const lockHolder = await server.database.$client.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query(`begin; select from robots where id = '${robot.id}' for update`);
  for (let count = 1; count <= 10; count++) {
    robot.postTelemetry([{}]).catch(() => {});
    await expect
      .poll(() =>
        server.runSql(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        ),
      )
      .toHaveLength(count);
  }
  expect((await otherRobot.postTelemetry([{}])).status).toBe(200);
});
