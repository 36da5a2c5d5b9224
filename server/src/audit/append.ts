import type { AuditChange } from '@swathline/domain/schemas/audit';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../context';
import { auditChains, auditEntries } from '../db/schema/audit';
import type { RobotIdentity } from '../robots/queries';
import { publishChange } from '../stream/changes';
import { computeDigest } from './digest';

export const INITIAL_HASH = '0'.repeat(64);

/** A user, or with a null `id` the robot or the server. */
export interface Actor {
  id: string | null;
  displayName: string;
}

type Subject = Pick<
  typeof auditEntries.$inferSelect,
  'ownerId' | 'siteIds' | 'robotId' | 'robotName'
>;

export function createRobotActor({ serial }: RobotIdentity): Actor {
  return { id: null, displayName: `Robot ${serial}` };
}

async function appendEntry(
  { db, now }: Transaction,
  actor: Actor,
  subject: Subject,
  change: AuditChange,
): Promise<void> {
  const [chain] = await db
    .insert(auditChains)
    .values({ ownerId: subject.ownerId, entryCount: 1, newestHash: INITIAL_HASH })
    .onConflictDoUpdate({
      target: auditChains.ownerId,
      set: { entryCount: sql`${auditChains.entryCount} + 1` },
    })
    .returning();
  const entry = {
    ...subject,
    sequence: chain.entryCount,
    at: now,
    actorId: actor.id,
    actorName: actor.displayName,
    change,
    previousHash: chain.newestHash,
  };
  const hash = computeDigest('auditEntry', entry);
  await db.insert(auditEntries).values({ ...entry, hash });
  await db
    .update(auditChains)
    .set({ newestHash: hash })
    .where(eq(auditChains.ownerId, subject.ownerId));
}

export function appendSiteEntry(
  transaction: Transaction,
  actor: Actor,
  site: { id: string; ownerId: string },
  change: AuditChange,
): Promise<void> {
  return appendEntry(
    transaction,
    actor,
    { ownerId: site.ownerId, siteIds: [site.id], robotId: null, robotName: null },
    change,
  );
}

/**
 * Logs a change to a robot under its site and `otherSiteId`, and publishes the change to the
 * streams of the robot's users.
 */
export async function appendRobotEntry(
  transaction: Transaction,
  actor: Actor,
  robot: RobotIdentity,
  change: AuditChange,
  otherSiteId: string | null = null,
): Promise<void> {
  const siteIds = [...new Set([robot.siteId, otherSiteId])].filter((siteId) => siteId !== null);
  await appendEntry(
    transaction,
    actor,
    { ownerId: robot.ownerId, siteIds, robotId: robot.id, robotName: robot.name },
    change,
  );
  await publishChange(transaction.db, 'recordsChanged', [robot.id]);
}
