import { expect, test } from 'vitest';
import { createFencedRobot } from '../support/fixtures';
import { connectStream } from '../support/streamClient';
import { routeThrough, startCluster } from './cluster';

const SENDER_COUNT = 8;
const MAX_REPORTS_PER_SENDER = 2000;

/** Stops the server with `signal` while robots report, with a lift alarm in every tenth report. */
async function stopDuringIngest(signal) {
  const cluster = await startCluster();
  const server = await cluster.startProcess();
  const robot = await createFencedRobot(server);
  (await connectStream(server.url, robot.owner)).socket.terminate();
  const senders = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () =>
      createFencedRobot(server, { owner: robot.owner, site: robot.site }),
    ),
  );

  const acknowledgedIds = [];
  const sending = senders.map(async (sender) => {
    for (let index = 0; index < MAX_REPORTS_PER_SENDER; index++) {
      const report = sender.createReport({ faults: index % 10 ? [] : ['lift'] });
      const response = await sender.postTelemetry([report]).catch(() => null);
      if (response?.status !== 200) return;
      acknowledgedIds.push(report.id);
    }
  });
  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(200);
  const exitCode = await server.stop(signal);
  await Promise.all(sending);
  const storedIds = (await cluster.runSql('select id from telemetry_reports')).map(({ id }) => id);
  return { cluster, robot, exitCode, acknowledgedIds, storedIds };
}

test('SIGKILL loses no acknowledged report', async () => {
  const { acknowledgedIds, storedIds } = await stopDuringIngest('SIGKILL');
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});

test(
  "after SIGKILL, every event's push and e-mail arrive within 90 s",
  { timeout: 150_000 },
  async () => {
    const { cluster, robot } = await stopDuringIngest('SIGKILL');
    const server = await cluster.startProcess();
    const eventIds = (await cluster.runSql('select id from events')).map(({ id }) => id);
    const stream = await connectStream(server.url, routeThrough(server, robot).owner);
    await expect
      .poll(() =>
        stream
          .listAlerts()
          .map(({ eventId }) => eventId)
          .sort(),
      )
      .toEqual(eventIds.sort());
    await expect
      .poll(async () => (await cluster.listMail(robot.owner.email)).length, { timeout: 90_000 })
      .toBeGreaterThanOrEqual(eventIds.length);
  },
);

test(
  'an e-mail that a killed process was sending arrives within 90 s',
  { timeout: 150_000 },
  async () => {
    const cluster = await startCluster();
    const server = await cluster.startProcess();
    const robot = await createFencedRobot(server);
    await cluster.stopSmtp();
    await robot.sendReports({ faults: ['lift'] });
    await server.stop('SIGKILL');
    await cluster.runSql("update pgboss.job set state = 'active', started_on = now()");
    await Promise.all([cluster.startSmtp(), cluster.startProcess()]);
    await expect
      .poll(() => cluster.listMail(robot.owner.email), { timeout: 90_000 })
      .toHaveLength(1);
  },
);

test('SIGTERM answers every request that it stored, then exits cleanly', async () => {
  const { exitCode, acknowledgedIds, storedIds } = await stopDuringIngest('SIGTERM');
  expect({ exitCode, storedIds: storedIds.sort() }).toEqual({
    exitCode: 0,
    storedIds: acknowledgedIds.sort(),
  });
});

async function restartAfter(prepareRobot) {
  const cluster = await startCluster();
  const server = await cluster.startProcess();
  const robot = await createFencedRobot(server);
  await prepareRobot(robot);
  await server.stop();
  return routeThrough(await cluster.startProcess(), robot);
}

test('a robot that reappears far away after a restart raises one alarm', async () => {
  const robot = await restartAfter((earlier) => earlier.sendReports({ ageS: 7200 }));
  await robot.sendReports({ xy: [5000, 0] }, { xy: [5000, 0] });
  expect(await robot.listEvents()).toMatchObject([{ type: 'geofence' }]);
});

test('theft mode survives a restart', async () => {
  const robot = await restartAfter((earlier) => earlier.setTheftMode(true));
  expect((await robot.sendReports({})).theftMode).toBe(true);
});
