import type { Severity } from '@swathline/domain/schemas/events';
import type { RobotStatus } from '@swathline/domain/schemas/robots';
import { eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { QueryScope, Transaction } from '../context';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/accounts';
import { entitlements } from '../db/schema/entitlements';
import { events, theftModes } from '../db/schema/events';
import { devices, robots, robotShares } from '../db/schema/robots';
import { sites } from '../db/schema/sites';
import { liveStates } from '../db/schema/telemetry';
import { isAnyOf } from '../db/sql';

export type RobotRow = typeof robots.$inferSelect & {
  serial: string;
  firmware: string | null;
  siteCode: string | null;
  timeZone: string;
  supervisors: { id: string; email: string }[];
  entitlementExpiresAt: Date | null;
  cloudEnabled: boolean;
  /** True with an active entitlement or an active theft mode, which outlasts the entitlement. */
  isMonitored: boolean;
  theftMode: typeof theftModes.$inferSelect | null;
  status: RobotStatus | null;
  lastSeen: Date | null;
  /** One for each active alarm. */
  alarmSeverities: Severity[];
};

export type RobotIdentity = Pick<RobotRow, 'id' | 'name' | 'serial' | 'ownerId' | 'siteId'>;

/** Needs `robots` and `sites` in the query. */
export const siteTimeZone = sql<string>`coalesce(${sites.timeZone}, ${robots.claimTimeZone})`;

export function isVisibleTo(userId: string): SQL {
  return sql`(${robots.ownerId} = ${userId} or ${robots.id} = any(array(
    select ${robotShares.robotId} from ${robotShares} where ${robotShares.userId} = ${userId})))`;
}

/** The user ids of the owner and the supervisors. */
export function listMemberIds({ ownerId, supervisors }: RobotRow): string[] {
  return [ownerId, ...supervisors.map(({ id }) => id)];
}

export function hasLinkedRobot(userId: string, robotId: string | SQLWrapper): SQL {
  return sql`exists(select from ${robots}
    where ${robots.id} = ${robotId} and ${robots.removedAt} is null and ${isVisibleTo(userId)})`;
}

function isEntitled(now: Date): SQL<boolean> {
  return sql`coalesce(${entitlements.expiresAt} > ${now}, false)`;
}

function isMonitored(now: Date): SQL<boolean> {
  return sql`(${isEntitled(now)} or ${theftModes.robotId} is not null)`;
}

/**
 * Events from telemetry end at the entitlement's expiry; those that a phone saw do not. Needs
 * `entitlements` and `theftModes` in the query.
 */
export function isEventVisible(now: Date): SQL {
  return sql`(${isMonitored(now)} or ${events.seenByPhone} or ${events.at} <= ${entitlements.expiresAt})`;
}

export function selectRobots(
  { db, now }: QueryScope,
  condition: SQL | undefined,
): Promise<RobotRow[]> {
  return db
    .select({
      ...getTableColumns(robots),
      serial: devices.serial,
      firmware: devices.firmware,
      siteCode: sites.code,
      timeZone: siteTimeZone,
      supervisors: sql<RobotRow['supervisors']>`(
        select coalesce(json_agg(json_build_object('id', ${users.id}, 'email', ${users.email}) order by ${users.email}), '[]')
        from ${robotShares} join ${users} on ${users.id} = ${robotShares.userId}
        where ${robotShares.robotId} = ${robots.id})`,
      entitlementExpiresAt: entitlements.expiresAt,
      cloudEnabled: isEntitled(now),
      isMonitored: isMonitored(now),
      theftMode: theftModes,
      status: liveStates.status,
      lastSeen: liveStates.lastSeen,
      alarmSeverities: sql<Severity[]>`array(
        select ${events.severity} from ${events}
        where ${events.robotId} = ${robots.id} and ${events.active} and ${isEventVisible(now)})`,
    })
    .from(robots)
    .innerJoin(devices, eq(devices.id, robots.deviceId))
    .leftJoin(sites, eq(sites.id, robots.siteId))
    .leftJoin(entitlements, eq(entitlements.robotId, robots.id))
    .leftJoin(theftModes, eq(theftModes.robotId, robots.id))
    .leftJoin(liveStates, eq(liveStates.robotId, robots.id))
    .where(condition)
    .orderBy(robots.name, robots.id);
}

/**
 * Locks the matching robots until commit and returns their ids. The lock order is robots by id,
 * then a site, then the audit chain. Read in a separate statement afterwards: a statement that
 * waited for a lock still sees the joined tables as they were before the wait.
 */
export async function acquireRobotLocks(
  db: Queryable,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await db
    .select({ id: robots.id })
    .from(robots)
    .where(condition)
    .orderBy(robots.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

export async function lockRobots(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<RobotRow[]> {
  return selectRobots(
    transaction,
    isAnyOf(robots.id, await acquireRobotLocks(transaction.db, condition)),
  );
}
