import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createRobot, createSite } from '../../../test/support/fixtures';
import { createCircle, createSquare, parsePath } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

async function createTwoZones() {
  const robot = await createRobot(server);
  const west = await robot.saveZone(createSquare(20), { zoneName: 'West' });
  const east = await robot.saveZone(createSquare(20, 80), { zoneName: 'East' });
  const postCorridor = (fields) =>
    robot.http.post(`${robot.path}/corridors`, {
      id: randomUUID(),
      fromZoneId: west.id,
      toZoneId: east.id,
      path: parsePath('10,10 50,30 90,10'),
      widthM: 2,
      ...fields,
    });
  return { robot, west, east, postCorridor };
}

async function countGeofencePolygons(robot) {
  return (await robot.read('/geofence')).polygons.length;
}

describe('mapping sessions', () => {
  test('records the area, site code and author', async () => {
    const robot = await createRobot(server);
    expect(await robot.saveZone(createSquare(10))).toMatchObject({
      areaM2: expect.closeTo(100, 2),
      mappingSession: { siteCode: 'NFD01', userId: robot.owner.id, pointCount: 4 },
    });
  });

  test('creates one zone for two parallel saves of the same id', async () => {
    const robot = await createRobot(server);
    const id = randomUUID();
    await Promise.all([
      robot.saveZone(createSquare(10), { id }),
      robot.saveZone(createSquare(10), { id }),
    ]);
    expect((await robot.read('/map')).zones).toHaveLength(1);
  });

  test.each([
    ['0,0 10,0 10,10 1,10 1,-1', 'selfIntersecting'],
    ['0,0 5,0 4.5,0.4 4.5,-0.4 10,0 10,10 0,10', 'selfIntersecting'],
    ['0,0 1,0 2,0', 'noArea'],
  ])('refuses the boundary %s as %s', async (path, code) => {
    expect(await (await createRobot(server)).postMappingSession(parsePath(path))).toMatchObject({
      status: 400,
      data: { code },
    });
  });

  test('refuses a code that the site never had', async () => {
    expect(
      (
        await (
          await createRobot(server)
        ).postMappingSession(createSquare(10), { siteCode: 'OTHER' })
      ).data.code,
    ).toBe('wrongSiteCode');
  });

  test("refuses another owner's site", async () => {
    const [robot, other] = [await createRobot(server), await createRobot(server)];
    expect(
      (await robot.postMappingSession(createSquare(10), { siteId: other.site.id })).status,
    ).toBe(404);
  });

  test('gives a robot without a site the site of its first mapping session', async () => {
    const robot = await createRobot(server, { site: null });
    const site = await createSite(robot.owner);
    await robot.saveZone(createSquare(10), { siteId: site.id, siteCode: site.code });
    expect((await robot.read()).siteId).toBe(site.id);
  });

  test('keeps the mapping session of a deleted zone', async () => {
    const { robot, west } = await createTwoZones();
    await getBody(robot.http.delete(`${robot.path}/zones/${west.id}`));
    expect(await listAllItems(robot.http, `/sites/${robot.site.id}/mapping-sessions`)).toHaveLength(
      2,
    );
  });

  test("pages through a site's mapping sessions", async () => {
    const robot = await createRobot(server);
    for (let index = 0; index < 52; index++) await robot.saveZone(createSquare(10));
    expect(await listAllItems(robot.http, `/sites/${robot.site.id}/mapping-sessions`)).toHaveLength(
      52,
    );
  });
});

describe('corridors', () => {
  test.each([
    ['50,10 90,10', 'The corridor must start inside West'],
    ['10,10 50,10', 'The corridor must end inside East'],
  ])('refuses the path %s', async (path, message) => {
    expect(
      (await (await createTwoZones()).postCorridor({ path: parsePath(path) })).data.message,
    ).toBe(message);
  });

  test('refuses a corridor within one zone', async () => {
    const { west, postCorridor } = await createTwoZones();
    expect((await postCorridor({ toZoneId: west.id, path: parsePath('5,5 10,10') })).status).toBe(
      400,
    );
  });

  test('tells the robot to delete a zone together with its corridor', async () => {
    const { robot, west, postCorridor } = await createTwoZones();
    const corridor = await getBody(postCorridor());
    await robot.http.delete(`${robot.path}/zones/${west.id}`);
    expect((await robot.deviceHttp.get('/device/map')).data).toMatchObject({
      zones: [{ name: 'East' }],
      corridors: [],
      deletedIds: [west.id, corridor.id],
    });
  });
});

test('announces a renamed zone to the robot with a new map version', async () => {
  const { robot, west } = await createTwoZones();
  await robot.http.patch(`${robot.path}/zones/${west.id}`, { name: 'Apron' });
  expect((await robot.sendReports({})).mapVersion).toBe(3);
});

describe('the geofence', () => {
  test('is created from the first zone, even without extendGeofence', async () => {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(10), { extendGeofence: false });
    expect(await robot.read('/geofence')).toMatchObject({
      polygons: [createSquare(10)],
      bufferM: 5,
      version: 1,
    });
  });

  test.each([
    ['grows for a zone outside it', createSquare(10, 200), true, 3],
    ['stays when the extension is declined', createSquare(10, 200), false, 2],
    ['stays for a zone inside it', createSquare(10), true, 2],
  ])('%s', async (_, polygon, extendGeofence, expectedCount) => {
    const { robot } = await createTwoZones();
    await robot.saveZone(polygon, { extendGeofence });
    expect(await countGeofencePolygons(robot)).toBe(expectedCount);
  });

  test('gains one rectangle for each corridor segment', async () => {
    const { robot, postCorridor } = await createTwoZones();
    await postCorridor();
    expect(await countGeofencePolygons(robot)).toBe(4);
  });

  test.each([
    [undefined, 1],
    [false, 2],
  ])(
    'after deleting a zone with reduceGeofence %s has %i polygons',
    async (reduceGeofence, expectedCount) => {
      const { robot, west } = await createTwoZones();
      await getBody(
        robot.http.delete(`${robot.path}/zones/${west.id}`, { params: { reduceGeofence } }),
      );
      expect(await countGeofencePolygons(robot)).toBe(expectedCount);
    },
  );

  test('keeps covering a zone that lay inside a deleted one', async () => {
    const robot = await createRobot(server);
    const outer = await robot.saveZone(createSquare(100));
    await robot.saveZone(createSquare(10));
    await robot.http.delete(`${robot.path}/zones/${outer.id}`);
    expect((await robot.read('/geofence')).polygons).toEqual([createSquare(10)]);
  });

  test('falls back to a remaining zone instead of becoming empty', async () => {
    const robot = await createRobot(server);
    const first = await robot.saveZone(createSquare(100));
    await robot.saveZone(createSquare(10, 200), { extendGeofence: false });
    await robot.http.delete(`${robot.path}/zones/${first.id}`);
    expect((await robot.read('/geofence')).polygons).toEqual([createSquare(10, 200)]);
  });

  test('does not reject a zone when it is too full to extend', async () => {
    const robot = await createRobot(server);
    await getBody(robot.putGeofence([createCircle(50_000)], 0));
    await robot.saveZone(createSquare(10, 5000));
    expect(await robot.read()).toMatchObject({ mapVersion: 1, geofenceVersion: 1 });
  });

  test('refuses a write based on an old version', async () => {
    const { robot } = await createTwoZones();
    expect((await robot.putGeofence([createSquare(100)], 1)).status).toBe(409);
  });

  test('refuses a self-intersecting polygon', async () => {
    expect(
      (await (await createRobot(server)).putGeofence([parsePath('0,0 10,10 10,0 0,10')], 0)).data
        .code,
    ).toBe('selfIntersecting');
  });

  test('keeps its old versions', async () => {
    const { robot } = await createTwoZones();
    expect((await robot.read('/geofence?version=1')).polygons).toEqual([createSquare(20)]);
  });
});
