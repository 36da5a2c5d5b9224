import { randomUUID } from 'node:crypto';
import { DEFAULT_PARAMS } from '@swathline/domain/mapping/params';
import type { ClaimInput } from '@swathline/domain/schemas/robots';
import { addMs } from '@swathline/domain/time';
import { eq } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import { consumeAttempt, refundAttempt } from '../auth/rateLimit';
import { verifyShortSecret } from '../auth/secrets';
import { createQueryScope, type QueryScope, runTransaction, type ServerContext } from '../context';
import { devices, robots } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { requireSite, requireTimeZone, requireUnarchived } from '../sites/queries';
import { CLOCK_TOLERANCE_MS } from '../telemetry/rules/clock';

const MAX_WRONG_PINS_PER_HOUR = 5;

export interface Claim {
  id: string;
  claimedAt: Date;
  removedAt: Date | null;
}

/**
 * An upload dated within an ended claim belongs to it, and one dated between two claims to neither.
 * Any other belongs to the current claim.
 */
export function findClaimAt<Row extends Claim>(
  claims: readonly Row[],
  time: Date,
): Row | undefined {
  const endedClaim = claims.find(
    ({ claimedAt, removedAt }) => removedAt && claimedAt <= time && time < removedAt,
  );
  const currentClaim = claims.find(({ removedAt }) => !removedAt);
  if (endedClaim || !currentClaim) return endedClaim;

  const isAfterRemoval = claims.some(({ removedAt }) => removedAt && removedAt <= time);
  const isBeforeCurrentClaim = time < addMs(currentClaim.claimedAt, -CLOCK_TOLERANCE_MS);
  return isAfterRemoval && isBeforeCurrentClaim ? undefined : currentClaim;
}

/** Returns the device's id. An unknown serial gets the same answer as a wrong PIN. */
async function verifyPin(scope: QueryScope, serial: string, pin: string): Promise<string> {
  const key = `serial:${serial}`;
  await consumeAttempt(scope, {
    key,
    maxAttemptsPerHour: MAX_WRONG_PINS_PER_HOUR,
    reason: 'Too many wrong PINs',
  });
  const [device] = await scope.db.select().from(devices).where(eq(devices.serial, serial));
  if (!device || !(await verifyShortSecret(pin, device.pinHash))) {
    throw new HttpError(
      400,
      'wrongPin',
      'The serial number and PIN do not match. Check the label on the robot.',
    );
  }
  await refundAttempt(scope, key);
  return device.id;
}

/** Returns the new robot's id. */
export async function claimRobot(
  context: ServerContext,
  caller: Caller,
  { serial, pin, name, siteId, timeZone }: ClaimInput,
): Promise<string> {
  const deviceId = await verifyPin(createQueryScope(context), serial, pin);
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    if (siteId) requireUnarchived(await requireSite(db, caller.id, siteId, 'share'), now);
    if (timeZone) await requireTimeZone(db, timeZone);
    const id = randomUUID();
    const [robot] = await db
      .insert(robots)
      .values({
        id,
        deviceId,
        ownerId: caller.id,
        siteId,
        name,
        claimTimeZone: timeZone,
        claimedAt: now,
        params: { ...DEFAULT_PARAMS, robotId: id, syncState: 'synced', conflict: null },
      })
      .onConflictDoNothing()
      .returning();
    if (!robot)
      throw new HttpError(
        409,
        'alreadyClaimed',
        'This robot already has an owner, who must remove it first',
      );
    await appendRobotEntry(
      transaction,
      caller,
      { ...robot, serial },
      { action: 'robotClaimed', serial },
    );
    return id;
  });
}
