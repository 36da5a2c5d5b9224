import { DAY_MS, HOUR_MS } from '@swathline/domain/time';
import { describe, expect, test } from 'vitest';
import {
  createRobot,
  createSite,
  createSupervisor,
  createUser,
} from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectStream } from '../../../test/support/streamClient';
import { verifyAuditLog } from '../audit/verify';
import { purgeExpiredData } from '../retention/purge';

const server = await setUpServer();

describe('claims', () => {
  async function prepareClaim() {
    const { http } = await createUser(server);
    const { serial, pin } = await server.provisionDevice();
    const sendClaim = (fields) =>
      http.post('/robots/claim', { serial, pin, name: 'Mower', ...fields });
    const sendWrongPins = (count) =>
      Promise.all(
        Array.from({ length: count }, () =>
          sendClaim({ pin: pin === '000000' ? '000001' : '000000' }),
        ),
      );
    return { serial, pin, sendClaim, sendWrongPins };
  }

  test('accepts a lower-case serial and a PIN with spaces', async () => {
    const { serial, pin, sendClaim } = await prepareClaim();
    expect(
      (await sendClaim({ serial: ` ${serial.toLowerCase()}`, pin: [...pin].join(' ') })).data
        .serial,
    ).toBe(serial);
  });

  test('checks only five of twenty parallel wrong PINs', async () => {
    const responses = await (await prepareClaim()).sendWrongPins(20);
    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(5);
  });

  test.each([
    [HOUR_MS - 1000, 429],
    [HOUR_MS, 200],
  ])(
    'answers the right PIN %i ms after five wrong ones with %i',
    async (elapsedMs, expectedStatus) => {
      const { sendClaim, sendWrongPins } = await prepareClaim();
      await sendWrongPins(5);
      server.clock.advance(elapsedMs);
      expect((await sendClaim()).status).toBe(expectedStatus);
    },
  );

  test('gives a device to only one of two parallel claims', async () => {
    const { sendClaim } = await prepareClaim();
    expect(
      (await Promise.all([sendClaim(), sendClaim()])).map(({ status }) => status).sort(),
    ).toEqual([200, 409]);
  });
});

describe('shares', () => {
  test("hides the other supervisors' addresses from a supervisor", async () => {
    const { http } = await createSupervisor(server, await createRobot(server));
    expect(await listAllItems(http, '/robots')).toMatchObject([
      { role: 'supervisor', sharedWith: [] },
    ]);
  });

  test('gives access to an address that signs in later', async () => {
    const robot = await createRobot(server);
    await robot.http.post(`${robot.path}/shares`, { email: 'Later@Example.com' });
    const { http } = await createUser(server, 'later@example.com');
    expect((await http.get(robot.path)).status).toBe(200);
  });

  test('revoking hides the robot', async () => {
    const robot = await createRobot(server);
    const { http, email } = await createSupervisor(server, robot);
    await robot.http.delete(`${robot.path}/shares`, { params: { email } });
    expect((await http.get(robot.path)).status).toBe(404);
  });

  test('revoking closes an open stream', async () => {
    const robot = await createRobot(server);
    const supervisor = await createSupervisor(server, robot);
    const stream = await connectStream(server.url, supervisor);
    await robot.http.delete(`${robot.path}/shares`, { params: { email: supervisor.email } });
    await expect.poll(stream.isClosed).toBe(true);
  });

  test("a supervisor's removal ends only that share", async () => {
    const robot = await createRobot(server);
    const [leaving, staying] = [
      await createSupervisor(server, robot),
      await createSupervisor(server, robot),
    ];
    await leaving.http.delete(robot.path);
    expect(await robot.read()).toMatchObject({ removedAt: null, sharedWith: [staying.email] });
  });
});

test("a move appears in both sites' audit logs", async () => {
  const robot = await createRobot(server);
  const newSite = await createSite(robot.owner, 'HBR02');
  await robot.http.patch(robot.path, { siteId: newSite.id });
  for (const { id } of [robot.site, newSite]) {
    const [newestEntry] = await listAllItems(robot.http, `/sites/${id}/audit-log`);
    expect(newestEntry.change).toEqual({
      action: 'robotMoved',
      fromSiteCode: 'NFD01',
      toSiteCode: 'HBR02',
    });
  }
});

describe('removal', () => {
  async function createRemovedRobot() {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(100));
    await robot.sendReports({ faults: ['lift'] });
    server.clock.advance(DAY_MS);
    await getBody(robot.http.delete(robot.path));
    return robot;
  }

  test('is refused during theft mode', async () => {
    const robot = await createRobot(server);
    await robot.setTheftMode(true);
    expect((await robot.http.delete(robot.path)).status).toBe(409);
  });

  test('keeps the history readable for the former owner', async () => {
    expect(await (await createRemovedRobot()).listEvents()).toMatchObject([{ type: 'lift' }]);
  });

  test('gives a new claim no earlier history', async () => {
    const robot = await createRobot(server, { device: (await createRemovedRobot()).device });
    expect((await robot.read('/positions')).items).toEqual([]);
  });

  test('still records an alarm that is uploaded afterwards', async () => {
    const robot = await createRemovedRobot();
    await robot.sendReports({ ageS: 3600, xy: [110, 50] }, { ageS: 3540, xy: [110, 50] });
    expect(await robot.listEvents('geofence')).toHaveLength(1);
  });

  test('increments the claim version', async () => {
    expect((await (await createRemovedRobot()).sendReports({})).claimVersion).toBe(2);
  });

  test.each([
    ['report', '/positions', (robot) => robot.sendReports({ ageS: 3600 }), 2],
    ['work session', '/sessions', (robot) => robot.uploadWorkSession(), 1],
  ])(
    'gives a %s dated within the earlier claim to the earlier robot',
    async (_, subpath, upload, expectedCount) => {
      const earlier = await createRemovedRobot();
      const current = await createRobot(server, { device: earlier.device });
      await upload(current);
      expect([
        (await earlier.read(subpath)).items.length,
        (await current.read(subpath)).items.length,
      ]).toEqual([expectedCount, 0]);
    },
  );

  async function reclaimAfterOneDay() {
    const { device } = await createRemovedRobot();
    server.clock.advance(DAY_MS);
    return createRobot(server, { device });
  }

  test('hides a report dated between two claims from the new owner', async () => {
    const robot = await reclaimAfterOneDay();
    await robot.sendReports({ ageS: 3600 });
    expect((await robot.read('/positions')).items).toEqual([]);
  });

  test('gives the new owner a report from a clock that is 30 s slow', async () => {
    const robot = await reclaimAfterOneDay();
    await robot.sendReports({ ageS: 30 });
    expect((await robot.read('/positions')).items).toHaveLength(1);
  });

  test('refuses a work session dated between two claims', async () => {
    const robot = await reclaimAfterOneDay();
    const response = await robot.deviceHttp.post(
      '/device/work-sessions',
      robot.createWorkSession(),
    );
    expect(response.status).toBe(410);
  });

  test.each([
    [364, 200],
    [367, 404],
  ])('after %i days, reading the history answers %i', async (dayCount, expectedStatus) => {
    const robot = await createRemovedRobot();
    server.clock.advance(dayCount * DAY_MS);
    await purgeExpiredData(server.context);
    expect((await robot.http.get(`${robot.path}/events`)).status).toBe(expectedStatus);
  });

  test('a purge deletes the reports of the removed robot only', async () => {
    const [removed, linked] = [await createRemovedRobot(), await createRobot(server)];
    await linked.sendReports({});
    server.clock.advance(400 * DAY_MS);
    await purgeExpiredData(server.context);
    expect(
      await server.runSql('select robot_id from telemetry_reports where robot_id = any($1)', [
        [removed.id, linked.id],
      ]),
    ).toEqual([{ robot_id: linked.id }]);
  });

  test('the audit log verifies after a purge', async () => {
    await createRemovedRobot();
    server.clock.advance(400 * DAY_MS);
    await purgeExpiredData(server.context);
    expect(await verifyAuditLog(server.database)).toBeNull();
  });
});
