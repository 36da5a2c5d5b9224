import { type PreparedGeofence, prepareGeofence } from '@swathline/domain/monitoring/geofence';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database';
import { geofences } from '../db/schema/mapping';

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const POLYGON_OVERHEAD_BYTES = 1024;

interface VersionKey {
  robotId: string;
  version: number;
}

/** Returns the geofence of each key, or undefined where it does not exist. */
export type GeofenceLoader = (
  db: Queryable,
  keys: VersionKey[],
) => Promise<(PreparedGeofence | undefined)[]>;

function formatKey({ robotId, version }: VersionKey): string {
  return `${robotId}:${version}`;
}

/** A version never changes, so the cache needs no invalidation between processes. */
export function createGeofenceLoader(): GeofenceLoader {
  const cache = new LRUCache<string, PreparedGeofence>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ polygons }) =>
      polygons.reduce(
        (bytes, { xs, ys }) => bytes + xs.byteLength + ys.byteLength + POLYGON_OVERHEAD_BYTES,
        POLYGON_OVERHEAD_BYTES,
      ),
  });

  return async (db, keys) => {
    const cached = keys.map((key) => cache.get(formatKey(key)));
    const missingKeys = keys.filter((_, index) => !cached[index]);
    if (missingKeys.length === 0) return cached;

    const { robotId, version, polygons, bufferM } = geofences;
    const robotIds = sql.param(missingKeys.map((key) => key.robotId));
    const versions = sql.param(missingKeys.map((key) => key.version));
    const rows = await db
      .select({ robotId, version, polygons, bufferM })
      .from(geofences)
      .where(
        sql`(${robotId}, ${version}) in (select * from unnest(${robotIds}::uuid[], ${versions}::int[]))`,
      );
    const loaded = new Map(rows.map((row) => [formatKey(row), prepareGeofence(row)]));
    for (const [key, geofence] of loaded) cache.set(key, geofence);
    return keys.map((key, index) => cached[index] ?? loaded.get(formatKey(key)));
  };
}
