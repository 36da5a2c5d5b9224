import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFencedRobot, createRobot, createUser } from '../support/fixtures';
import { createCircle, createSquare, toMetres } from '../support/geometry';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillFields,
  launchApp,
  listMapShapes,
  openApp,
  openNearRobot,
  pressControl,
  pressTexts,
  tapMap,
} from '../support/renderApp';

const server = setUpRemoteServer();
const OVERSHOOT = '0,0 10,0 10,10 1,10 1,-1';

async function recordPath(pathText) {
  const robot = await createRobot(server);
  const app = await openNearRobot(server, robot, 'map');
  await pressTexts('New mapping session', 'Start recording');
  await expectText('RTK fixed · recording');
  app.mower.drivePath(pathText);
  await expectLabel(`Points: ${pathText.split(' ').length.toLocaleString('en-US')}`);
  return { ...app, robot };
}

describe('Mapping Session', () => {
  test('keeps the screen awake until Finish', async () => {
    const { phone } = await recordPath('0,0');
    expect(phone.isKeptAwake).toBe(true);
    await pressTexts('Finish');
    await waitFor(() => expect(phone.isKeptAwake).toBe(false));
  });

  test('asks before Back leaves a recording', async () => {
    await recordPath('0,0');
    await act(async () => router.back());
    await pressTexts('Pause and leave');
    await expectText('Unfinished recording');
  });

  test('resumes from Fleet after a restart', async () => {
    const { phone, mower } = await recordPath('0,0 1,0');
    screen.unmount();
    launchApp(phone);
    await pressTexts('Unfinished recording', 'Reconnect and resume');
    await expectText('RTK fixed · recording');
    mower.drivePath('2,0');
    await expectLabel('Points: 3');
  });
});

describe('Review', () => {
  test('marks the crossing of an overshoot', async () => {
    await recordPath(OVERSHOOT);
    await pressTexts('Finish');
    await waitFor(() =>
      expect(listMapShapes('crossing').map(({ position }) => toMetres(position))).toEqual([[1, 0]]),
    );
  });

  test('saves the trimmed polygon with every recorded point', async () => {
    const { robot } = await recordPath(OVERSHOOT);
    await pressTexts('Finish', 'Trim the overlap');
    await pressControl('Accept the gaps');
    await pressTexts('Save zone');
    await expectText('Saved to the robot', 'Saved to the cloud');
    expect((await robot.read('/map')).zones).toMatchObject([
      { areaM2: expect.closeTo(90, 2), mappingSession: { pointCount: 5 } },
    ]);
  });

  test('blocks Save until the gaps are accepted', async () => {
    await recordPath('0,0 4,0 4,4');
    await pressTexts('Finish');
    await expectText('1 gap over 5 m');
    expect(screen.getByText('Save zone')).toBeDisabled();
  });

  test('includes the points of a continued recording', async () => {
    const { mower } = await recordPath('0,0 4,0');
    await pressTexts('Finish', 'Continue recording', 'Resume');
    await expectText('RTK fixed · recording');
    mower.drivePath('4,4 0,4');
    await pressTexts('Finish');
    await expectLabel('Area: 16 m²');
  });

  test('a zone saved offline shows on the map', async () => {
    const { phone } = await recordPath('0,0 4,0 4,4 0,4');
    phone.setOnline(false);
    await pressTexts('Finish', 'Save zone', 'Done');
    await waitFor(() => expect(listMapShapes('unsent')[0].points).toHaveLength(4));
  });

  test('draws a bounded number of points', async () => {
    await recordPath(createCircle(2500).map(toMetres).join(' '));
    await pressTexts('Finish');
    await waitFor(() =>
      expect(listMapShapes('boundary')[0].points.length).toBeLessThanOrEqual(2000),
    );
  });
});

describe('Map', () => {
  async function openTwoZones() {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(20), { zoneName: 'West' });
    await robot.saveZone(createSquare(20, 80), { zoneName: 'East' });
    await openNearRobot(server, robot, 'map');
    await expectText('West');
    return robot;
  }

  test('a tapped zone shows its author', async () => {
    const { owner } = await openTwoZones();
    await tapMap('10,10');
    await expectLabel(`Mapped by: ${owner.displayName}`);
  });

  test('a deleted zone leaves the map', async () => {
    await openTwoZones();
    await pressTexts('West', 'Delete', 'Delete zone');
    await expectText('1 zone · 400 m²');
  });

  test('a corridor that ends outside its zone is explained', async () => {
    await openTwoZones();
    await pressTexts('Add corridor', 'West', 'East');
    await tapMap('10,10 50,10');
    await expectText('The corridor must end inside East');
  });

  test('a corridor is saved without its undone point', async () => {
    const robot = await openTwoZones();
    await pressTexts('Add corridor', 'West', 'East');
    await tapMap('10,10 90,10 200,10');
    await pressTexts('Undo', 'Save corridor');
    await expectText('Corridor 1');
    expect((await robot.read('/map')).corridors[0].path.map(toMetres)).toEqual([
      [10, 10],
      [90, 10],
    ]);
  });
});

test('the geofence editor saves a drawn area and a buffer as a new version', async () => {
  const robot = await createFencedRobot(server);
  await openNearRobot(server, robot, 'security');
  await pressTexts('Edit geofence', 'Draw an area');
  await tapMap('200,0 250,0 250,50');
  await pressTexts('Close the area');
  await fillFields({ Buffer: '12' });
  await pressTexts('Save geofence');
  await expectNoText('Save geofence');
  expect(await robot.read('/geofence')).toMatchObject({
    version: 2,
    bufferM: 12,
    polygons: { length: 2 },
  });
});

test('accepting a parameter conflict returns to Synced', async () => {
  const robot = await createRobot(server);
  await robot.postTelemetry([], {
    params: { cutHeightOffsetMm: 3, edgeOverlapCm: 25, corridorWidthM: 2, version: 4 },
  });
  await openNearRobot(server, robot, 'parameters');
  await expectText('Conflict', '25 cm', '10 cm');
  await pressTexts('Accept the robot’s values');
  await expectText('Synced');
});

describe('Sites', () => {
  test('a new site appears in the list', async () => {
    await openApp(server, await createUser(server), '/sites');
    await pressTexts('Add site');
    await fillFields({ 'Site code': 'hbr02', 'Site name': 'Harbour' });
    await pressTexts('Create site');
    await expectText('HBR02');
  });

  test('a site with a session is archived instead of deleted', async () => {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(10));
    await openApp(server, robot.owner, `/sites/${robot.site.id}/edit`);
    await pressTexts('Delete site', 'Delete', 'Archive site');
    await expectText('This site is archived');
  });

  test('the audit log is in plain words', async () => {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(10));
    await openApp(server, robot.owner, `/sites/${robot.site.id}`);
    await pressTexts('Audit log');
    await expectText('Mapped the zone Strip under NFD01 (4 points)');
  });
});
