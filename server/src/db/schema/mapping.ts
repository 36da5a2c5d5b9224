import type { GeofenceReason } from '@swathline/domain/schemas/geofence';
import type { LatLon, TimedPoint } from '@swathline/domain/schemas/primitives';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { defineTimestamp } from './columns';
import { defineRobotId } from './robots';
import { sites } from './sites';

const authorColumns = {
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  authorName: text().notNull(),
};

export const mappingSessions = pgTable(
  'mapping_sessions',
  {
    id: uuid().primaryKey(),
    robotId: defineRobotId(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    siteCode: text().notNull(),
    ...authorColumns,
    zoneName: text().notNull(),
    startedAt: defineTimestamp().notNull(),
    endedAt: defineTimestamp().notNull(),
    pointCount: integer().notNull(),
    areaM2: doublePrecision().notNull(),
    points: jsonb().$type<TimedPoint[]>().notNull(),
    polygon: jsonb().$type<LatLon[]>().notNull(),
    simplifiedPolygon: jsonb().$type<LatLon[]>().notNull(),
  },
  (table) => [index().on(table.robotId), index().on(table.siteId, table.startedAt)],
);

/** The editable part of a zone. Its geometry is that of the mapping session with the same id. */
export const zones = pgTable('zones', {
  id: uuid()
    .primaryKey()
    .references(() => mappingSessions.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  createdAt: defineTimestamp().notNull(),
  deletedAt: defineTimestamp(),
});

export const corridors = pgTable(
  'corridors',
  {
    id: uuid().primaryKey(),
    robotId: defineRobotId(),
    fromZoneId: uuid().notNull(),
    toZoneId: uuid().notNull(),
    path: jsonb().$type<LatLon[]>().notNull(),
    widthM: doublePrecision().notNull(),
    ...authorColumns,
    createdAt: defineTimestamp().notNull(),
    deletedAt: defineTimestamp(),
  },
  (table) => [index().on(table.robotId)],
);

/** Immutable: every change is a new version. */
export const geofences = pgTable(
  'geofences',
  {
    id: uuid().primaryKey(),
    robotId: defineRobotId(),
    version: integer().notNull(),
    polygons: jsonb().$type<LatLon[][]>().notNull(),
    /** For each polygon, the zone or corridor that added it; null where the owner drew it. */
    sourceIds: jsonb().$type<(string | null)[]>().notNull(),
    bufferM: integer().notNull(),
    reason: text().$type<GeofenceReason>().notNull(),
    ...authorColumns,
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.robotId, table.version)],
);
