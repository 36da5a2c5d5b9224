import type { AuditChange, AuditEntry } from '@swathline/domain/schemas/audit';
import type { Page } from '@swathline/domain/schemas/primitives';
import { and, arrayContains, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { auditEntries } from '../db/schema/audit';
import { isAnyOf } from '../db/sql';
import { createPage, numberKeySchema, PAGE_SIZE, parseCursor } from '../http/pagination';

export function toAuditEntry({
  sequence,
  at,
  actorName,
  robotName,
  change,
  hash,
}: typeof auditEntries.$inferSelect): AuditEntry {
  return { sequence, at: at.toISOString(), actorName, robotName, change, hash };
}

export function hasAction(actions: AuditChange['action'][]): SQL {
  return isAnyOf(sql`${auditEntries.change} ->> 'action'`, actions);
}

export async function listSiteEntries(
  db: Queryable,
  site: { id: string; ownerId: string },
  cursor?: string,
): Promise<Page<AuditEntry>> {
  const key = parseCursor(cursor, z.tuple([numberKeySchema]));
  const rows = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.ownerId, site.ownerId),
        arrayContains(auditEntries.siteIds, [site.id]),
        key && lt(auditEntries.sequence, key[0]),
      ),
    )
    .orderBy(desc(auditEntries.sequence))
    .limit(PAGE_SIZE + 1);
  return createPage(rows.map(toAuditEntry), ({ sequence }) => [sequence]);
}
