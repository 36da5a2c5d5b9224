import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { addDays } from '@swathline/domain/time';
import { describe, expect, test } from 'vitest';
import { createRobot } from '../support/fixtures';
import { createCircle, createSquare, createStar, createStripes } from '../support/geometry';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();
const MIB = 1024 * 1024;

describe.each([
  ['boundary points', 50_000, (robot, count) => robot.postMappingSession(createCircle(count))],
  [
    'geofence points',
    50_000,
    (robot, count) => robot.putGeofence([createSquare(10), createCircle(count - 4)], 0),
  ],
  [
    'trace points',
    200_000,
    (robot, count) =>
      robot.deviceHttp.post(
        '/device/work-sessions',
        robot.createWorkSession({ trace: createStripes(count, 0) }),
      ),
  ],
  ['reports', 1000, (robot, count) => robot.postTelemetry(Array(count).fill({}))],
  [
    'days of a range',
    366,
    (robot, count) =>
      robot.http.get(
        `${robot.path}/sessions?from=2025-01-01&to=${addDays('2025-01-01', count - 1)}`,
      ),
  ],
  [
    'name characters',
    80,
    (robot, count) => robot.http.patch(robot.path, { name: 'x'.repeat(count) }),
  ],
])('%s', (_, limit, sendRequest) => {
  test('are accepted at the limit', async () => {
    expect((await sendRequest(await createRobot(server), limit)).status).toBe(200);
  });

  test('are refused just over it, with the limit named', async () => {
    expect(await sendRequest(await createRobot(server), limit + 1)).toMatchObject({
      status: 400,
      data: { message: expect.stringContaining(limit.toLocaleString('en-US')) },
    });
  });
});

/** Announces `byteCount` bytes. Without `body` it sends none, so only an early answer arrives. */
async function postBytes(path, token, byteCount, body) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    'Content-Length': byteCount,
  };
  const clientRequest = request(server.url + path, { method: 'POST', headers, agent: false });
  if (body) clientRequest.end(JSON.stringify(body).padEnd(byteCount));
  else clientRequest.flushHeaders();
  const [response] = await once(clientRequest, 'response');
  const data = await json(response);
  clientRequest.destroy();
  return { status: response.statusCode, data };
}

describe.each([
  ['/device/telemetry', 1, (robot) => ({ sentAt: robot.getTime(), reports: [] })],
  ['/device/work-sessions', 16, (robot) => robot.createWorkSession()],
])('the body of %s', (path, limitMib, createBody) => {
  test('is accepted at the limit', async () => {
    const robot = await createRobot(server);
    expect(
      (await postBytes(path, robot.device.deviceToken, limitMib * MIB, createBody(robot))).status,
    ).toBe(200);
  });

  test('is refused one byte over it', async () => {
    const { device } = await createRobot(server);
    expect(await postBytes(path, device.deviceToken, limitMib * MIB + 1)).toMatchObject({
      status: 413,
      data: { message: `The request body exceeds ${limitMib} MiB` },
    });
  });

  test('is not read without a valid token', async () => {
    expect((await postBytes(path, 'invalid', limitMib * MIB)).status).toBe(401);
  });
});

test('refuses a boundary with millions of crossings', async () => {
  const star = createStar(50_000);
  expect((await (await createRobot(server)).postMappingSession(star)).data.code).toBe(
    'selfIntersecting',
  );
});
