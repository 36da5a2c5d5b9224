import { and, eq, isNull } from 'drizzle-orm';
import { computeSha256, generateSixDigits, generateToken, hashShortSecret } from '../auth/secrets';
import type { Queryable } from '../db/database';
import { devices, robots } from '../db/schema/robots';
import { grantEntitlement } from '../entitlements/grants';

export interface DeviceCredentials {
  serial: string;
  pin: string;
  deviceToken: string;
  bleAuthSecret: string;
}

export function generateDeviceCredentials(serial: string): DeviceCredentials {
  return {
    serial,
    pin: generateSixDigits(),
    deviceToken: generateToken(),
    bleAuthSecret: generateToken(),
  };
}

export async function provisionDevice(
  db: Queryable,
  { serial, pin, deviceToken, bleAuthSecret }: DeviceCredentials,
): Promise<void> {
  const { rowCount } = await db
    .insert(devices)
    .values({
      serial,
      pinHash: await hashShortSecret(pin),
      tokenHash: computeSha256(deviceToken),
      bleAuthSecret,
    })
    .onConflictDoNothing();
  if (!rowCount) throw new Error(`device ${serial} is already provisioned`);
}

export async function replaceDeviceToken(db: Queryable, serial: string): Promise<string> {
  const deviceToken = generateToken();
  const { rowCount } = await db
    .update(devices)
    .set({ tokenHash: computeSha256(deviceToken) })
    .where(eq(devices.serial, serial));
  if (!rowCount) throw new Error(`device ${serial} is not provisioned`);
  return deviceToken;
}

export async function grantDeviceEntitlement(
  db: Queryable,
  serial: string,
  expiresAt: Date,
): Promise<void> {
  const [robot] = await db
    .select({ id: robots.id })
    .from(robots)
    .innerJoin(devices, eq(devices.id, robots.deviceId))
    .where(and(eq(devices.serial, serial), isNull(robots.removedAt)));
  if (!robot) throw new Error(`device ${serial} is not claimed; an entitlement belongs to a claim`);
  await grantEntitlement(db, robot.id, expiresAt);
}
