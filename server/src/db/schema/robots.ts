import type { Configuration } from '@swathline/domain/schemas/configuration';
import type { MapParams } from '@swathline/domain/schemas/params';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import { isNull, type NotNull } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp } from './columns';
import { sites } from './sites';

export const devices = pgTable('devices', {
  id: uuid().primaryKey().defaultRandom(),
  serial: text().notNull().unique(),
  pinHash: text().notNull(),
  tokenHash: text().notNull().unique('devices_token_hash_unique'),
  bleAuthSecret: text().notNull(),
  claimVersion: integer().notNull().default(1),
  firmware: text(),
  createdAt: defineTimestamp().notNull().defaultNow(),
});

/** Every write to a robot's records first locks its row here. */
export const robots = pgTable(
  'robots',
  {
    id: uuid().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    siteId: uuid().references(() => sites.id),
    name: text().notNull(),
    /** Applies while the robot has no site. */
    claimTimeZone: text().notNull().default('UTC'),
    claimedAt: defineTimestamp().notNull(),
    removedAt: defineTimestamp(),
    params: jsonb().$type<MapParams>().notNull(),
    mapVersion: integer().notNull().default(0),
    appliedMapVersion: integer().notNull().default(0),
    geofenceVersion: integer().notNull().default(0),
    outlines: jsonb().$type<LatLon[][]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex('robots_linked_device_unique').on(table.deviceId).where(isNull(table.removedAt)),
    index().on(table.deviceId, table.removedAt),
    index().on(table.ownerId),
    index().on(table.siteId),
  ],
);

/** A reference whose row is deleted when the robot's history is purged. */
export function defineRobotId(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => robots.id, { onDelete: 'cascade' });
}

export const robotShares = pgTable(
  'robot_shares',
  {
    robotId: defineRobotId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.robotId, table.userId] }), index().on(table.userId)],
);

export const robotConfigurations = pgTable('robot_configurations', {
  robotId: defineRobotId().primaryKey(),
  profiles: jsonb().$type<Configuration['profiles']>().notNull(),
  schedule: jsonb().$type<Configuration['schedule']>().notNull(),
});
