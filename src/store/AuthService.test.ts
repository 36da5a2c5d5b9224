import { expect, test } from 'vitest';
import { createRobot, generateEmail } from '../../test/support/fixtures';
import { startServices, startSyncedPhone } from '../../test/support/headlessApp';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { setUpServer } from '../../test/support/setUpServer';

const server = await setUpServer();

async function signIn(auth, email) {
  await auth.requestCode(email);
  await auth.signIn(email, (await server.listMail(email)).at(-1).subject.slice(0, 6));
  return auth.store.getState().signedIn.services;
}

async function revokeWithUnsentRecording() {
  const robot = await createRobot(server);
  const { services } = await startSyncedPhone(server, robot);
  await services.recordings.createRecording(robot.id, robot.site);
  await robot.http.delete('/auth/session');
  await expect.poll(() => services.auth.store.getState().signedIn === null).toBe(true);
  return { auth: services.auth, email: robot.owner.email };
}

test('sign-out erases the token, the Bluetooth keys and the cache', async () => {
  const { services, phone } = await startSyncedPhone(server, await createRobot(server));
  await services.auth.signOut();
  const cacheKeys = (await phone.adapters.storage.getAllKeys()).filter((key) =>
    key.startsWith('cache'),
  );
  expect([...cacheKeys, ...phone.adapters.secureStorage.values.keys()]).toEqual([]);
});

test('unsent work returns to its user after a 401', async () => {
  const { auth, email } = await revokeWithUnsentRecording();
  expect((await signIn(auth, email)).recordings.store.getState()).toHaveLength(1);
});

test('unsent work is hidden from another account', async () => {
  const { auth } = await revokeWithUnsentRecording();
  expect((await signIn(auth, generateEmail())).recordings.store.getState()).toEqual([]);
});

test('a reinstall discards the session left in the keychain', async () => {
  const { phone } = await startSyncedPhone(server, await createRobot(server));
  const { auth } = await startServices({ ...phone.adapters, storage: createMemoryStorage() });
  expect(auth.store.getState().signedIn).toBeNull();
});
