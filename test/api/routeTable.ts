import { randomUUID } from 'node:crypto';
import { DEFAULT_PARAMS } from '@swathline/domain/mapping/params';
import { createConfiguration } from '../../dev/airfield/configuration';
import { createFakeReceipt } from '../fakes/fakeBilling';
import {
  createRobot,
  createSite,
  createSupervisor,
  createUser,
  generateEmail,
} from '../support/fixtures';
import { createSquare, createStripes, parsePath } from '../support/geometry';
import { createHttpClient, getBody } from '../support/httpClient';
import { openSocket } from '../support/streamClient';

const PUBLIC = { anonymous: 200, device: 200, stranger: 200, supervisor: 200, owner: 200 };
const PUBLIC_REFUSAL = { anonymous: 400, device: 400, stranger: 400, supervisor: 400, owner: 400 };
const ANY_USER = { ...PUBLIC, anonymous: 401, device: 401 };
const MEMBER = { ...ANY_USER, stranger: 404 };
const OWNER = { ...MEMBER, supervisor: 403 };
const SITE_OWNER = { ...MEMBER, supervisor: 404 };
const DEVICE = { anonymous: 401, stranger: 401, supervisor: 401, owner: 401, device: 200 };

const SITE = { code: 'NEW01', name: 'New site', timeZone: 'UTC' };
const RANGE = { from: '2026-10-01', to: '2026-10-27T10:00:00Z' };
const TIME_CURSOR = `1793095200000_${randomUUID()}`;
const EVENT_FILTERS = {
  type: 'lift',
  severity: 'critical',
  acknowledged: false,
  active: true,
  cursor: TIME_CURSOR,
};

/** Every route: the status that each caller gets, and a function that builds valid input. */
export const ROUTE_TABLE = {
  'GET /health': [PUBLIC],
  'GET /openapi.json': [PUBLIC],
  'POST /auth/code': [PUBLIC, () => ({ email: generateEmail() })],
  'POST /auth/verify': [PUBLIC_REFUSAL, () => ({ email: generateEmail(), code: '123456' })],
  'DELETE /auth/session': [ANY_USER],
  'PATCH /account': [ANY_USER, () => ({ displayName: 'Maren' })],
  'DELETE /account': [ANY_USER],
  'GET /stream': [ANY_USER],
  'PUT /push-token': [ANY_USER, () => ({ token: 'phone', platform: 'ios' })],
  'DELETE /push-token': [ANY_USER],
  'DELETE /alerts/:id': [ANY_USER],
  'GET /alert-preferences': [ANY_USER],
  'PATCH /alert-preferences/:type': [ANY_USER, () => ({ push: true, email: false })],
  'POST /test-alert': [ANY_USER, () => ({})],
  'GET /entitlements': [ANY_USER],
  'GET /sites': [ANY_USER],
  'POST /sites': [ANY_USER, () => SITE],
  'GET /sites/:id': [SITE_OWNER],
  'PATCH /sites/:id': [SITE_OWNER, () => ({ ...SITE, archived: false })],
  'DELETE /sites/:id': [SITE_OWNER],
  'GET /sites/:id/robots': [SITE_OWNER],
  'GET /sites/:id/mapping-sessions': [SITE_OWNER, () => ({ cursor: TIME_CURSOR })],
  'GET /sites/:id/audit-log': [SITE_OWNER, () => ({ cursor: '5' })],
  'GET /events': [ANY_USER, ({ robot }) => ({ ...EVENT_FILTERS, robotId: robot.id })],
  'GET /events/:id': [MEMBER],
  'POST /events/:id/ack': [MEMBER, () => ({ note: 'Seen' })],
  'GET /robots': [ANY_USER],
  'POST /robots/claim': [
    ANY_USER,
    async ({ server }) => ({ ...(await server.provisionDevice()), name: 'Mower', siteId: null }),
  ],
  'GET /robots/:id': [MEMBER],
  'PATCH /robots/:id': [OWNER, ({ ids }) => ({ name: 'Renamed', siteId: ids.sites })],
  'DELETE /robots/:id': [MEMBER],
  'GET /robots/:id/status': [MEMBER],
  'GET /robots/:id/ble-credentials': [OWNER],
  'POST /robots/:id/shares': [OWNER, () => ({ email: generateEmail() })],
  'DELETE /robots/:id/shares': [OWNER, () => ({ email: generateEmail() })],
  'POST /robots/:id/purchases': [
    OWNER,
    () => ({ receipt: createFakeReceipt(randomUUID(), Date.now()) }),
  ],
  'POST /mapping-sessions': [OWNER, ({ robot }) => robot.createMappingSession(createSquare(10))],
  'GET /robots/:id/map': [MEMBER, () => ({ simplified: true })],
  'PATCH /robots/:id/zones/:zoneId': [OWNER, () => ({ name: 'Renamed' })],
  'DELETE /robots/:id/zones/:zoneId': [OWNER, () => ({ reduceGeofence: true })],
  'POST /robots/:id/corridors': [OWNER, ({ corridor }) => ({ ...corridor, id: randomUUID() })],
  'DELETE /robots/:id/corridors/:corridorId': [OWNER, () => ({ reduceGeofence: true })],
  'GET /robots/:id/params': [MEMBER],
  'PUT /robots/:id/params': [OWNER, () => ({ ...DEFAULT_PARAMS, appliedVersion: 1 })],
  'DELETE /robots/:id/params/conflict': [OWNER],
  'GET /robots/:id/geofence': [MEMBER, () => ({ version: 1 })],
  'PUT /robots/:id/geofence': [
    OWNER,
    async ({ robot }) => ({
      polygons: [createSquare(90)],
      bufferM: 5,
      version: (await robot.read()).geofenceVersion,
    }),
  ],
  'GET /robots/:id/geofence/versions': [MEMBER, () => ({ cursor: '5' })],
  'GET /robots/:id/events': [MEMBER, () => EVENT_FILTERS],
  'PUT /robots/:id/events/:eventId': [
    MEMBER,
    ({ robot }) => ({
      at: robot.getTime(-9),
      clearedAt: robot.getTime(),
      lat: 52,
      lon: 4,
      geofenceVersion: 1,
    }),
  ],
  'POST /robots/:id/theft': [MEMBER, () => ({ active: true })],
  'GET /robots/:id/theft/trail': [MEMBER],
  'GET /robots/:id/positions': [MEMBER, () => ({ ...RANGE, cursor: '1793095200000_1' })],
  'GET /robots/:id/sessions': [MEMBER, () => ({ ...RANGE, cursor: TIME_CURSOR })],
  'GET /robots/:id/sessions/:workSessionId': [MEMBER],
  'GET /robots/:id/trace': [MEMBER, () => RANGE],
  'GET /robots/:id/last-trace': [MEMBER],
  'GET /robots/:id/statistics': [MEMBER, () => ({ days: 30 })],
  'GET /robots/:id/configuration': [MEMBER],
  'GET /robots/:id/audit-export': [MEMBER, () => RANGE],
  'GET /robots/:id/export/:format': [MEMBER, ({ ids }) => ({ workSessionId: ids.workSessionId })],
  'POST /device/telemetry': [
    DEVICE,
    ({ robot }) => ({
      sentAt: robot.getTime(),
      reports: [robot.createReport({ faults: ['tilt'], activeProfileId: null })],
      params: DEFAULT_PARAMS,
      mapVersion: 0,
    }),
  ],
  'GET /device/map': [DEVICE],
  'POST /device/work-sessions': [
    DEVICE,
    ({ robot }) => robot.createWorkSession({ trace: createStripes(3, 0) }),
  ],
  'PUT /device/configuration': [DEVICE, ({ ids }) => createConfiguration([ids.zoneId])],
};

/** A robot with one record of every kind, and a token for each caller. */
export async function createScenario(server) {
  const robot = await createRobot(server);
  const [west, east] = [
    await robot.saveZone(createSquare(100)),
    await robot.saveZone(createSquare(10, 200)),
  ];
  const corridor = {
    id: randomUUID(),
    fromZoneId: west.id,
    toZoneId: east.id,
    path: parsePath('5,5 100,5 205,5'),
    widthM: 1,
  };
  await getBody(robot.http.post(`${robot.path}/corridors`, corridor));
  await robot.sendReports({ faults: ['lift'] });
  const ids = {
    robots: robot.id,
    sites: (await createSite(robot.owner, 'EMPTY')).id,
    events: (await robot.listEvents())[0].id,
    alerts: randomUUID(),
    eventId: randomUUID(),
    zoneId: west.id,
    corridorId: corridor.id,
    workSessionId: (await robot.uploadWorkSession()).id,
    type: 'lift',
    format: 'csv',
  };
  const tokens = {
    device: robot.device.deviceToken,
    stranger: (await createUser(server)).token,
    supervisor: (await createSupervisor(server, robot)).token,
    owner: robot.owner.token,
  };
  return { server, robot, corridor, ids, tokens };
}

function probeStream(url, token) {
  return new Promise((resolve) => {
    const socket = openSocket(url, token).on('error', () => {});
    const finishProbe = (status) => {
      resolve(status);
      socket.terminate();
    };
    socket
      .on('open', () => finishProbe(200))
      .on('unexpected-response', (_, { statusCode }) => finishProbe(statusCode));
  });
}

/** Returns the status. `input` is the query of a GET or DELETE, and otherwise the body. */
export async function callRoute({ server, ids, tokens }, route, callerName, input) {
  const [method, pattern] = route.split(' ');
  if (pattern === '/stream') return probeStream(server.url + pattern, tokens[callerName]);
  const url = pattern.replace(
    /:(\w+)/g,
    (_, name) => ids[name === 'id' ? pattern.split('/')[1] : name],
  );
  const payload = ['GET', 'DELETE'].includes(method)
    ? { params: new URLSearchParams(input) }
    : { data: JSON.stringify(input), headers: { 'Content-Type': 'application/json' } };
  return (
    await createHttpClient(server.url, tokens[callerName]).request({ method, url, ...payload })
  ).status;
}
