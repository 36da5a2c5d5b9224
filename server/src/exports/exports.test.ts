import { DAY_MS } from '@swathline/domain/time';
import { expect, test } from 'vitest';
import { createRobot, createSupervisor } from '../../../test/support/fixtures';
import { createSquare, createStripes } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

test('the CSV has a row for every raw point', async () => {
  const robot = await createRobot(server);
  const { trace } = await robot.uploadWorkSession();
  const rows = (await robot.read('/export/csv')).trim().split('\n').slice(1);
  expect(
    rows
      .map((row) => row.split(',').slice(4))
      .map(([time, lat, lon]) => [Number(lat), Number(lon), Date.parse(time)]),
  ).toEqual(trace);
});

test('the CSV keeps a formula in a name as text', async () => {
  const robot = await createRobot(server, { name: '=SUM(1,"2")' });
  await robot.uploadWorkSession();
  expect(await robot.read('/export/csv')).toContain(`,"'=SUM(1,""2"")",`);
});

test('the GeoJSON has every raw point, longitude first, split at gaps', async () => {
  const robot = await createRobot(server);
  const { trace } = await robot.uploadWorkSession({
    trace: createStripes(200, 0).toSpliced(50, 100),
  });
  const coordinates = trace.map(([lat, lon]) => [lon, lat]);
  expect(
    (await robot.read('/export/geojson')).features.map(({ geometry }) => geometry.coordinates),
  ).toEqual([coordinates.slice(0, 50), coordinates.slice(50)]);
});

test('the GeoJSON keeps quotes in a name as text', async () => {
  const name = '"}],\\';
  expect(
    (await (await createRobot(server, { name })).read('/export/geojson')).metadata.robotName,
  ).toBe(name);
});

test("a work session's export holds the map of its own time", async () => {
  const robot = await createRobot(server);
  const oldZone = await robot.saveZone(createSquare(100), { zoneName: 'Old' });
  server.clock.advance(DAY_MS);
  const { id } = await robot.uploadWorkSession();
  await getBody(robot.http.delete(`${robot.path}/zones/${oldZone.id}`));
  await robot.saveZone(createSquare(50), { zoneName: 'New' });
  expect(await robot.read(`/audit-export?workSessionId=${id}`)).toMatchObject({
    zones: [{ name: 'Old' }],
    geofence: { version: 1 },
  });
});

test("an export holds the audit log's newest hash", async () => {
  const robot = await createRobot(server);
  const [newestEntry] = await listAllItems(robot.http, `/sites/${robot.site.id}/audit-log`);
  expect((await robot.read('/audit-export')).newestHash).toBe(newestEntry.hash);
});

test("a supervisor's export holds only the shared robot", async () => {
  const shared = await createRobot(server);
  const other = await createRobot(server, { owner: shared.owner, site: shared.site });
  await other.saveZone(createSquare(10));
  await other.uploadWorkSession();
  const { http } = await createSupervisor(server, shared);
  expect((await http.get(`${shared.path}/audit-export`)).data).toMatchObject({
    zones: [],
    workSessions: [],
    mapChanges: [],
  });
});
