import type { AuditChange } from '@swathline/domain/schemas/audit';
import { and, eq, gt, sql } from 'drizzle-orm';
import { type Database, type Queryable, runOnConnection } from '../db/database';
import { auditChains, auditEntries } from '../db/schema/audit';
import { events } from '../db/schema/events';
import { workSessions } from '../db/schema/history';
import { corridors, geofences, mappingSessions } from '../db/schema/mapping';
import { INITIAL_HASH } from './append';
import { computeDigest } from './digest';
import { hasAction } from './queries';

const ENTRIES_PER_QUERY = 1000;

type EntryRow = typeof auditEntries.$inferSelect;
type DigestChange = Extract<AuditChange, { digest: string }>;

/** `digest` is undefined when the record does not exist. */
async function recomputeDigest(
  db: Queryable,
  robotId: string | null,
  { action, recordId }: DigestChange,
): Promise<{ recordName: string; digest?: string }> {
  switch (action) {
    case 'mappingSessionSaved': {
      const [row] = await db.select().from(mappingSessions).where(eq(mappingSessions.id, recordId));
      return { recordName: 'mapping session', digest: row && computeDigest('mappingSession', row) };
    }
    case 'corridorAdded': {
      const [row] = await db.select().from(corridors).where(eq(corridors.id, recordId));
      return { recordName: 'corridor', digest: row && computeDigest('corridor', row) };
    }
    case 'geofenceChanged': {
      const [row] = await db.select().from(geofences).where(eq(geofences.id, recordId));
      return { recordName: 'geofence', digest: row && computeDigest('geofence', row) };
    }
    case 'eventAcknowledged': {
      const [row] = await db.select().from(events).where(eq(events.id, recordId));
      return { recordName: 'event', digest: row && computeDigest('acknowledgement', row) };
    }
    case 'workSessionStored': {
      const [row] = await db
        .select()
        .from(workSessions)
        .where(sql`(${workSessions.robotId}, ${workSessions.id}) = (${robotId}, ${recordId})`);
      return { recordName: 'work session', digest: row && computeDigest('workSession', row) };
    }
  }
}

async function* iterateEntries(db: Queryable, ownerId: string): AsyncGenerator<EntryRow> {
  let entries: EntryRow[] = [];
  do {
    const previousEntry = entries.at(-1);
    entries = await db
      .select()
      .from(auditEntries)
      .where(
        and(
          eq(auditEntries.ownerId, ownerId),
          previousEntry && gt(auditEntries.sequence, previousEntry.sequence),
        ),
      )
      .orderBy(auditEntries.sequence)
      .limit(ENTRIES_PER_QUERY);
    yield* entries;
  } while (entries.length === ENTRIES_PER_QUERY);
}

async function verifyChain(
  db: Queryable,
  { ownerId, entryCount, newestHash }: typeof auditChains.$inferSelect,
): Promise<string | null> {
  const describeEntry = (sequence: number): string => `audit entry ${sequence} of owner ${ownerId}`;
  const purges = await db
    .select({ robotId: auditEntries.robotId })
    .from(auditEntries)
    .where(and(eq(auditEntries.ownerId, ownerId), hasAction(['historyPurged'])));
  const purgedRobotIds = new Set(purges.map(({ robotId }) => robotId));

  let previous = { sequence: 0, hash: INITIAL_HASH };
  for await (const entry of iterateEntries(db, ownerId)) {
    const { sequence, change, robotId } = entry;
    if (sequence !== previous.sequence + 1)
      return `${describeEntry(previous.sequence + 1)} is missing`;
    if (entry.previousHash !== previous.hash || entry.hash !== computeDigest('auditEntry', entry)) {
      return `${describeEntry(sequence)} differs from its hash`;
    }
    if ('digest' in change && !purgedRobotIds.has(robotId)) {
      const { recordName, digest } = await recomputeDigest(db, robotId, change);
      const difference = digest ? 'differs from its digest in' : 'is missing, but is named by';
      if (digest !== change.digest)
        return `${recordName} ${change.recordId} ${difference} ${describeEntry(sequence)}`;
    }
    previous = entry;
  }
  if (previous.sequence < entryCount) return `${describeEntry(previous.sequence + 1)} is missing`;
  return previous.hash === newestHash
    ? null
    : `${describeEntry(previous.sequence)} differs from the chain's newest hash`;
}

/** Describes the first record that differs from the audit log, or returns null. */
export function verifyAuditLog(database: Database): Promise<string | null> {
  // One snapshot, so that entries appended by a running server are not seen as differences.
  return runOnConnection(database, (db) =>
    db.transaction(
      async () => {
        for (const chain of await db.select().from(auditChains).orderBy(auditChains.ownerId)) {
          const difference = await verifyChain(db, chain);
          if (difference) return difference;
        }
        return null;
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    ),
  );
}
