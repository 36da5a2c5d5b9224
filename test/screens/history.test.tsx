import { act, screen, waitFor } from '@testing-library/react-native';
import { createRobot } from '../support/fixtures';
import { createStripes } from '../support/geometry';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  expectLabel,
  expectText,
  listMapShapes,
  openApp,
  openNearRobot,
  pressControl,
  pressTexts,
} from '../support/renderApp';

const server = setUpRemoteServer();

async function openGappedReplay() {
  const robot = await createRobot(server);
  const start = robot.getTime(-7200);
  const { id, trace } = await robot.uploadWorkSession({
    start,
    trace: createStripes(600, Date.parse(start)).toSpliced(90, 100),
  });
  await openApp(server, robot.owner, `${robot.path}/work-sessions/${id}`);
  return trace;
}

test('a replay shows the raw position at the chosen time', async () => {
  const trace = await openGappedReplay();
  await pressControl('Forward 1 minute');
  expect(listMapShapes('robot')[0].position).toEqual(trace[60]);
});

test('a replay shows no position inside a gap', async () => {
  await openGappedReplay();
  await pressControl('Forward 1 minute');
  await pressControl('Forward 1 minute');
  await expectLabel('Position: Not recorded');
});

test('a gap separates the drawn paths', async () => {
  await openGappedReplay();
  await waitFor(() => expect(listMapShapes('trace')).toHaveLength(2));
});

test("a chosen day lists its session in the site's time", async () => {
  const robot = await createRobot(server);
  await robot.uploadWorkSession({ start: '2026-03-14T09:00:00Z', end: '2026-03-14T10:00:00Z' });
  await openApp(server, robot.owner, `${robot.path}/history`);
  await pressTexts('21 – 27 Oct 2026', 'From');
  await act(async () => screen.getByTestId('day-picker').props.onConfirm('2026-03-14'));
  await expectText('Saturday 14 March 2026', '10:00 – 11:00');
});

test("a former owner exports a removed robot's history from its site", async () => {
  const robot = await createRobot(server);
  await robot.uploadWorkSession();
  await robot.http.delete(robot.path);
  const phone = await openApp(server, robot.owner, `/sites/${robot.site.id}`);
  await pressTexts('Apron North', 'Export', 'PDF report');
  await waitFor(() =>
    expect(phone.sharedItems).toEqual([expect.stringContaining('1 work session')]),
  );
});

test("the schedule read over Bluetooth marks the site's Sunday as today", async () => {
  server.clock.nowMs = Date.parse('2026-10-31T23:30:00Z');
  await openNearRobot(server, await createRobot(server), 'overview');
  await pressTexts('Connect via Bluetooth', 'Profiles & Schedule');
  await expectLabel('Sunday, today: 22:00–24:00');
});
