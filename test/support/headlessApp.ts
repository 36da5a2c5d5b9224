import { expect, onTestFinished } from 'vitest';
import { startAppServices } from '@/store/appServices';
import { createTestPhone } from './testPhone';

/** Starts the app's services without its screens, until the calling Vitest test ends. */
export async function startServices(adapters) {
  const { auth } = await startAppServices(adapters);
  onTestFinished(() => auth.stopServices());
  return { auth, ...auth.store.getState().signedIn?.services };
}

export async function connectRobot({ scanner, bluetooth }, robot) {
  scanner.startScan();
  await expect.poll(() => scanner.isInRange(robot.device.serial)).toBe(true);
  await bluetooth.connect({ id: robot.id, serial: robot.device.serial });
}

/** The owner's phone, after it has cached what it needs to work with `robot` offline. */
export async function startSyncedPhone(server, robot) {
  const phone = await createTestPhone(server, robot.owner);
  onTestFinished(phone.dispose);
  const mower = phone.addMower(robot.device);
  const services = await startServices(phone.adapters);
  await expect
    .poll(phone.adapters.storage.getAllKeys)
    .toContainEqual(expect.stringMatching(`/geofence.*${robot.id}`));
  await expect
    .poll(phone.adapters.secureStorage.getAllKeys)
    .toContainEqual(expect.stringMatching(`bleKey.*${robot.id}`));
  await expect
    .poll(() => server.runSql('select from push_tokens where user_id = $1', [robot.owner.id]))
    .not.toEqual([]);
  return { phone, mower, services };
}
