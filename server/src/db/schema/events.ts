import type { EventType, Severity } from '@swathline/domain/schemas/events';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp } from './columns';
import { defineRobotId } from './robots';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    robotId: defineRobotId(),
    siteCode: text(),
    type: text().$type<EventType>().notNull(),
    severity: text().$type<Severity>().notNull(),
    at: defineTimestamp().notNull(),
    /** The `at` that the alert named. Later evidence can move `at` earlier, but not this. */
    triggeredAt: defineTimestamp().notNull(),
    clearedAt: defineTimestamp(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    geofenceVersion: integer(),
    seenByServer: boolean().notNull(),
    seenByPhone: boolean().notNull(),
    ackBy: uuid().references(() => users.id),
    ackByName: text(),
    ackAt: defineTimestamp(),
    ackNote: text(),
    active: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`severity <> 'info' and (cleared_at is null or (severity = 'critical' and ack_at is null))`,
      ),
  },
  (table) => [
    uniqueIndex('events_uncleared_type_unique')
      .on(table.robotId, table.type)
      .where(isNull(table.clearedAt)),
    index().on(table.robotId, table.at, table.id),
    index().on(table.robotId, table.type, table.at),
    index().on(table.robotId, table.severity, table.at),
    index('events_acknowledged_index').on(table.robotId, table.at).where(isNotNull(table.ackAt)),
    index('events_active_index')
      .on(table.robotId, table.at)
      .where(sql`active`),
  ],
);

/** A row exists while theft mode is active. */
export const theftModes = pgTable('theft_modes', {
  robotId: defineRobotId().primaryKey(),
  startedAt: defineTimestamp().notNull(),
  startedBy: uuid()
    .notNull()
    .references(() => users.id),
  startedByName: text().notNull(),
  confirmedAt: defineTimestamp(),
  /** The time of the last position known at the start. */
  trailFrom: defineTimestamp().notNull(),
});
