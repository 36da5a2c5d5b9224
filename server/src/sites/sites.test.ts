import { expect, test } from 'vitest';
import { createRobot, createSite, createUser } from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();
const SITE = { code: 'NFD01', name: 'Northfield', timeZone: 'America/New_York' };

test('normalizes a code, name and time zone as people type them', async () => {
  const { http } = await createUser(server);
  expect(
    (
      await http.post('/sites', {
        code: ' nfd01 ',
        name: ' Northfield ',
        timeZone: 'new york',
      })
    ).data,
  ).toMatchObject(SITE);
});

test.each(['AB', 'ABCDEFGHIJK', 'NF-01'])('refuses the code %s with the rule', async (code) => {
  const { http } = await createUser(server);
  expect((await http.post('/sites', { ...SITE, code })).data.message).toContain(
    '3 to 10 characters',
  );
});

test.each(['Mars/Olympus', '+01:00'])('refuses the time zone %s', async (timeZone) => {
  const { http } = await createUser(server);
  expect((await http.post('/sites', { ...SITE, timeZone })).status).toBe(400);
});

test("refuses an owner's second site with the same code", async () => {
  const owner = await createUser(server);
  await createSite(owner);
  expect((await owner.http.post('/sites', SITE)).status).toBe(409);
});

test('frees the code of a deleted site', async () => {
  const { http, site } = await createRobot(server);
  await http.delete(`/sites/${site.id}`);
  expect((await http.post('/sites', SITE)).status).toBe(200);
});

test('leaves the robots of a deleted site without one', async () => {
  const robot = await createRobot(server);
  await robot.http.delete(`/sites/${robot.site.id}`);
  expect((await robot.read()).siteId).toBeNull();
});

test.each([
  ['mapping', (robot) => robot.saveZone(createSquare(10))],
  ['work', (robot) => robot.uploadWorkSession()],
])('blocks deleting a site with a %s session', async (_, addSession) => {
  const robot = await createRobot(server);
  await addSession(robot);
  expect((await robot.http.delete(`/sites/${robot.site.id}`)).data.code).toBe('siteHasSessions');
});

test('keeps the code of a saved mapping session when the code changes', async () => {
  const robot = await createRobot(server);
  await robot.saveZone(createSquare(10));
  await getBody(robot.http.patch(`/sites/${robot.site.id}`, { code: 'NEW01' }));
  expect(await listAllItems(robot.http, `/sites/${robot.site.id}/mapping-sessions`)).toMatchObject([
    { siteCode: 'NFD01' },
  ]);
});

test('accepts a recording made under an earlier code', async () => {
  const robot = await createRobot(server);
  await getBody(robot.http.patch(`/sites/${robot.site.id}`, { code: 'NEW01' }));
  expect((await robot.saveZone(createSquare(10))).mappingSession.siteCode).toBe('NFD01');
});

test.each([
  ['before', -60, 200],
  ['after', 60, 409],
])('answers a recording started %s the archiving', async (_, offsetS, expectedStatus) => {
  const robot = await createRobot(server);
  await getBody(robot.http.patch(`/sites/${robot.site.id}`, { archived: true }));
  expect(
    (await robot.postMappingSession(createSquare(10), { startedAt: robot.getTime(offsetS) }))
      .status,
  ).toBe(expectedStatus);
});

test.each([
  [
    'the robot moved',
    async (robot) =>
      robot.http.patch(robot.path, { siteId: (await createSite(robot.owner, 'NEW01')).id }),
  ],
  ['the code changed', (robot) => robot.http.patch(`/sites/${robot.site.id}`, { code: 'NEW01' })],
])('gives records from before %s the code of their time', async (_, changeCode) => {
  const robot = await createRobot(server);
  server.clock.advance(86_400_000);
  await getBody(changeCode(robot));
  await robot.uploadWorkSession();
  await robot.sendReports({ ageS: 600, faults: ['lift'] });
  expect(
    [...(await robot.read('/sessions')).items, ...(await robot.listEvents())].map(
      ({ siteCode }) => siteCode,
    ),
  ).toEqual(['NFD01', 'NFD01']);
});
