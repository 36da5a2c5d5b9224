import { addMs, MINUTE_MS, SECOND_MS } from '@swathline/domain/time';
import { eq } from 'drizzle-orm';
import type { QueryScope, Transaction } from '../context';
import { signInCodes } from '../db/schema/accounts';
import { createRateLimitError, HttpError } from '../http/errors';
import { generateSixDigits, hashShortSecret, verifyShortSecret } from './secrets';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES = 3;
const LOCKOUT_S = 60;

/** Replaces the address's code. A running lockout stays. */
export async function issueSignInCode({ db, now }: QueryScope, email: string): Promise<string> {
  const code = generateSixDigits();
  const values = {
    codeHash: await hashShortSecret(code),
    expiresAt: addMs(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    failureCount: 0,
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  return code;
}

/** Returns the refusal instead of throwing it, so that the failure count commits. */
export async function redeemSignInCode(
  { db, now }: Transaction,
  email: string,
  code: string,
): Promise<HttpError | null> {
  const matchesEmail = eq(signInCodes.email, email);
  const [stored] = await db.select().from(signInCodes).where(matchesEmail).for('update');
  if (stored?.lockedUntil && stored.lockedUntil > now) {
    return createRateLimitError('Too many wrong codes', now, stored.lockedUntil);
  }
  if (!stored || stored.expiresAt <= now || stored.failureCount >= MAX_FAILURES) {
    return new HttpError(400, 'codeExpired', 'This code is no longer valid. Ask for a new one.');
  }
  if (await verifyShortSecret(code, stored.codeHash)) {
    await db.delete(signInCodes).where(matchesEmail);
    return null;
  }

  const failureCount = stored.failureCount + 1;
  const remainingCount = MAX_FAILURES - failureCount;
  const lockedUntil = remainingCount === 0 ? addMs(now, LOCKOUT_S * SECOND_MS) : null;
  await db.update(signInCodes).set({ failureCount, lockedUntil }).where(matchesEmail);
  return lockedUntil
    ? new HttpError(
        400,
        'wrongCode',
        `Wrong code. Wait ${LOCKOUT_S} s, then ask for a new one.`,
        LOCKOUT_S,
      )
    : new HttpError(
        400,
        'wrongCode',
        `Wrong code. ${remainingCount} ${remainingCount === 1 ? 'try' : 'tries'} left.`,
      );
}
