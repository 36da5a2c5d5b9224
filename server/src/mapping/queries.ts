import type { Corridor, MappingSession, Zone } from '@swathline/domain/schemas/mapping';
import { idSchema, type Page } from '@swathline/domain/schemas/primitives';
import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { corridors, mappingSessions, zones } from '../db/schema/mapping';
import { createPage, PAGE_SIZE, parseCursor, timeKeySchema } from '../http/pagination';

const summaryColumns = {
  id: mappingSessions.id,
  robotId: mappingSessions.robotId,
  siteCode: mappingSessions.siteCode,
  zoneName: mappingSessions.zoneName,
  authorId: mappingSessions.authorId,
  authorName: mappingSessions.authorName,
  startedAt: mappingSessions.startedAt,
  endedAt: mappingSessions.endedAt,
  pointCount: mappingSessions.pointCount,
  areaM2: mappingSessions.areaM2,
};

type SummaryRow = Pick<typeof mappingSessions.$inferSelect, keyof typeof summaryColumns>;
type PolygonColumn = 'polygon' | 'simplifiedPolygon';

function toMappingSession({
  authorId,
  authorName,
  startedAt,
  endedAt,
  ...row
}: SummaryRow): MappingSession {
  return {
    ...row,
    userId: authorId,
    userName: authorName,
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
    status: 'saved',
  };
}

export function toCorridor({
  id,
  robotId,
  fromZoneId,
  toZoneId,
  path,
  widthM,
  authorName,
  createdAt,
}: typeof corridors.$inferSelect): Corridor {
  return {
    id,
    robotId,
    fromZoneId,
    toZoneId,
    path,
    widthM,
    authorName,
    createdAt: createdAt.toISOString(),
  };
}

/** `condition` defaults to the zones that are not deleted. */
export async function listZones(
  db: Queryable,
  robotId: string,
  polygonColumn: PolygonColumn,
  condition: SQL = isNull(zones.deletedAt),
): Promise<Zone[]> {
  const rows = await db
    .select({ name: zones.name, polygon: mappingSessions[polygonColumn], summary: summaryColumns })
    .from(zones)
    .innerJoin(mappingSessions, eq(mappingSessions.id, zones.id))
    .where(and(eq(mappingSessions.robotId, robotId), condition))
    .orderBy(zones.createdAt, zones.name);
  return rows.map(({ name, polygon, summary }) => ({
    id: summary.id,
    robotId,
    name,
    polygon,
    areaM2: summary.areaM2,
    mappingSession: toMappingSession(summary),
  }));
}

export async function listCorridors(db: Queryable, robotId: string): Promise<Corridor[]> {
  const rows = await db
    .select()
    .from(corridors)
    .where(and(eq(corridors.robotId, robotId), isNull(corridors.deletedAt)))
    .orderBy(corridors.createdAt);
  return rows.map(toCorridor);
}

export async function listDeletedIds(db: Queryable, robotId: string): Promise<string[]> {
  const rows = await db
    .select({ id: zones.id })
    .from(zones)
    .innerJoin(mappingSessions, eq(mappingSessions.id, zones.id))
    .where(and(eq(mappingSessions.robotId, robotId), isNotNull(zones.deletedAt)))
    .unionAll(
      db
        .select({ id: corridors.id })
        .from(corridors)
        .where(and(eq(corridors.robotId, robotId), isNotNull(corridors.deletedAt))),
    );
  return rows.map(({ id }) => id);
}

export async function listMappingSessions(
  db: Queryable,
  siteId: string,
  cursor?: string,
): Promise<Page<MappingSession>> {
  const key = parseCursor(cursor, z.tuple([timeKeySchema, idSchema]));
  const rows = await db
    .select(summaryColumns)
    .from(mappingSessions)
    .where(
      and(
        eq(mappingSessions.siteId, siteId),
        key && sql`(${mappingSessions.startedAt}, ${mappingSessions.id}) < ${key}`,
      ),
    )
    .orderBy(desc(mappingSessions.startedAt), desc(mappingSessions.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows.map(toMappingSession), ({ startedAt, id }) => [Date.parse(startedAt), id]);
}
