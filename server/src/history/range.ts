import { MAX_RANGE_DAYS } from '@swathline/domain/limits';
import type { RangeQuery } from '@swathline/domain/schemas/primitives';
import { addDays, addMs, DAY_MS } from '@swathline/domain/time';
import { sql } from 'drizzle-orm';
import type { QueryScope } from '../context';
import type { Queryable } from '../db/database';
import { HttpError } from '../http/errors';
import type { RobotRow } from '../robots/queries';

const DEFAULT_RANGE_DAYS = 30;
const MAX_DATE = new Date('9999-01-01');

/** Both ends are inclusive. */
export interface TimeRange {
  from: Date;
  to: Date;
}

/** Telemetry history ends at the expiry of the entitlement. */
export function getHistoryEnd({ isMonitored, entitlementExpiresAt }: RobotRow): Date {
  return isMonitored ? MAX_DATE : (entitlementExpiresAt ?? new Date(0));
}

function isDay(bound: string): boolean {
  return !bound.includes('T');
}

async function getDayStart(db: Queryable, day: string, timeZone: string): Promise<Date> {
  const { rows } = await db.execute<{ epoch_ms: number }>(
    sql`select (extract(epoch from ${day}::timestamp at time zone ${timeZone}) * 1000)::float8 as epoch_ms`,
  );
  return new Date(rows[0].epoch_ms);
}

export async function resolveRange(
  { db, now }: QueryScope,
  robot: RobotRow,
  query: RangeQuery,
): Promise<TimeRange> {
  const to = query.to ?? now.toISOString();
  const from = query.from ?? addMs(new Date(to), -DEFAULT_RANGE_DAYS * DAY_MS).toISOString();
  // Measured in UTC days, so that a daylight saving change does not affect the limit.
  const lengthMs = Date.parse(to) + (isDay(to) ? DAY_MS - 1 : 0) - Date.parse(from);
  if (lengthMs < 0)
    throw new HttpError(400, 'invalidRange', 'The range must not end before it starts');
  if (lengthMs > MAX_RANGE_DAYS * DAY_MS)
    throw new HttpError(400, 'invalidRange', `Choose a range of at most ${MAX_RANGE_DAYS} days`);

  return {
    from: isDay(from) ? await getDayStart(db, from, robot.timeZone) : new Date(from),
    to: isDay(to) ? addMs(await getDayStart(db, addDays(to, 1), robot.timeZone), -1) : new Date(to),
  };
}
