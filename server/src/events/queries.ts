import type { EventQuery, RobotEvent } from '@swathline/domain/schemas/events';
import { idSchema, type Page } from '@swathline/domain/schemas/primitives';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  lte,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { z } from 'zod';
import type { QueryScope } from '../context';
import { entitlements } from '../db/schema/entitlements';
import { events, theftModes } from '../db/schema/events';
import { robots } from '../db/schema/robots';
import { sites } from '../db/schema/sites';
import { isAnyOf, selectLocalDay } from '../db/sql';
import type { TimeRange } from '../history/range';
import { createNotFoundError } from '../http/errors';
import { createPage, PAGE_SIZE, parseCursor, timeKeySchema } from '../http/pagination';
import { isEventVisible, isVisibleTo, siteTimeZone } from '../robots/queries';

async function selectEvents(
  { db, now }: QueryScope,
  condition: SQL | undefined,
): Promise<RobotEvent[]> {
  const rows = await db
    .select({
      ...getTableColumns(events),
      robotName: robots.name,
      timeZone: siteTimeZone,
      day: selectLocalDay(events.at, siteTimeZone),
    })
    .from(events)
    .innerJoin(robots, eq(robots.id, events.robotId))
    .leftJoin(sites, eq(sites.id, robots.siteId))
    .leftJoin(entitlements, eq(entitlements.robotId, robots.id))
    .leftJoin(theftModes, eq(theftModes.robotId, robots.id))
    .where(and(condition, isEventVisible(now)))
    .orderBy(desc(events.at), desc(events.id));
  return rows.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    clearedAt: row.clearedAt?.toISOString() ?? null,
    ackAt: row.ackAt?.toISOString() ?? null,
  }));
}

export async function requireEvent(
  scope: QueryScope,
  userId: string,
  eventId: string,
): Promise<RobotEvent> {
  const [event] = await selectEvents(scope, and(eq(events.id, eventId), isVisibleTo(userId)));
  if (!event) throw createNotFoundError('event');
  return event;
}

function matchesQuery({
  type,
  severity,
  acknowledged,
  active,
  cursor,
}: EventQuery): SQL | undefined {
  const key = parseCursor(cursor, z.tuple([timeKeySchema, idSchema]));
  return and(
    type && eq(events.type, type),
    severity && eq(events.severity, severity),
    acknowledged === undefined ? undefined : (acknowledged ? isNotNull : isNull)(events.ackAt),
    active === undefined ? undefined : eq(events.active, active),
    key && sql`(${events.at}, ${events.id}) < ${key}`,
  );
}

export async function listEvents(
  scope: QueryScope,
  robotCondition: SQL | undefined,
  query: EventQuery,
): Promise<Page<RobotEvent>> {
  const { db, now } = scope;
  // One page of each robot's index is merged, so the cost does not grow with the history.
  const robotPage = db
    .select({ id: events.id, at: events.at })
    .from(events)
    .where(and(eq(events.robotId, robots.id), isEventVisible(now), matchesQuery(query)))
    .orderBy(desc(events.at), desc(events.id))
    .limit(PAGE_SIZE + 1)
    .as('robot_page');
  const keys = await db
    .select({ id: robotPage.id })
    .from(robots)
    .leftJoin(entitlements, eq(entitlements.robotId, robots.id))
    .leftJoin(theftModes, eq(theftModes.robotId, robots.id))
    .crossJoinLateral(robotPage)
    .where(robotCondition)
    .orderBy(desc(robotPage.at), desc(robotPage.id))
    .limit(PAGE_SIZE + 1);
  const rows = await selectEvents(
    scope,
    isAnyOf(
      events.id,
      keys.map(({ id }) => id),
    ),
  );
  return createPage(rows, ({ at, id }) => [Date.parse(at), id]);
}

/** Lists the alarms that overlap `range`, oldest first. */
export async function listAlarms(
  scope: QueryScope,
  robotId: string,
  { from, to }: TimeRange,
): Promise<RobotEvent[]> {
  const overlapsRange = and(
    lte(events.at, to),
    or(isNull(events.clearedAt), gte(events.clearedAt, from)),
  );
  const alarms = await selectEvents(
    scope,
    and(eq(events.robotId, robotId), ne(events.severity, 'info'), overlapsRange),
  );
  return alarms.reverse();
}
