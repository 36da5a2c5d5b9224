import { expect, test } from 'vitest';
import { getCachedRobot } from '@/lib/api/queries';
import { createRobot } from '../../../test/support/fixtures';
import { connectRobot, startServices, startSyncedPhone } from '../../../test/support/headlessApp';
import { setUpServer } from '../../../test/support/setUpServer';
import { deriveParamsView } from './paramsView';

const server = await setUpServer();
const CHANGE = { cutHeightOffsetMm: 4, edgeOverlapCm: 20, corridorWidthM: 2, version: 0 };
const ROBOT_PARAMS = { cutHeightOffsetMm: -1, edgeOverlapCm: 5, corridorWidthM: 1, version: 1 };

function getView({ queryClient, writeQueue, bluetooth }, { id }) {
  return deriveParamsView(
    getCachedRobot(queryClient, id).params,
    writeQueue.store.getState(),
    bluetooth.getConnected(id)?.params,
  );
}

function saveParams({ paramsWriter, queryClient }, { id }, change = CHANGE) {
  return paramsWriter.saveParams(getCachedRobot(queryClient, id), change);
}

test('a Bluetooth write reaches the robot and the server without a subscription', async () => {
  const robot = await createRobot(server, { isEntitled: false });
  const { services, mower } = await startSyncedPhone(server, robot);
  await connectRobot(services, robot);
  await saveParams(services, robot);
  expect(mower.firmware.params).toEqual({ ...CHANGE, version: 1 });
  await expect
    .poll(() => robot.read('/params'))
    .toMatchObject({ ...mower.firmware.params, syncState: 'synced' });
});

test("a Bluetooth write keeps the robot's newer values", async () => {
  const robot = await createRobot(server);
  const { services, mower } = await startSyncedPhone(server, robot);
  await connectRobot(services, robot);
  mower.firmware.adoptClaimVersion(1);
  mower.firmware.applyParams(ROBOT_PARAMS);
  await saveParams(services, robot);
  expect(getView(services, robot)).toMatchObject({
    ...ROBOT_PARAMS,
    conflict: { ...CHANGE, version: 1 },
  });
});

test("one robot's refused write does not block another's", async () => {
  const first = await createRobot(server);
  const second = await createRobot(server, { owner: first.owner, site: first.site });
  const { services, phone } = await startSyncedPhone(server, first);
  phone.setOnline(false);
  await saveParams(services, first);
  await saveParams(services, second);
  await first.postTelemetry([], { params: ROBOT_PARAMS });
  phone.setOnline(true);
  await expect
    .poll(() => getView(services, first))
    .toMatchObject({ ...ROBOT_PARAMS, syncState: 'failed', conflict: { edgeOverlapCm: 20 } });
  await expect
    .poll(() => second.read('/params'))
    .toMatchObject({ edgeOverlapCm: 20, syncState: 'pending' });
});

test("a change queued behind a refused one does not overwrite the robot's values", async () => {
  const robot = await createRobot(server);
  const { services, phone } = await startSyncedPhone(server, robot);
  phone.setOnline(false);
  await saveParams(services, robot);
  await saveParams(services, robot, { ...CHANGE, version: 1 });
  await robot.postTelemetry([], { params: ROBOT_PARAMS });
  phone.setOnline(true);
  await expect
    .poll(() => services.writeQueue.store.getState().filter(({ refusal }) => !refusal))
    .toEqual([]);
  expect(await robot.read('/params')).toMatchObject(ROBOT_PARAMS);
});

test('a retry after a lost response is not a conflict', async () => {
  const robot = await createRobot(server);
  const { services, phone } = await startSyncedPhone(server, robot);
  phone.setOnline(false);
  await saveParams(services, robot);
  await robot.http.put(`${robot.path}/params`, CHANGE);
  phone.setOnline(true);
  await expect.poll(services.writeQueue.store.getState).toEqual([]);
});

test('a queued write survives a restart', async () => {
  const robot = await createRobot(server);
  const { services, phone } = await startSyncedPhone(server, robot);
  phone.setOnline(false);
  await saveParams(services, robot);
  services.stop();
  await startServices(phone.adapters);
  phone.setOnline(true);
  await expect.poll(() => robot.read('/params')).toMatchObject({ edgeOverlapCm: 20 });
});
