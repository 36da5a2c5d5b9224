import { type Site, UNKNOWN_TIME_ZONE_MESSAGE } from '@swathline/domain/schemas/sites';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { sites } from '../db/schema/sites';
import { createNotFoundError, HttpError } from '../http/errors';

export type SiteRow = typeof sites.$inferSelect;

export function toSite({
  id,
  ownerId,
  code,
  name,
  timeZone,
  createdAt,
  archivedAt,
}: SiteRow): Site {
  return {
    id,
    ownerId,
    code,
    name,
    timeZone,
    createdAt: createdAt.toISOString(),
    archivedAt: archivedAt?.toISOString() ?? null,
  };
}

export function listSites(db: Queryable, ownerId: string): Promise<SiteRow[]> {
  return db
    .select()
    .from(sites)
    .where(and(eq(sites.ownerId, ownerId), isNull(sites.deletedAt)))
    .orderBy(sites.code);
}

/** Throws 404 unless `ownerId` owns the site. */
export async function requireSite(
  db: Queryable,
  ownerId: string,
  siteId: string,
  lock?: 'share' | 'update',
): Promise<SiteRow> {
  const query = db
    .select()
    .from(sites)
    .where(and(eq(sites.id, siteId), eq(sites.ownerId, ownerId), isNull(sites.deletedAt)));
  const [site] = await (lock ? query.for(lock) : query);
  if (!site) throw createNotFoundError('site');
  return site;
}

/** Throws 409 if the site was already archived at `time`. */
export function requireUnarchived(site: SiteRow, time: Date): void {
  if (site.archivedAt && site.archivedAt <= time) {
    throw new HttpError(
      409,
      'siteArchived',
      `Site ${site.code} is archived. Restore it, or choose another site.`,
    );
  }
}

/** PostgreSQL computes the site's days, and its time zone list can differ from Node's. */
export async function requireTimeZone(db: Queryable, timeZone: string): Promise<void> {
  const { rowCount } = await db.execute(
    sql`select from pg_timezone_names where lower(name) = lower(${timeZone})`,
  );
  if (!rowCount) throw new HttpError(400, 'invalidInput', UNKNOWN_TIME_ZONE_MESSAGE);
}
