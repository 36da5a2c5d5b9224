import { decodePolyline } from '@swathline/domain/geometry/polyline';
import { describe, expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { createStripes } from '../../../test/support/geometry';
import { listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

test('stores a repeated upload once', async () => {
  const robot = await createRobot(server);
  await robot.uploadWorkSession(await robot.uploadWorkSession());
  expect((await robot.read('/sessions')).items).toHaveLength(1);
});

test('keeps the raw trace', async () => {
  const robot = await createRobot(server);
  const { id, trace } = await robot.uploadWorkSession();
  expect((await robot.read(`/sessions/${id}`)).trace).toEqual(trace);
});

test('stores a work session without a trace', async () => {
  const robot = await createRobot(server);
  await robot.uploadWorkSession({ trace: [] });
  expect((await robot.read('/sessions')).items).toMatchObject([{ pointCount: 0, trace: [] }]);
});

test('keeps a gap in the simplified trace', async () => {
  const robot = await createRobot(server);
  await robot.uploadWorkSession({ trace: createStripes(200, 0).toSpliced(50, 100) });
  expect((await robot.read('/sessions')).items).toMatchObject([
    { trace: { length: 4 }, gapIndexes: [2] },
  ]);
});

test('returns the newest work session as the last trace', async () => {
  const robot = await createRobot(server);
  const newest = await robot.uploadWorkSession();
  await robot.uploadWorkSession({ start: robot.getTime(-90_000), end: robot.getTime(-80_000) });
  expect((await robot.read('/last-trace')).traces).toMatchObject([{ workSessionId: newest.id }]);
});

test.each([
  ['2026-10-20', 0],
  ['2026-10-21', 1],
])(
  "the site's day %s holds %i sessions that began at 22:30 UTC on the 20th",
  async (day, expectedCount) => {
    const robot = await createRobot(server);
    await robot.uploadWorkSession({ start: '2026-10-20T22:30:00Z', end: '2026-10-20T23:30:00Z' });
    expect((await robot.read(`/sessions?from=${day}&to=${day}`)).items).toHaveLength(expectedCount);
  },
);

describe('90 days of work', async () => {
  const robot = await createRobot(server);
  for (let day = 1; day <= 90; day++) {
    await robot.uploadWorkSession({
      start: robot.getTime(-day * 86_400),
      end: robot.getTime(3600 - day * 86_400),
      trace: createStripes(1500, 0, 3),
    });
  }
  const rangeQuery = `?from=${robot.getTime(-90 * 86_400)}`;
  const { traces } = await robot.read(`/trace${rangeQuery}`);

  test('has a path for every work session', () => {
    expect(traces.filter(({ paths }) => decodePolyline(paths[0]).length >= 2)).toHaveLength(90);
  });

  test('has a bounded point count', () => {
    expect(traces.flatMap(({ paths }) => paths.flatMap(decodePolyline)).length).toBeLessThanOrEqual(
      60_000,
    );
  });

  test('is listed whole across pages', async () => {
    expect(await listAllItems(robot.http, `${robot.path}/sessions${rangeQuery}`)).toHaveLength(90);
  });
});

describe('statistics', () => {
  test("divides work across the end of daylight saving by the site's days", async () => {
    const robot = await createRobot(server);
    await robot.uploadWorkSession({ start: '2026-10-24T21:00:00Z', end: '2026-10-25T03:00:00Z' });
    const { hoursPerDay } = await robot.read('/statistics?days=7');
    expect(hoursPerDay.filter(({ hours }) => hours > 0)).toEqual([
      { day: '2026-10-24', hours: 1 },
      { day: '2026-10-25', hours: 5 },
    ]);
  });

  test('divides the area of a Sunday night between two weeks', async () => {
    const robot = await createRobot(server);
    await robot.uploadWorkSession({
      start: '2026-10-25T22:00:00Z',
      end: '2026-10-26T02:00:00Z',
      areaM2: 4000,
    });
    expect((await robot.read('/statistics?days=7')).areaPerWeek).toEqual([
      { weekStart: '2026-10-19', areaM2: 1000 },
      { weekStart: '2026-10-26', areaM2: 3000 },
    ]);
  });

  test('counts the alarms of the range by type', async () => {
    const robot = await createRobot(server);
    await robot.sendReports(
      { ageS: 8 * 86_400, faults: ['blade'] },
      { faults: ['tilt', 'lowBattery'] },
      {},
      { faults: ['tilt', 'lift'] },
    );
    expect((await robot.read('/statistics?days=7')).alarmsPerType).toEqual([
      { type: 'tilt', alarmCount: 2 },
      { type: 'lift', alarmCount: 1 },
    ]);
  });

  test.each([7, 30, 90])('has a value for each of %i days', async (dayCount) => {
    expect(
      (await (await createRobot(server)).read(`/statistics?days=${dayCount}`)).hoursPerDay,
    ).toHaveLength(dayCount);
  });
});
