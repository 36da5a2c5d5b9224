import { expect, test } from 'vitest';
import { createRobot, createUser } from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { getBody } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectStream } from '../../../test/support/streamClient';

const server = await setUpServer();

test('sign-out revokes the token', async () => {
  const { http } = await createUser(server);
  await http.delete('/auth/session');
  expect((await http.get('/robots')).status).toBe(401);
});

test('sign-out closes the stream', async () => {
  const user = await createUser(server);
  const stream = await connectStream(server.url, user);
  await user.http.delete('/auth/session');
  await expect.poll(stream.isClosed).toBe(true);
});

test('deleting an account frees its devices', async () => {
  const { http, device } = await createRobot(server);
  await http.delete('/account');
  expect(await (await createRobot(server, { device })).read()).toMatchObject({
    serial: device.serial,
  });
});

test('deleting an account is refused during theft mode', async () => {
  const robot = await createRobot(server);
  await robot.setTheftMode(true);
  expect((await robot.http.delete('/account')).data.code).toBe('theftModeActive');
});

test("records keep a deleted author's name", async () => {
  const robot = await createRobot(server);
  await robot.http.patch('/account', { displayName: 'Maren Okafor' });
  const { id } = await robot.saveZone(createSquare(10));
  await getBody(robot.http.delete('/account'));
  expect(
    await server.runSql('select author_name from mapping_sessions where id = $1', [id]),
  ).toEqual([{ author_name: 'Maren Okafor' }]);
});
