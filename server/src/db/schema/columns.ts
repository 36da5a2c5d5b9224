import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so a value survives a round trip through `Date`. */
export function defineTimestamp(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
