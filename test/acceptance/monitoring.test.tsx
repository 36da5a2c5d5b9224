import { MINUTE_MS } from '@swathline/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { createConfiguration } from '../../dev/airfield/configuration';
import { createFencedRobot, createRobot } from '../support/fixtures';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  expectText,
  listMapShapes,
  openApp,
  openNearRobot,
  pressControl,
  pressTexts,
  waitForPushRegistration,
} from '../support/renderApp';
import { INSIDE, OUTSIDE } from '../support/TestRobot';

const server = setUpRemoteServer();

test('8. two fixes 10 m outside give a critical event and a push', async () => {
  const robot = await createFencedRobot(server);
  const phone = await openApp(server, robot.owner, '/events');
  await expectText('No events yet');
  await waitForPushRegistration(server, robot.owner);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  await expectText('Left the geofence', /Critical/);
  await waitFor(() =>
    expect(phone.notifications).toMatchObject([{ title: 'Apron North: Left the geofence' }]),
  );
});

test('9. ten minutes without telemetry show offline and log an event', async () => {
  const robot = await createRobot(server);
  await robot.sendReports(INSIDE);
  await openApp(server, robot.owner, `${robot.path}/overview`);
  await expectText('Cloud');
  await server.runFor(10 * MINUTE_MS);
  await expectText('Offline', 'Went offline');
});

test('10. Profiles & Schedule has the read-only banner and no edit control', async () => {
  const robot = await createRobot(server);
  await robot.deviceHttp.put('/device/configuration', createConfiguration([]));
  await openApp(server, robot.owner, `${robot.path}/schedule`);
  await expectText('Configuration is read-only', 'Long grass');
  expect(screen.getAllByRole(/button|switch|radio|slider/)).toEqual([
    screen.getByLabelText('Back'),
  ]);
  expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
});

test('11. the aggregated trace draws all three sessions', async () => {
  const robot = await createRobot(server);
  for (const ageDays of [1, 2, 3])
    await robot.uploadWorkSession({
      start: robot.getTime(-ageDays * 86_400),
      end: robot.getTime(600 - ageDays * 86_400),
    });
  await openApp(server, robot.owner, `${robot.path}/history`);
  await pressControl('Aggregated trace');
  await waitFor(() => expect(listMapShapes('trace')).toHaveLength(3));
});

test('12. in theft mode the trail grows every 10 s', async () => {
  const { mower } = await openNearRobot(server, await createRobot(server), 'security');
  const { cloudModule } = mower;
  await pressTexts('Report theft / locate', 'Report theft');
  await expectText('Theft mode requested');
  await cloudModule.sendReport();
  expect(cloudModule.reportIntervalS).toBe(10);

  for (const pointCount of [2, 3, 4]) {
    await server.runFor(cloudModule.reportIntervalS * 1000);
    mower.drivePath(`${pointCount * 100},50`);
    await cloudModule.sendReport();
    await waitFor(() => expect(listMapShapes('trail')[0].points).toHaveLength(pointCount));
  }
});
