import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@swathline/domain/time';
import { createSquare } from './geometry';
import { createHttpClient, getBody } from './httpClient';
import { TestRobot } from './TestRobot';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(server, email = generateEmail()) {
  const authSession = await server.createAuthSession(email);
  return {
    ...authSession.user,
    authSession,
    token: authSession.token,
    http: createHttpClient(server.url, authSession.token),
  };
}

export function createSite(owner, code = 'NFD01') {
  return getBody(
    owner.http.post('/sites', { code, name: 'Northfield', timeZone: 'Europe/Amsterdam' }),
  );
}

/** By default: a new owner and site, an entitlement, and no geofence. `site: null` gives no site. */
export async function createRobot(
  server,
  { owner, site, device, name = 'Apron North', isEntitled = true } = {},
) {
  owner ??= await createUser(server);
  device ??= await server.provisionDevice();
  if (site === undefined) site = await createSite(owner);
  const { id } = await getBody(
    owner.http.post('/robots/claim', { ...device, name, siteId: site?.id }),
  );
  if (isEntitled)
    await server.grantEntitlement(device.serial, server.clock.getNow().getTime() + 3650 * DAY_MS);
  return new TestRobot(server, { id, owner, site, device });
}

/** A robot whose geofence is the square (0,0) to (100,100) with a 5 m buffer. */
export async function createFencedRobot(server, options) {
  const robot = await createRobot(server, options);
  await getBody(robot.putGeofence([createSquare(100)], 0));
  return robot;
}

export async function createSupervisor(server, robot) {
  const supervisor = await createUser(server);
  await getBody(robot.http.post(`${robot.path}/shares`, { email: supervisor.email }));
  return supervisor;
}
