import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createFencedRobot,
  createRobot,
  createSite,
  createSupervisor,
  createUser,
} from '../support/fixtures';
import { createSquare, toMetres } from '../support/geometry';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  createPhone,
  expectLabel,
  expectNoText,
  expectText,
  fillFields,
  launchApp,
  listMapShapes,
  openApp,
  openNearRobot,
  pressTexts,
} from '../support/renderApp';
import { OUTSIDE } from '../support/TestRobot';

const server = setUpRemoteServer();

async function createTwoRobots() {
  const first = await createRobot(server, { name: 'Mower A' });
  return [
    first,
    await createRobot(server, {
      name: 'Mower B',
      owner: first.owner,
      site: await createSite(first.owner, 'HBR02'),
    }),
  ];
}

async function listRobotNames() {
  return (await screen.findAllByText(/^Mower/)).map(({ props }) => props.children);
}

async function createBreach() {
  const robot = await createFencedRobot(server);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  return { robot, eventId: (await robot.listEvents())[0].id };
}

describe('Fleet', () => {
  test('lists a robot with an alarm first', async () => {
    const [, second] = await createTwoRobots();
    await second.sendReports({ faults: ['lift'] });
    await openApp(server, second.owner);
    expect(await listRobotNames()).toEqual(['Mower B', 'Mower A']);
  });

  test('lists a critical alarm before a warning', async () => {
    const [first, second] = await createTwoRobots();
    await first.sendReports({ faults: ['tilt'] });
    await second.sendReports({ faults: ['lift'] });
    await openApp(server, second.owner);
    expect(await listRobotNames()).toEqual(['Mower B', 'Mower A']);
  });

  test('filters by site', async () => {
    await openApp(server, (await createTwoRobots())[0].owner);
    await pressTexts('HBR02');
    expect(screen.getByText(/^Mower/)).toHaveTextContent('Mower B');
  });

  test('shows the time of data older than two minutes', async () => {
    const robot = await createRobot(server);
    await robot.sendReports({ ageS: 120 });
    await openApp(server, robot.owner);
    await expectText('2 min ago');
    await server.runFor(1000);
    await expectText(/^Last seen \d\d:\d\d$/);
  });

  test('starts from the cache without a network', async () => {
    const phone = await openApp(server, (await createRobot(server)).owner);
    await waitFor(() =>
      expect([...phone.adapters.storage.values.values()].join()).toContain('Apron North'),
    );
    screen.unmount();
    phone.setOnline(false);
    launchApp(phone);
    await expectText('Apron North', 'Monitoring is unreachable');
  });

  test('drops a removed robot', async () => {
    await openApp(server, (await createRobot(server)).owner);
    await pressTexts('Apron North', 'Manage robot', 'Remove robot', 'Remove');
    await expectText('No robots yet — add your first robot');
  });
});

test.each([
  ['permissionDenied', 'app'],
  ['poweredOff', 'bluetooth'],
])('Pairing answers %s by opening the %s settings', async (bleFailure, page) => {
  const phone = launchApp(
    Object.assign(await createPhone(server, await createUser(server)), { bleFailure }),
    '/pairing',
  );
  await pressTexts('Open settings');
  expect(phone.openedSettings).toEqual([page]);
});

test('the dashboard reads a robot without a subscription over Bluetooth', async () => {
  await openNearRobot(server, await createRobot(server, { isEntitled: false }), 'overview');
  await expectText('Subscription needed');
  await pressTexts('Connect via Bluetooth');
  await expectLabel('Battery: 87 %');
});

describe('alerts', () => {
  test('Events shows alarms and a banner when notifications are denied', async () => {
    const { robot } = await createBreach();
    launchApp(
      Object.assign(await createPhone(server, robot.owner), { hasNotificationPermission: false }),
      '/events',
    );
    await expectText('Turn on notifications', 'Left the geofence');
  });

  test('an offline breach stays visible after the robot leaves Bluetooth range', async () => {
    const { phone, mower } = await openNearRobot(
      server,
      await createFencedRobot(server),
      'overview',
    );
    await pressTexts('Connect via Bluetooth');
    await expectLabel('Geofence: Inside');
    phone.setOnline(false);
    mower.drivePath('110,50 111,50');
    mower.peripheral.setInRange(false);
    await expectText('Offline', 'Apron North left its geofence');
  });

  test('a notification that launches the app opens its event', async () => {
    const { robot, eventId } = await createBreach();
    launchApp(
      Object.assign(await createPhone(server, robot.owner), { launchNotification: { eventId } }),
    );
    await expectText('Left the geofence', 'Acknowledge');
  });

  test("a Bluetooth alarm opens its own robot from another robot's screen", async () => {
    const [first, second] = await createTwoRobots();
    const phone = await openApp(server, first.owner);
    await pressTexts('Mower A');
    await expectText('Firmware');
    await act(async () => phone.tapNotification({ eventId: null, robotId: second.id }));
    await expectText('Theft mode', 'Mower B');
  });

  test('an acknowledgement shows its author and note', async () => {
    const { robot, eventId } = await createBreach();
    await openApp(server, robot.owner, `/events/${eventId}`);
    await pressTexts('Acknowledge');
    await fillFields({ 'Note (optional)': 'Tower informed' });
    await pressTexts('Confirm');
    await expectText(`Acknowledged by ${robot.owner.displayName}`, /Tower informed/);
  });

  test('an event is drawn against the geofence of its time', async () => {
    const { robot, eventId } = await createBreach();
    await robot.putGeofence([createSquare(500)], 1);
    await openApp(server, robot.owner, `/events/${eventId}`);
    await waitFor(() =>
      expect(Math.max(...listMapShapes('geofence')[0].points.flatMap(toMetres))).toBeCloseTo(
        105,
        1,
      ),
    );
  });

  test('Events filters by type', async () => {
    await openApp(server, (await createBreach()).robot.owner, '/events');
    await pressTexts('Type', 'Tilt');
    await expectText('No matching events');
  });
});

describe('Security', () => {
  test('shows the distances to the geofence and to the phone', async () => {
    await openNearRobot(server, (await createBreach()).robot, 'security');
    await expectLabel('Geofence: Outside by 10 m');
    await expectLabel('Distance from you: 1.2 km');
  });

  test('shares the last position', async () => {
    const { robot } = await createBreach();
    await robot.setTheftMode(true);
    const { phone } = await openNearRobot(server, robot, 'security');
    await pressTexts('Share last position');
    expect(phone.sharedItems).toEqual([expect.stringContaining('52.300449, 4.761612')]);
  });
});

describe('a supervisor', () => {
  test.each([
    ['map', 'No zones yet', /New mapping session|Add corridor|Map parameters/],
    ['security', 'Theft mode requested', /End theft mode|Edit geofence/],
    ['manage', 'Remove robot', /Share with|^Name$|^Site$/],
  ])("sees no owner's control on the %s screen", async (screenName, loadedText, ownerControls) => {
    const robot = await createRobot(server);
    await robot.setTheftMode(true);
    await openApp(server, await createSupervisor(server, robot), `${robot.path}/${screenName}`);
    await expectText(loadedText);
    expect(screen.queryAllByText(ownerControls)).toEqual([]);
  });

  test('loses a robot as soon as its share is revoked', async () => {
    const robot = await createRobot(server);
    const supervisor = await createSupervisor(server, robot);
    await openApp(server, supervisor);
    await expectText('Apron North');
    await robot.http.delete(`${robot.path}/shares`, { params: { email: supervisor.email } });
    await expectNoText('Apron North');
  });
});
