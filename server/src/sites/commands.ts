import type { SiteChange, SiteInput } from '@swathline/domain/schemas/sites';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { appendSiteEntry } from '../audit/append';
import type { Transaction } from '../context';
import { violatesConstraint } from '../db/errors';
import { events } from '../db/schema/events';
import { workSessions } from '../db/schema/history';
import { mappingSessions } from '../db/schema/mapping';
import { robots } from '../db/schema/robots';
import { SITE_CODE_INDEX, sites } from '../db/schema/sites';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { moveRobot } from '../robots/changes';
import { lockRobots } from '../robots/queries';
import { requireSite, requireTimeZone, type SiteRow } from './queries';

function rethrowDuplicateCode(error: unknown): never {
  throw violatesConstraint(error, SITE_CODE_INDEX)
    ? new HttpError(409, 'duplicateSiteCode', 'You already have a site with this code')
    : error;
}

export async function createSite(
  transaction: Transaction,
  caller: Caller,
  input: SiteInput,
): Promise<SiteRow> {
  const { db, now } = transaction;
  await requireTimeZone(db, input.timeZone);
  const [site] = await db
    .insert(sites)
    .values({ ...input, ownerId: caller.id, createdAt: now })
    .returning()
    .catch(rethrowDuplicateCode);
  await appendSiteEntry(transaction, caller, site, {
    action: 'siteCreated',
    siteCode: site.code,
    siteName: site.name,
  });
  return site;
}

export async function updateSite(
  transaction: Transaction,
  caller: Caller,
  siteId: string,
  change: SiteChange,
): Promise<SiteRow> {
  const { db, now } = transaction;
  const stored = await requireSite(db, caller.id, siteId, 'update');
  const {
    code = stored.code,
    name = stored.name,
    timeZone = stored.timeZone,
    archived = stored.archivedAt !== null,
  } = change;
  await requireTimeZone(db, timeZone);
  const [site] = await db
    .update(sites)
    .set({
      code,
      name,
      timeZone,
      formerCodes:
        code === stored.code
          ? stored.formerCodes
          : [...stored.formerCodes, { code: stored.code, replacedAt: now.toISOString() }],
      archivedAt: archived ? (stored.archivedAt ?? now) : null,
    })
    .where(eq(sites.id, siteId))
    .returning()
    .catch(rethrowDuplicateCode);
  await appendSiteEntry(transaction, caller, site, {
    action: 'siteEdited',
    siteCode: code,
    siteName: name,
    timeZone,
    archived,
  });
  return site;
}

export async function deleteSite(
  transaction: Transaction,
  caller: Caller,
  siteId: string,
): Promise<void> {
  const { db, now } = transaction;
  const siteRobots = await lockRobots(
    transaction,
    and(eq(robots.siteId, siteId), eq(robots.ownerId, caller.id), isNull(robots.removedAt)),
  );
  const site = await requireSite(db, caller.id, siteId, 'update');
  const mappingSessionCount = await db.$count(mappingSessions, eq(mappingSessions.siteId, siteId));
  const workSessionCount = await db.$count(workSessions, eq(workSessions.siteId, siteId));
  // A removed robot's history is reached through its site.
  const removedRobotIds = db
    .select({ id: robots.id })
    .from(robots)
    .where(and(eq(robots.siteId, siteId), isNotNull(robots.removedAt)));
  const retainedEventCount = await db.$count(events, inArray(events.robotId, removedRobotIds));
  if (mappingSessionCount + workSessionCount + retainedEventCount > 0) {
    throw new HttpError(
      409,
      'siteHasSessions',
      `${site.code} has recorded history, so it can only be archived`,
    );
  }
  for (const robot of siteRobots) await moveRobot(transaction, caller, robot, null);
  await db.update(sites).set({ deletedAt: now }).where(eq(sites.id, siteId));
  await appendSiteEntry(transaction, caller, site, { action: 'siteDeleted', siteCode: site.code });
}
