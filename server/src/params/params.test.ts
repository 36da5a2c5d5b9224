import { expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const VALUES = { cutHeightOffsetMm: -3, edgeOverlapCm: 20, corridorWidthM: 1.5 };
const ROBOT_VALUES = { ...VALUES, edgeOverlapCm: 5 };

function putParams(robot, fields) {
  return robot.http.put(`${robot.path}/params`, { ...VALUES, version: 0, ...fields });
}

test('hands a pending change to the robot', async () => {
  const robot = await createRobot(server);
  await putParams(robot);
  expect((await robot.sendReports({})).pendingParams).toEqual({ ...VALUES, version: 1 });
});

test('marks a change synced when the robot reports it', async () => {
  const robot = await createRobot(server);
  await putParams(robot);
  await robot.postTelemetry([], { params: { ...VALUES, version: 1 } });
  expect(await robot.read('/params')).toMatchObject({ syncState: 'synced', version: 1 });
});

test('refuses a write based on another version', async () => {
  expect((await putParams(await createRobot(server), { version: 3 })).status).toBe(409);
});

test.each([
  { cutHeightOffsetMm: -11 },
  { cutHeightOffsetMm: 11 },
  { edgeOverlapCm: 31 },
  { corridorWidthM: 0.4 },
  { corridorWidthM: 3.1 },
])('refuses %o', async (fields) => {
  expect((await putParams(await createRobot(server), fields)).status).toBe(400);
});

test.each([
  ['a higher version', 5],
  ['the same version with other values', 1],
])("keeps the robot's values when it reports %s", async (_, version) => {
  const robot = await createRobot(server);
  await putParams(robot);
  await robot.postTelemetry([], { params: { ...ROBOT_VALUES, version } });
  expect(await robot.read('/params')).toMatchObject({
    ...ROBOT_VALUES,
    version,
    syncState: 'failed',
    conflict: VALUES,
  });
});

test('shows no conflict for a Bluetooth write that telemetry reported first', async () => {
  const robot = await createRobot(server);
  await robot.postTelemetry([], { params: { ...VALUES, version: 1 } });
  expect((await putParams(robot, { appliedVersion: 1 })).data).toMatchObject({
    syncState: 'synced',
    conflict: null,
  });
});

test("logs a repeated Bluetooth write's author once", async () => {
  const robot = await createRobot(server);
  await getBody(putParams(robot, { appliedVersion: 1 }));
  await getBody(putParams(robot, { appliedVersion: 1 }));
  const entries = await listAllItems(robot.http, `/sites/${robot.site.id}/audit-log`);
  expect(entries.filter(({ change }) => change.action === 'paramsChanged')).toMatchObject([
    { actorName: robot.owner.displayName },
  ]);
});

test("ignores the parameters of an earlier owner's claim", async () => {
  const robot = await createRobot(server);
  await getBody(robot.postTelemetry([], { params: { ...VALUES, version: 9 }, claimVersion: 0 }));
  expect((await robot.read('/params')).version).toBe(0);
});

test('ignores the first parameters of a reclaimed device that names no claim', async () => {
  const earlier = await createRobot(server);
  await earlier.http.delete(earlier.path);
  const robot = await createRobot(server, { device: earlier.device });
  await getBody(robot.postTelemetry([{}], { params: { ...VALUES, version: 9 } }));
  expect((await robot.read('/params')).version).toBe(0);
});

test('sends the parameters again to a robot that lost them', async () => {
  const robot = await createRobot(server);
  await putParams(robot, { appliedVersion: 1 });
  expect(
    (await robot.postTelemetry([], { params: { ...ROBOT_VALUES, version: 0 } })).data.pendingParams,
  ).toEqual({ ...VALUES, version: 1 });
});
