import { expect, onTestFinished, test } from 'vitest';
import {
  createFencedRobot,
  createRobot,
  createSupervisor,
  createUser,
} from '../../../test/support/fixtures';
import { getBody } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';
import { connectStream } from '../../../test/support/streamClient';
import { OUTSIDE } from '../../../test/support/TestRobot';

const server = await setUpServer();
const LIFT = { faults: ['lift'] };

async function listSentMail(email) {
  await expect
    .poll(() => server.runSql("select id from pgboss.job where state < 'completed'"), {
      timeout: 40_000,
    })
    .toEqual([]);
  return (await server.listMail(email)).filter(({ subject }) => !subject.includes('test alert'));
}

test('sends one push for each distinct token', async () => {
  const robot = await createRobot(server);
  const users = [
    robot.owner,
    await createUser(server, robot.owner.email),
    await createSupervisor(server, robot),
  ];
  await getBody(
    robot.http.put('/push-token', { token: `push-${robot.owner.token}`, platform: 'ios' }),
  );
  const streams = await Promise.all(users.map((user) => connectStream(server.url, user)));
  await robot.sendReports(LIFT);
  for (const stream of streams)
    expect(await stream.drainAlerts()).toMatchObject([
      { title: 'Apron North: Lifted off the ground' },
    ]);
});

test("sends a stranger nothing about another user's robot", async () => {
  const robot = await createRobot(server);
  const ownerStream = await connectStream(server.url, robot.owner);
  const strangerStream = await connectStream(server.url, await createUser(server));
  await robot.sendReports(LIFT);
  await expect
    .poll(() => ownerStream.messages.some((message) => message.robot?.alarmCount === 1))
    .toBe(true);
  await strangerStream.drainAlerts();
  expect(JSON.stringify(strangerStream.messages)).not.toContain(robot.id);
});

test('streams a new status', async () => {
  const robot = await createRobot(server);
  const { messages } = await connectStream(server.url, robot.owner);
  await robot.sendReports({ batteryPct: 33 });
  await expect.poll(() => messages.at(-1).robot?.status?.batteryPct).toBe(33);
});

test('delivers a missed alert at reconnect', async () => {
  const robot = await createRobot(server);
  (await connectStream(server.url, robot.owner)).socket.terminate();
  await robot.sendReports(LIFT);
  await expect.poll((await connectStream(server.url, robot.owner)).listAlerts).toHaveLength(1);
});

test('does not repeat a confirmed alert', async () => {
  const robot = await createRobot(server);
  const stream = await connectStream(server.url, robot.owner);
  await robot.sendReports(LIFT);
  await expect.poll(stream.listAlerts).toHaveLength(1);
  await robot.http.delete(`/alerts/${stream.listAlerts()[0].id}`);
  expect(await (await connectStream(server.url, robot.owner)).drainAlerts()).toEqual([]);
});

test('withholds a queued alert after the share is revoked', async () => {
  const robot = await createRobot(server);
  const supervisor = await createSupervisor(server, robot);
  (await connectStream(server.url, supervisor)).socket.terminate();
  await robot.sendReports(LIFT);
  await getBody(robot.http.delete(`${robot.path}/shares`, { params: { email: supervisor.email } }));
  expect(await (await connectStream(server.url, supervisor)).drainAlerts()).toEqual([]);
});

test('skips push for a type that the user turned off', async () => {
  const robot = await createRobot(server);
  const stream = await connectStream(server.url, robot.owner);
  await robot.http.patch('/alert-preferences/lift', { push: false });
  await robot.sendReports({ faults: ['lift', 'tilt'] });
  expect(await stream.drainAlerts()).toMatchObject([{ title: 'Apron North: Tilted' }]);
});

test('names the robot, serial, site, time and position in the e-mail', async () => {
  const robot = await createFencedRobot(server);
  await robot.sendReports(OUTSIDE, OUTSIDE);
  const [{ text }] = await listSentMail(robot.owner.email);
  expect(text).toContain(
    `Robot: Apron North\nSerial: ${robot.device.serial}\nSite: NFD01\nTime: 27 Oct 2026, 11:00:00 (Europe/Amsterdam)\nPosition: 52.300449, 4.761612`,
  );
});

test('e-mails only critical alarms by default', async () => {
  const robot = await createRobot(server);
  await robot.sendReports({ faults: ['lift', 'tilt'] });
  expect(await listSentMail(robot.owner.email)).toMatchObject([
    { subject: 'Apron North: Lifted off the ground' },
  ]);
});

test("keeps a line break in a robot's name inside the subject", async () => {
  const robot = await createRobot(server, { name: 'A\r\nBcc: other@example.com' });
  await robot.sendReports(LIFT);
  expect(await listSentMail(robot.owner.email)).toMatchObject([
    { subject: 'A Bcc: other@example.com: Lifted off the ground' },
  ]);
});

test('pushes while SMTP is down', async () => {
  const robot = await createRobot(server);
  const stream = await connectStream(server.url, robot.owner);
  await server.stopSmtp();
  onTestFinished(server.startSmtp);
  await robot.sendReports(LIFT);
  await expect.poll(stream.listAlerts).toHaveLength(1);
});

test('sends the e-mail when SMTP is back', async () => {
  const robot = await createRobot(server);
  await server.stopSmtp();
  await robot.sendReports(LIFT);
  await expect
    .poll(() =>
      server.runSql("select state from pgboss.job where data ->> 'robotId' = $1", [robot.id]),
    )
    .toEqual([{ state: 'retry' }]);
  await server.startSmtp();
  expect(await listSentMail(robot.owner.email)).toHaveLength(1);
});
