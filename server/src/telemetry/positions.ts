import type { Page } from '@swathline/domain/schemas/primitives';
import type { Position } from '@swathline/domain/schemas/telemetry';
import { and, between, eq, gte, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { telemetryReports } from '../db/schema/telemetry';
import { getHistoryEnd, type TimeRange } from '../history/range';
import { createPage, parseCursor, timeKeySchema } from '../http/pagination';
import type { RobotRow } from '../robots/queries';
import { hasFix } from './neighbours';

const POSITIONS_PAGE_SIZE = 2000;
const TRAIL_RECENT_POINTS = 200;
const TRAIL_SAMPLED_POINTS = 300;

const { robotId, at, sequence, fixType } = telemetryReports;
const positionColumns = {
  at: sql`${at}`.mapWith((time: string) => new Date(time).toISOString()).as('position_at'),
  lat: sql<number>`${telemetryReports.lat}`.as('lat'),
  lon: sql<number>`${telemetryReports.lon}`.as('lon'),
  fixType,
};

export async function listPositions(
  db: Queryable,
  robot: RobotRow,
  { from, to }: TimeRange,
  cursor?: string,
): Promise<Page<Position>> {
  const key = parseCursor(cursor, z.tuple([timeKeySchema, z.string().regex(/^\d{1,18}$/)]));
  const rows = await db
    .select({ ...positionColumns, sequence })
    .from(telemetryReports)
    .where(
      and(
        eq(robotId, robot.id),
        between(at, from, to),
        lte(at, getHistoryEnd(robot)),
        hasFix,
        key && sql`(${at}, ${sequence}) > ${key}`,
      ),
    )
    .orderBy(at, sequence)
    .limit(POSITIONS_PAGE_SIZE + 1);
  return createPage(rows, (row) => [Date.parse(row.at), row.sequence], POSITIONS_PAGE_SIZE);
}

/** Returns every recent position since `from`, after an even sample of the older ones. */
export function listTrail(db: Queryable, id: string, from: Date): Promise<Position[]> {
  const numbered = db
    .select({
      ...positionColumns,
      index: sql`row_number() over (order by ${at}, ${sequence}) - 1`.as('row_index'),
      count: sql`count(*) over ()`.as('row_count'),
    })
    .from(telemetryReports)
    .where(and(eq(robotId, id), gte(at, from), hasFix))
    .as('numbered');
  const { index, count } = numbered;
  return db
    .select({ at: numbered.at, lat: numbered.lat, lon: numbered.lon, fixType: numbered.fixType })
    .from(numbered)
    .where(
      sql`${index} >= ${count} - ${TRAIL_RECENT_POINTS} or ${index} % (${count} / ${TRAIL_SAMPLED_POINTS} + 1) = 0`,
    )
    .orderBy(sql`${index}`);
}
