import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { createSquare, parsePath } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { verifyAuditLog } from './verify';

const server = await setUpServer();
afterEach(() => server.runSql('delete from audit_entries; delete from audit_chains'));

async function createAuditedRecords() {
  const robot = await createRobot(server);
  const [west, east] = [
    await robot.saveZone(createSquare(100)),
    await robot.saveZone(createSquare(10, 200), { extendGeofence: false }),
  ];
  await getBody(
    robot.http.post(`${robot.path}/corridors`, {
      id: randomUUID(),
      fromZoneId: west.id,
      toZoneId: east.id,
      path: parsePath('5,5 205,5'),
      widthM: 1,
      extendGeofence: false,
    }),
  );
  await robot.uploadWorkSession();
  await robot.setTheftMode(true);
  await getBody(
    robot.http.post(`/events/${(await robot.listEvents())[0].id}/ack`, { note: 'Seen' }),
  );
  await robot.setTheftMode(false);
  return robot;
}

test('logs each change in order', async () => {
  const robot = await createAuditedRecords();
  const entries = await listAllItems(robot.http, `/sites/${robot.site.id}/audit-log`);
  expect(entries.map(({ change }) => change.action).reverse()).toEqual([
    'siteCreated',
    'robotClaimed',
    'mappingSessionSaved',
    'geofenceChanged',
    'mappingSessionSaved',
    'corridorAdded',
    'workSessionStored',
    'theftModeStarted',
    'eventAcknowledged',
    'theftModeEnded',
  ]);
});

test('verifies unchanged records', async () => {
  await createAuditedRecords();
  expect(await verifyAuditLog(server.database)).toBeNull();
});

test('keeps one chain under concurrent writes', async () => {
  const first = await createRobot(server);
  const robots = await Promise.all(
    Array.from({ length: 6 }, () => createRobot(server, { owner: first.owner, site: first.site })),
  );
  await Promise.all(
    robots.flatMap((robot) =>
      Array.from({ length: 10 }, (_, index) =>
        getBody(robot.http.patch(robot.path, { name: `Mower ${index}` })),
      ),
    ),
  );
  expect(await listAllItems(first.http, `/sites/${first.site.id}/audit-log`)).toHaveLength(68);
  expect(await verifyAuditLog(server.database)).toBeNull();
});

test.each([
  [
    "update mapping_sessions set points = jsonb_set(points, '{1,0}', '52.4')",
    /^mapping session .+ differs from its digest in audit entry 3 /,
  ],
  [
    "update mapping_sessions set polygon = jsonb_set(polygon, '{1,0}', '52.4')",
    /^mapping session .+ differs/,
  ],
  ["update mapping_sessions set author_name = 'Other'", /^mapping session .+ differs/],
  [
    "update geofences set polygons = jsonb_set(polygons, '{0,0,0}', '52.4')",
    /^geofence .+ differs/,
  ],
  ["update corridors set path = jsonb_set(path, '{0,0}', '52.4')", /^corridor .+ differs/],
  [
    "update work_sessions set trace = jsonb_set(trace, '{7,0}', '52.4')",
    /^work session .+ differs/,
  ],
  ['delete from work_sessions', /^work session .+ is missing/],
  ["update events set ack_note = 'Other'", /^event .+ differs/],
  ["update audit_entries set actor_name = 'Other' where sequence = 4", /^audit entry 4 .+ differs/],
  ['delete from audit_entries where sequence = 4', /^audit entry 4 .+ is missing/],
  ['delete from audit_entries where sequence = 10', /^audit entry 10 .+ is missing/],
])('names the record after: %s', async (statement, expectedMessage) => {
  await createAuditedRecords();
  await server.runSql(statement);
  expect(await verifyAuditLog(server.database)).toMatch(expectedMessage);
});
