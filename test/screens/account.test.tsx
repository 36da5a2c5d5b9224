import { screen, waitFor } from '@testing-library/react-native';
import { createServerBilling } from '@/lib/api/serverBilling';
import { createRobot, createUser, generateEmail } from '../support/fixtures';
import { createSquare } from '../support/geometry';
import { setUpRemoteServer } from '../support/remoteServer';
import {
  createPhone,
  expectText,
  fillFields,
  launchApp,
  openApp,
  pressControl,
  pressTexts,
  waitForPushRegistration,
} from '../support/renderApp';

const server = setUpRemoteServer();

describe('sign-in', () => {
  async function requestCode() {
    const email = generateEmail();
    await fillFields({ 'E-mail address': ` ${email.toUpperCase()}` });
    await pressTexts('Send code');
    await expectText('Sign-in code');
    return (await server.listMail(email))[0].subject.slice(0, 6);
  }

  test('leads to Fleet with the mailed code', async () => {
    await openApp(server);
    await fillFields({ 'Sign-in code': await requestCode() });
    await pressTexts('Sign in');
    await expectText('Add robot');
  });

  test('waits 60 s after three wrong codes', async () => {
    await openApp(server);
    await fillFields({ 'Sign-in code': (await requestCode()) === '000000' ? '000001' : '000000' });
    for (const message of [/2 tries left/, /1 try left/, /ask for a new one/]) {
      await pressTexts('Sign in');
      await expectText(message);
    }
    expect(screen.getByText('Wait 60 s')).toBeDisabled();
  });

  test('asks to connect when offline', async () => {
    (await openApp(server)).setOnline(false);
    await fillFields({ 'E-mail address': generateEmail() });
    await pressTexts('Send code');
    await expectText('Connect to sign in');
  });
});

describe('settings', () => {
  test.each([
    ['Sign out', 'Sign out now'],
    ['Delete account', 'Delete my account'],
  ])('%s revokes the token and returns to Sign-in', async (...texts) => {
    const user = await createUser(server);
    await openApp(server, user, '/settings');
    await pressTexts(...texts);
    await expectText('Send code');
    expect((await user.http.get('/robots')).status).toBe(401);
  });

  test('the test alert arrives as a notification', async () => {
    const user = await createUser(server);
    const phone = await openApp(server, user, '/settings');
    await waitForPushRegistration(server, user);
    await pressTexts('Send test alert');
    await waitFor(() =>
      expect(phone.notifications).toMatchObject([{ title: 'Swathline test alert' }]),
    );
  });

  test('a notification preference is stored', async () => {
    await openApp(server, await createUser(server), '/settings/notifications');
    await pressControl('Tilt by e-mail');
    await waitFor(() => expect(screen.getByLabelText('Tilt by e-mail')).toBeChecked());
  });

  test('imperial units apply to the map', async () => {
    const robot = await createRobot(server);
    await robot.saveZone(createSquare(100));
    await openApp(server, robot.owner, '/settings');
    await pressTexts('Imperial', 'Fleet', 'Apron North', 'Map');
    await expectText('1 zone · 2.47 ac');
  });
});

describe('purchases', () => {
  async function openPurchases(configurePhone) {
    const phone = await createPhone(
      server,
      (await createRobot(server, { isEntitled: false })).owner,
    );
    configurePhone?.(phone);
    return launchApp(phone, '/settings/purchases');
  }

  test('a granted purchase activates the subscription', async () => {
    await openPurchases();
    await pressTexts(/^Subscribe for/);
    await expectText('Active');
  });

  test('a refused purchase leaves "Subscription needed"', async () => {
    await openPurchases((phone) => (phone.storeBehaviour = 'refused'));
    await pressTexts(/^Subscribe for/);
    await expectText('The store did not complete the purchase.', 'Subscription needed');
  });

  test('an unreachable store is explained', async () => {
    await openPurchases((phone) => (phone.storeBehaviour = 'unreachable'));
    await expectText(/The store cannot be reached/, 'Subscription needed');
  });

  test('restoring delivers a purchase that did not reach the server', async () => {
    const phone = await openPurchases();
    await expectText(/^Subscribe for/);
    phone.setOnline(false);
    await pressTexts(/^Subscribe for/);
    await expectText(/The server cannot be reached/);
    phone.setOnline(true);
    await pressTexts('Restore purchases');
    await expectText('Active');
  });

  test('without a store, the administrator is named', async () => {
    await openPurchases((phone) => (phone.adapters.createBilling = createServerBilling));
    await expectText('Your administrator activates subscriptions');
  });
});
