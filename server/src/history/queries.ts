import { findGapIndexes } from '@swathline/domain/history/trace';
import type {
  AggregatedTrace,
  WorkSession,
  WorkSessionSummary,
} from '@swathline/domain/schemas/history';
import { idSchema, type Page } from '@swathline/domain/schemas/primitives';
import { SECOND_MS } from '@swathline/domain/time';
import { and, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { workSessions } from '../db/schema/history';
import { selectLocalDay } from '../db/sql';
import { createNotFoundError } from '../http/errors';
import { createPage, PAGE_SIZE, parseCursor, timeKeySchema } from '../http/pagination';
import type { RobotRow } from '../robots/queries';
import { getHistoryEnd, type TimeRange } from './range';
import { selectDetailLevel } from './simplification';

const { id, robotId, siteCode, start, end, areaM2, endReason, pointCount } = workSessions;
const summaryColumns = { id, robotId, siteCode, start, end, areaM2, endReason, pointCount };

type SummaryRow = Pick<typeof workSessions.$inferSelect, keyof typeof summaryColumns> & {
  day: string;
};

function toSummary(row: SummaryRow): WorkSessionSummary {
  return { ...row, start: row.start.toISOString(), end: row.end.toISOString() };
}

export function isReadableWorkSession(robot: RobotRow): SQL | undefined {
  return and(eq(robotId, robot.id), lte(start, getHistoryEnd(robot)));
}

export function overlapsRange({ from, to }: TimeRange): SQL | undefined {
  return and(lte(start, to), gte(end, from));
}

export async function listWorkSessions(
  db: Queryable,
  robot: RobotRow,
  range: TimeRange,
  cursor?: string,
): Promise<Page<WorkSession>> {
  const key = parseCursor(cursor, z.tuple([timeKeySchema, idSchema]));
  const rows = await db
    .select({
      ...summaryColumns,
      day: selectLocalDay(start, robot.timeZone),
      overview: workSessions.overview,
    })
    .from(workSessions)
    .where(
      and(
        isReadableWorkSession(robot),
        overlapsRange(range),
        key && sql`(${start}, ${id}) < ${key}`,
      ),
    )
    .orderBy(desc(start), desc(id))
    .limit(PAGE_SIZE + 1);
  const items = rows.map(({ overview, ...row }) => ({ ...toSummary(row), ...overview }));
  return createPage(items, (item) => [Date.parse(item.start), item.id]);
}

/** Oldest first. */
export async function listSummaries(
  db: Queryable,
  robot: RobotRow,
  condition: SQL | undefined,
): Promise<WorkSessionSummary[]> {
  const rows = await db
    .select({ ...summaryColumns, day: selectLocalDay(start, robot.timeZone) })
    .from(workSessions)
    .where(and(isReadableWorkSession(robot), condition))
    .orderBy(start);
  return rows.map(toSummary);
}

export async function requireSummary(
  db: Queryable,
  robot: RobotRow,
  workSessionId: string,
): Promise<WorkSessionSummary> {
  const [summary] = await listSummaries(db, robot, eq(id, workSessionId));
  if (!summary) throw createNotFoundError('work session');
  return summary;
}

export function getPeriod(summary: WorkSessionSummary): TimeRange {
  return { from: new Date(summary.start), to: new Date(summary.end) };
}

export async function loadRawTrace(
  db: Queryable,
  summary: WorkSessionSummary,
): Promise<WorkSession> {
  const [{ trace }] = await db
    .select({ trace: workSessions.trace })
    .from(workSessions)
    .where(and(eq(robotId, summary.robotId), eq(id, summary.id)));
  return { ...summary, trace, gapIndexes: findGapIndexes(trace) };
}

export async function aggregateTraces(
  db: Queryable,
  robot: RobotRow,
  condition: SQL | undefined,
): Promise<AggregatedTrace> {
  const isSelected = and(isReadableWorkSession(robot), condition);
  const level = selectDetailLevel(await db.$count(workSessions, isSelected));
  const rows = await db
    .select({
      id,
      start,
      end,
      areaM2,
      paths: sql<string[]>`${workSessions.detailLevels} -> ${level}::int`,
    })
    .from(workSessions)
    .where(isSelected)
    .orderBy(start);
  return {
    durationS: rows.reduce(
      (total, row) => total + (row.end.getTime() - row.start.getTime()) / SECOND_MS,
      0,
    ),
    areaM2: rows.reduce((total, row) => total + row.areaM2, 0),
    traces: rows.map((row) => ({ workSessionId: row.id, paths: row.paths })),
  };
}

export function getLastTrace(db: Queryable, robot: RobotRow): Promise<AggregatedTrace> {
  const newestId = db
    .select({ id })
    .from(workSessions)
    .where(isReadableWorkSession(robot))
    .orderBy(desc(end))
    .limit(1);
  return aggregateTraces(db, robot, eq(id, newestId));
}
