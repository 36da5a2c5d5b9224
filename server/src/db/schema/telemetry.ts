import type { RobotStatus } from '@swathline/domain/schemas/robots';
import type { Fault, FixType, RobotState } from '@swathline/domain/schemas/telemetry';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns';
import { defineRobotId } from './robots';

/** Has no foreign keys, whose per-row checks would slow ingest. The purge deletes rows itself. */
export const telemetryReports = pgTable(
  'telemetry_reports',
  {
    deviceId: uuid().notNull(),
    id: uuid().notNull(),
    /** Null for a report of an unclaimed device. */
    robotId: uuid(),
    /** Arrival order, which breaks ties of `at`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** `deviceAt` after clock correction. */
    at: defineTimestamp().notNull(),
    /** As sent. Text, because a wrong clock can give a year that PostgreSQL rejects. */
    deviceAt: text().notNull(),
    receivedAt: defineTimestamp().notNull(),
    state: text().$type<RobotState>().notNull(),
    batteryPct: integer().notNull(),
    charging: boolean().notNull(),
    /** `lat` and `lon` are null without a usable fix. */
    lat: doublePrecision(),
    lon: doublePrecision(),
    fixType: text().$type<FixType>().notNull(),
    activeProfileId: uuid(),
    faults: text().array().$type<Fault[]>().notNull(),
    geofenceVersion: integer().notNull(),
    isOutside: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.id] }),
    index().on(table.robotId, table.at, table.sequence),
  ],
);

/** One row for each robot that has reported. */
export const liveStates = pgTable('live_states', {
  robotId: defineRobotId().primaryKey(),
  status: jsonb().$type<RobotStatus>().notNull(),
  lastSeen: defineTimestamp().notNull(),
  /** The time and the geofence result of the newest fix, which can be in a late report. */
  lastFixAt: defineTimestamp(),
  isOutside: boolean().notNull(),
});

/** A single row that shows whether any server process has been able to take reports. */
export const ingestHealth = pgTable('ingest_health', {
  id: integer().primaryKey(),
  heartbeatAt: defineTimestamp().notNull(),
  recoveredAt: defineTimestamp().notNull(),
});
