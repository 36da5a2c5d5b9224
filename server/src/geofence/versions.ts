import { randomUUID } from 'node:crypto';
import {
  DEFAULT_BUFFER_M,
  type Geofence,
  type GeofenceReason,
  type GeofenceVersion,
} from '@swathline/domain/schemas/geofence';
import type { LatLon, Page } from '@swathline/domain/schemas/primitives';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { appendRobotEntry } from '../audit/append';
import { computeDigest } from '../audit/digest';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';
import { geofences } from '../db/schema/mapping';
import { robots } from '../db/schema/robots';
import { createNotFoundError } from '../http/errors';
import { createPage, numberKeySchema, PAGE_SIZE, parseCursor } from '../http/pagination';
import type { Caller } from '../http/types';
import type { RobotRow } from '../robots/queries';

/** A polygon of a geofence, with the zone or corridor that added it. */
export interface GeofencePart {
  polygon: LatLon[];
  sourceId: string | null;
}

export interface VersionStart {
  version: number;
  createdAt: Date;
}

/** Version 0 is the empty geofence of a robot that has none yet. */
export async function getGeofence(
  db: Queryable,
  robotId: string,
  version: number,
): Promise<Geofence & { parts: GeofencePart[] }> {
  if (version === 0)
    return { robotId, version, polygons: [], bufferM: DEFAULT_BUFFER_M, parts: [] };
  const [row] = await db
    .select()
    .from(geofences)
    .where(and(eq(geofences.robotId, robotId), eq(geofences.version, version)));
  if (!row) throw createNotFoundError('geofence version');
  const { polygons, sourceIds, bufferM } = row;
  return {
    robotId,
    version,
    polygons,
    bufferM,
    parts: polygons.map((polygon, index) => ({ polygon, sourceId: sourceIds[index] })),
  };
}

export async function addGeofenceVersion(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  { parts, bufferM, reason }: { parts: GeofencePart[]; bufferM: number; reason: GeofenceReason },
): Promise<Geofence> {
  const { db, now } = transaction;
  const version = robot.geofenceVersion + 1;
  const geofence = {
    robotId: robot.id,
    version,
    polygons: parts.map(({ polygon }) => polygon),
    bufferM,
  };
  const row = {
    ...geofence,
    id: randomUUID(),
    sourceIds: parts.map(({ sourceId }) => sourceId),
    reason,
    authorId: caller.id,
    authorName: caller.displayName,
    createdAt: now,
  };
  await db.insert(geofences).values(row);
  await db.update(robots).set({ geofenceVersion: version }).where(eq(robots.id, robot.id));
  await appendRobotEntry(transaction, caller, robot, {
    action: 'geofenceChanged',
    recordId: row.id,
    digest: computeDigest('geofence', row),
    version,
    bufferM,
    reason,
  });
  return geofence;
}

export async function listGeofenceVersions(
  db: Queryable,
  robotId: string,
  cursor?: string,
): Promise<Page<GeofenceVersion>> {
  const key = parseCursor(cursor, z.tuple([numberKeySchema]));
  const { version, bufferM, reason, authorName, createdAt, sourceIds } = geofences;
  const rows = await db
    .select({
      version,
      bufferM,
      reason,
      authorName,
      createdAt,
      polygonCount: sql<number>`jsonb_array_length(${sourceIds})`,
    })
    .from(geofences)
    .where(and(eq(geofences.robotId, robotId), key && lt(version, key[0])))
    .orderBy(desc(version))
    .limit(PAGE_SIZE + 1);
  return createPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    (row) => [row.version],
  );
}

export function listVersionStarts(db: Queryable, robotId: string): Promise<VersionStart[]> {
  return db
    .select({ version: geofences.version, createdAt: geofences.createdAt })
    .from(geofences)
    .where(eq(geofences.robotId, robotId))
    .orderBy(geofences.version);
}

/** Returns the version in force at `time`; 0 before the first. */
export function findVersionAt(versionStarts: VersionStart[], time: Date): number {
  return versionStarts.findLast(({ createdAt }) => createdAt <= time)?.version ?? 0;
}
