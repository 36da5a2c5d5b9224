import { describe, expect, test } from 'vitest';
import { createRobot, createSupervisor } from '../../../test/support/fixtures';
import { getBody, listAllItems } from '../../../test/support/httpClient';
import { setUpServer } from '../../../test/support/setUpServer';

const server = await setUpServer();

async function createClearedEvent(fault) {
  const robot = await createRobot(server);
  await robot.sendReports({ faults: [fault] }, {});
  return { robot, event: (await robot.listEvents())[0] };
}

test.each([
  ['tilt', false],
  ['lift', true],
])('a cleared %s event has active %s', async (fault, active) => {
  expect((await createClearedEvent(fault)).event.active).toBe(active);
});

test('acknowledging ends a cleared critical alarm', async () => {
  const { robot, event } = await createClearedEvent('lift');
  expect((await robot.http.post(`/events/${event.id}/ack`, {})).data.active).toBe(false);
});

test('the first acknowledgement stands', async () => {
  const { robot, event } = await createClearedEvent('lift');
  const supervisor = await createSupervisor(server, robot);
  await supervisor.http.post(`/events/${event.id}/ack`, { note: 'First' });
  expect((await robot.http.post(`/events/${event.id}/ack`, { note: 'Second' })).data).toMatchObject(
    { ackBy: supervisor.id, ackNote: 'First' },
  );
});

test('a low battery is not an alarm', async () => {
  const robot = await createRobot(server);
  await robot.sendReports({ faults: ['lowBattery'] });
  expect(await robot.listEvents()).toMatchObject([{ severity: 'info', active: false }]);
});

test("gives an event the site's day", async () => {
  const robot = await createRobot(server);
  await robot.sendReports({ at: '2026-10-24T22:30:00Z', faults: ['tilt'] });
  expect(await robot.listEvents()).toMatchObject([{ day: '2026-10-25' }]);
});

test("pages through a fleet's events, newest first", async () => {
  const first = await createRobot(server);
  const second = await createRobot(server, { owner: first.owner, site: first.site });
  const reports = Array.from({ length: 120 }, (_, index) => ({
    ageS: 120 - index,
    faults: index % 2 ? [] : ['tilt'],
  }));
  for (const robot of [first, second]) await getBody(robot.postTelemetry(reports));
  const expectedTimes = reports
    .filter(({ faults }) => faults.length > 0)
    .flatMap(({ ageS }) => Array(2).fill(first.getTime(-ageS)));
  expect((await listAllItems(first.http, '/events')).map(({ at }) => at)).toEqual(
    expectedTimes.reverse(),
  );
});

describe('filters', async () => {
  const { robot, event } = await createClearedEvent('lift');
  await robot.http.post(`/events/${event.id}/ack`, {});
  await robot.sendReports({ faults: ['blade'] });

  test.each([
    ['type=lift', 'lift'],
    ['severity=warning', 'blade'],
    ['acknowledged=true', 'lift'],
    ['acknowledged=false', 'blade'],
    ['active=true', 'blade'],
  ])('%s selects the %s event', async (query, type) => {
    expect(await listAllItems(robot.http, `/events?${query}`)).toMatchObject([{ type }]);
  });
});
