import { expect, test } from 'vitest';
import { createFencedRobot } from '../support/fixtures';
import { createHttpClient, getBody } from '../support/httpClient';
import { connectStream } from '../support/streamClient';
import { OUTSIDE } from '../support/TestRobot';
import { routeThrough, startCluster } from './cluster';

async function startTwoProcesses() {
  const cluster = await startCluster();
  return Promise.all([cluster.startProcess(), cluster.startProcess()]);
}

test('both start at once on an empty database', async () => {
  for (const { url } of await startTwoProcesses())
    expect((await createHttpClient(url).get('/health')).status).toBe(200);
});

test('concurrent and duplicate reports give one event', async () => {
  const [first, second] = await startTwoProcesses();
  const robot = await createFencedRobot(first);
  const reports = Array.from({ length: 30 }, (_, index) =>
    robot.createReport({ ...OUTSIDE, ageS: (index * 7) % 30 }),
  );
  await Promise.all(
    reports.flatMap((report) =>
      [robot, routeThrough(second, robot)].map((sender) => getBody(sender.postTelemetry([report]))),
    ),
  );
  expect(await robot.listEvents()).toHaveLength(1);
});

test('a client of one process gets an alert raised on the other', async () => {
  const [first, second] = await startTwoProcesses();
  const robot = await createFencedRobot(first);
  const stream = await connectStream(second.url, robot.owner);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  await expect.poll(stream.listAlerts).toMatchObject([{ robotId: robot.id, severity: 'critical' }]);
});
