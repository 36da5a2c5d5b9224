import { deriveBleAuthKey } from '@swathline/domain/ble/authentication';
import { encodeMapChanges } from '@swathline/domain/mapping/mapChanges';
import { DEFAULT_PARAMS } from '@swathline/domain/mapping/params';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeBleTransport } from '../../../dev/robot/fakeBleTransport';
import { FakePeripheral } from '../../../dev/robot/FakePeripheral';
import { FakeRobot } from '../../../dev/robot/FakeRobot';
import { createCircle } from '../../../test/support/geometry';
import { RESPONSE_TIMEOUT_MS } from './BleChannel';
import { RobotLink } from './RobotLink';

const SECRET = 'ab'.repeat(32);
const PARAMS = { ...DEFAULT_PARAMS, edgeOverlapCm: 25, version: 1 };
const ZONE = {
  id: '5b1f3c52-7e0a-4d54-9d0e-6f1d2a7c8b09',
  name: 'Piste Süd ✈',
  polygon: createCircle(2000),
};

function createCredentials(claimVersion, secret = SECRET) {
  return { claimVersion, bleAuthKey: deriveBleAuthKey(secret, claimVersion) };
}

async function scanRobot() {
  const robot = new FakeRobot({ serial: 'SW-1001', bleAuthSecret: SECRET }, [52, 4]);
  const peripheral = new FakePeripheral(robot);
  const link = new RobotLink(createFakeBleTransport([peripheral]));
  (await link.scan(() => {}))();
  return { robot, peripheral, link };
}

async function connectRobot() {
  const parts = await scanRobot();
  await parts.link.connect('SW-1001', () => {});
  return parts;
}

test('writes a large zone with a non-ASCII name in 20-byte frames', async () => {
  const { robot, link } = await connectRobot();
  const changes = encodeMapChanges({ zones: [ZONE] });
  await link.writeMap(changes, createCredentials(1));
  expect([...robot.zones.values()]).toEqual(changes.zones);
});

test('completes concurrent reads and writes', async () => {
  const { link } = await connectRobot();
  const results = await Promise.all([
    link.writeParams(PARAMS, createCredentials(1)),
    link.writeMap(encodeMapChanges({}), createCredentials(1)),
    link.readStatus(),
  ]);
  expect(results).toMatchObject([PARAMS, undefined, { state: 'idle' }]);
});

test('is refused with a key of another device', async () => {
  const { link } = await connectRobot();
  await expect(
    link.writeParams(PARAMS, createCredentials(1, 'cd'.repeat(32))),
  ).rejects.toMatchObject({ failure: 'unauthorized' });
});

test("is refused with a former owner's key", async () => {
  const { robot, link } = await connectRobot();
  robot.adoptClaimVersion(2);
  await expect(link.writeParams(PARAMS, createCredentials(1))).rejects.toMatchObject({
    failure: 'unauthorized',
  });
});

test("a new owner's first write resets the map", async () => {
  const { robot, link } = await connectRobot();
  await link.writeMap(encodeMapChanges({ zones: [ZONE] }), createCredentials(1));
  await link.writeParams(PARAMS, createCredentials(2));
  expect(robot.zones.size).toBe(0);
});

test('rejects a robot whose serial differs from its advertisement', async () => {
  const { robot, peripheral, link } = await scanRobot();
  vi.spyOn(peripheral, 'executeCommand').mockReturnValue({
    serial: 'SW-9999',
    claimVersion: robot.claimVersion,
  });
  await expect(link.connect('SW-1001', () => {})).rejects.toThrow(
    'connected to serial SW-9999, expected SW-1001',
  );
});

test('fails a pending request at a disconnect', async () => {
  const { peripheral, link } = await connectRobot();
  vi.spyOn(peripheral, 'sendResponse').mockImplementation(() => peripheral.setInRange(false));
  await expect(link.readStatus()).rejects.toMatchObject({ failure: 'disconnected' });
});

test('times out when the robot does not answer', async () => {
  const { peripheral, link } = await connectRobot();
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  vi.spyOn(peripheral, 'sendResponse').mockImplementation(() => {});
  const failure = link.readStatus().catch((error) => error.failure);
  await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);
  expect(await failure).toBe('timeout');
});
