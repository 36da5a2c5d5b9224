import { screen } from '@testing-library/react-native';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { createRobot } from '../support/fixtures';
import { setUpRemoteServer } from '../support/remoteServer';
import { expectText, openApp, waitForPushRegistration } from '../support/renderApp';

// Each render of a card renders its thumbnail once.
jest.mock('@/components/ui/Thumbnail', () => ({ Thumbnail: jest.fn(() => null) }));

const server = setUpRemoteServer();
let robot;

beforeAll(async () => {
  robot = await createRobot(server, { name: 'A' });
  await server.runSql(`
    with added as (
      insert into devices (serial, pin_hash, token_hash, ble_auth_secret)
      select 'BULK-' || n, '', n, repeat('ab', 32) from generate_series(1, 199) as n returning id, serial)
    insert into robots (id, device_id, owner_id, name, claimed_at, params)
    select gen_random_uuid(), added.id, owner_id, serial, claimed_at, params from added, robots`);
});

beforeEach(async () => {
  await openApp(server, robot.owner);
  await expectText('200 robots · 1 site');
});

test('a status update renders one card', async () => {
  await waitForPushRegistration(server, robot.owner);
  await robot.sendReports({ batteryPct: 34 });
  await expectText('34%');
  Thumbnail.mockClear();
  await robot.sendReports({ batteryPct: 33 });
  await expectText('33%');
  expect(Thumbnail).toHaveBeenCalledTimes(1);
});

test('the list mounts only its first cards', async () => {
  expect((await screen.findAllByText('Subscription needed')).length).toBeLessThanOrEqual(20);
});
