import type { EndReason, WorkSession } from '@swathline/domain/schemas/history';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import {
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
import { sites } from './sites';

export const workSessions = pgTable(
  'work_sessions',
  {
    robotId: defineRobotId(),
    id: uuid().notNull(),
    siteId: uuid().references(() => sites.id),
    siteCode: text(),
    start: defineTimestamp().notNull(),
    end: defineTimestamp().notNull(),
    areaM2: doublePrecision().notNull(),
    endReason: text().$type<EndReason>().notNull(),
    pointCount: integer().notNull(),
    trace: jsonb().$type<TimedPoint[]>().notNull(),
    /** The simplified trace for lists. */
    overview: jsonb().$type<Pick<WorkSession, 'trace' | 'gapIndexes'>>().notNull(),
    /** Encoded polylines for each of DETAIL_LEVEL_POINTS. */
    detailLevels: jsonb().$type<string[][]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.robotId, table.id] }),
    index().on(table.robotId, table.end),
    index().on(table.siteId),
  ],
);
