import { addMs, HOUR_MS } from '@swathline/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { QueryScope } from '../context';
import { rateLimits } from '../db/schema/accounts';
import { createRateLimitError } from '../http/errors';

interface RateLimit {
  key: string;
  maxAttemptsPerHour: number;
  /** The first sentence of the refusal. */
  reason: string;
}

/** Counts an attempt atomically, across processes, and throws 429 past the limit. */
export async function consumeAttempt(
  { db, now }: QueryScope,
  { key, maxAttemptsPerHour, reason }: RateLimit,
): Promise<void> {
  const isExpired = sql`${rateLimits.expiresAt} <= ${now}`;
  const [{ attemptCount, expiresAt }] = await db
    .insert(rateLimits)
    .values({ key, attemptCount: 1, expiresAt: addMs(now, HOUR_MS) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${rateLimits.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (attemptCount > maxAttemptsPerHour) throw createRateLimitError(reason, now, expiresAt);
}

/** Uncounts an attempt that succeeded, for a limit on failures only. */
export async function refundAttempt({ db }: QueryScope, key: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ attemptCount: sql`${rateLimits.attemptCount} - 1` })
    .where(eq(rateLimits.key, key));
}
