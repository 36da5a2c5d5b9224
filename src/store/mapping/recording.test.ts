import { findGaps } from '@swathline/domain/mapping/gaps';
import { MINUTE_MS } from '@swathline/domain/time';
import { describe, expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { toMetres } from '../../../test/support/geometry';
import { connectRobot, startServices, startSyncedPhone } from '../../../test/support/headlessApp';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const SQUARE = '0,0 10,0 10,10 0,10';

async function startRecording() {
  const robot = await createRobot(server);
  const { phone, mower, services } = await startSyncedPhone(server, robot);
  await connectRobot(services, robot);
  const recording = await services.recordings.createRecording(robot.id, robot.site);
  await services.recorder.resumeRecording(recording);

  const { id, siteId, siteCode } = recording;
  const saveZone = ({ zoneSaver } = services) =>
    zoneSaver.saveZone(recording, {
      zoneName: 'Strip',
      isTrimmed: false,
      extendGeofence: true,
      siteId,
      siteCode,
    });
  return {
    robot,
    phone,
    mower,
    services,
    recording,
    saveZone,
    readPoints: async ({ recordings } = services) => (await recordings.loadPointLog(id)).points,
    waitForState: (expected, { recordings } = services) =>
      expect.poll(() => recordings.findRecording(id)).toMatchObject(expected),
    async finishPath(pathText) {
      mower.drivePath(pathText);
      await services.recorder.finishRecording(id);
    },
    restartApp() {
      services.stop();
      return startServices(phone.adapters);
    },
  };
}

describe('recording', () => {
  test('leaves a gap where a corner was driven in float', async () => {
    const { mower, finishPath, readPoints } = await startRecording();
    mower.drivePath('44,0 47,0');
    mower.drivePath('50,0 50,3', 'float');
    await finishPath('50,6 47,6 44,4');
    expect(findGaps(await readPoints()).map(({ from, to }) => [from, to].map(toMetres))).toEqual([
      [
        [47, 0],
        [50, 6],
      ],
    ]);
  });

  test('vibrates at once when the RTK fix is lost', async () => {
    const { mower, phone } = await startRecording();
    mower.drivePath('0,0');
    mower.drivePath('1,0 2,0', 'float');
    expect(phone.vibrationCount).toBe(1);
  });

  test('records nothing while paused', async () => {
    const { mower, services, finishPath, readPoints } = await startRecording();
    mower.drivePath('0,0');
    services.recorder.pauseRecording();
    await finishPath('5,0');
    expect(await readPoints()).toHaveLength(1);
  });

  test('undo removes the last 5 m', async () => {
    const { mower, services, readPoints } = await startRecording();
    mower.drivePath('0,0 2,0 4,0 6,0 8,0 9.5,0');
    await services.recorder.undoLastMetres();
    expect(toMetres((await readPoints()).at(-1))).toEqual([4, 0]);
  });

  test('pauses and counts no point when storage fails', async () => {
    const { mower, phone, services } = await startRecording();
    phone.adapters.storage.beforeWrite = (key) => {
      if (key.includes('points')) throw new Error('disk full');
    };
    mower.drivePath('0,0');
    await expect
      .poll(services.recorder.store.getState)
      .toMatchObject({ failure: 'storage', isPaused: true, pointCount: 0 });
  });

  test('resumes after a disconnect and a restart within 30 minutes, without a network', async () => {
    const { robot, mower, phone, recording, restartApp, readPoints } = await startRecording();
    phone.setOnline(false);
    mower.drivePath('0,0 1,0');
    await expect.poll(readPoints).toHaveLength(2);
    mower.peripheral.setInRange(false);
    server.clock.advance(30 * MINUTE_MS);
    mower.peripheral.setInRange(true);

    const restarted = await restartApp();
    await connectRobot(restarted, robot);
    await restarted.recorder.resumeRecording(recording);
    mower.drivePath('2,0');
    await expect.poll(readPoints).toHaveLength(3);
  });

  test('moves to Review after 30 minutes', async () => {
    const { mower, restartApp, waitForState } = await startRecording();
    mower.peripheral.setInRange(false);
    server.clock.advance(30 * MINUTE_MS + 1000);
    await waitForState({ status: 'review' }, await restartApp());
  });
});

describe('saving', () => {
  test('creates one zone when Save is pressed twice', async () => {
    const { robot, finishPath, saveZone, waitForState } = await startRecording();
    await finishPath(SQUARE);
    await Promise.all([saveZone(), saveZone()]);
    await waitForState({ status: 'saved' });
    expect((await robot.read('/map')).zones).toMatchObject([{ areaM2: expect.closeTo(100, 2) }]);
  });

  test('writes to the robot offline, and to the cloud when the network returns', async () => {
    const { phone, finishPath, saveZone, waitForState } = await startRecording();
    phone.setOnline(false);
    await finishPath(SQUARE);
    await saveZone();
    await waitForState({ isOnRobot: true, cloudMapVersion: null });
    phone.setOnline(true);
    await waitForState({ status: 'saved' });
  });

  test('completes through the cloud module when Bluetooth is lost', async () => {
    const { mower, finishPath, saveZone, waitForState } = await startRecording();
    await finishPath(SQUARE);
    mower.peripheral.setInRange(false);
    await saveZone();
    await waitForState({ isOnRobot: false, cloudMapVersion: 1 });
    await mower.cloudModule.sendReport();
    await mower.cloudModule.sendReport();
    await waitForState({ status: 'saved' });
  });

  test("gives one zone when the robot's acknowledgement is lost and the app restarts", async () => {
    const { robot, mower, finishPath, saveZone, restartApp, waitForState } = await startRecording();
    const { firmware, peripheral } = mower;
    firmware.applyMapChanges = (changes) => {
      delete firmware.applyMapChanges;
      firmware.applyMapChanges(changes);
      peripheral.setInRange(false);
    };
    await finishPath(SQUARE);
    await saveZone();
    await expect.poll(() => peripheral.isInRange).toBe(false);

    peripheral.setInRange(true);
    const restarted = await restartApp();
    await connectRobot(restarted, robot);
    await waitForState({ status: 'saved' }, restarted);
    expect([firmware.zones.size, (await robot.read('/map')).zones]).toMatchObject([
      1,
      [{ mappingSession: { pointCount: 4 } }],
    ]);
  });

  test('returns a refused recording to Review with the reason', async () => {
    const { robot, finishPath, saveZone, waitForState } = await startRecording();
    await finishPath(SQUARE);
    await robot.http.delete(`/sites/${robot.site.id}`);
    await saveZone();
    await waitForState({
      status: 'review',
      refusalMessage: expect.stringContaining('site does not exist'),
    });
  });

  test('loses no counted point and adds no zone when the app stops before any storage write', async () => {
    const { robot, phone, mower, services, finishPath, saveZone, readPoints, waitForState } =
      await startRecording();
    const { storage } = phone.adapters;
    const snapshots = [];
    storage.beforeWrite = () =>
      snapshots.push({
        entries: [...storage.values],
        pointCount: services.recorder.store.getState().pointCount,
      });
    await finishPath(SQUARE);
    await saveZone();
    await waitForState({ status: 'saved' });
    services.stop();

    for (const { entries, pointCount } of snapshots) {
      const restarted = await startServices({
        ...phone.adapters,
        storage: createMemoryStorage(entries),
      });
      const isOnPhone = restarted.recordings.store.getState().length > 0;
      const [{ mappingSession }] = (await robot.read('/map')).zones;
      expect(isOnPhone ? (await readPoints(restarted)).length : mappingSession.pointCount).toBe(
        pointCount,
      );
      await connectRobot(restarted, robot);
      if (pointCount === 4 && restarted.recordings.store.getState()[0]?.zoneName === '')
        await saveZone(restarted);
      await expect.poll(() => restarted.recordings.store.getState()[0]?.status).not.toBe('saving');
      restarted.stop();
    }
    expect([mower.firmware.zones.size, (await robot.read('/map')).zones.length]).toEqual([1, 1]);
  });
});
