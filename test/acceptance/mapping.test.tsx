import { screen } from '@testing-library/react-native';
import { createRobot, createUser } from '../support/fixtures';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  expectLabel,
  expectText,
  fillFields,
  openApp,
  openNearRobot,
  pressTexts,
} from '../support/renderApp';

const server = setUpRemoteServer();

async function startRecording() {
  const robot = await createRobot(server);
  const { mower } = await openNearRobot(server, robot, 'map');
  await pressTexts('New mapping session', 'Start recording');
  await expectText('RTK fixed · recording');
  return { robot, mower };
}

test('1. an empty account shows the empty state and "Add robot"', async () => {
  await openApp(server, await createUser(server));
  await expectText('No robots yet — add your first robot', 'Add robot');
});

test('2. a robot claimed from a scan appears in Fleet with a BLE badge', async () => {
  const device = await server.provisionDevice();
  (await openApp(server, await createUser(server))).addMower(device);
  await pressTexts('Add robot', device.serial);
  await fillFields({ 'Pairing PIN': device.pin, 'Display name': 'Runway West' });
  await pressTexts('Claim robot');
  await expectText('Runway West', 'BLE');
});

test('3. mapping without a site asks for a site first', async () => {
  await openNearRobot(server, await createRobot(server, { site: null }), 'map');
  await pressTexts('New mapping session');
  await expectText('Create a site first');
});

test('4. points accumulate only with a fixed solution', async () => {
  const { mower } = await startRecording();
  mower.drivePath('0,0 1,0 2,0 3,0', 'float');
  await expectText('RTK float · not recording');
  await expectLabel('Points: 0');
  mower.drivePath('4,0 5,0 6,0');
  await expectLabel('Points: 3');
});

test('5. a self-intersecting boundary shows an error and is not saved', async () => {
  const { robot, mower } = await startRecording();
  mower.drivePath('0,0 3,3 3,0 0,3');
  await pressTexts('Finish');
  await expectText('The boundary crosses itself');
  expect(screen.getByText('Save zone')).toBeDisabled();
  expect((await robot.read('/map')).zones).toEqual([]);
});

test('6. a corridor width of 4.0 m shows an error and disables Save', async () => {
  await openNearRobot(server, await createRobot(server), 'parameters');
  await fillFields({ 'Edge overlap': '12', 'Corridor width': '4.0' });
  await expectText('Corridor width must be between 0.5 and 3.0 m');
  expect(screen.getByText('Save')).toBeDisabled();
});

test('7. a change made out of range is pending until the robot acknowledges it', async () => {
  const { mower } = await openNearRobot(server, await createRobot(server), 'parameters');
  mower.peripheral.setInRange(false);
  await fillFields({ 'Corridor width': '1,5' });
  await pressTexts('Save');
  await expectText('Pending', 'The robot receives it with its next report.');
  await mower.cloudModule.sendReport();
  await mower.cloudModule.sendReport();
  await expectText('Synced');
  expect(mower.firmware.params.corridorWidthM).toBe(1.5);
});
