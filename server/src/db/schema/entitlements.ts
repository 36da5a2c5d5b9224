import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns';
import { defineRobotId } from './robots';

export const entitlements = pgTable('entitlements', {
  robotId: defineRobotId().primaryKey(),
  expiresAt: defineTimestamp().notNull(),
  /** The newest notice e-mailed for this `expiresAt`. */
  sentNotice: text().$type<'none' | 'expiring' | 'expired'>().notNull().default('none'),
});

/** `robotId` has no foreign key, so a purchase stays spent after its robot is purged. */
export const purchases = pgTable('purchases', {
  id: text().primaryKey(),
  robotId: uuid().notNull(),
});
