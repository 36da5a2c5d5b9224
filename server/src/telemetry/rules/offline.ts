import { OFFLINE_TIMEOUT_MS } from '@swathline/domain/monitoring/eventTypes';
import { addMs, MINUTE_MS } from '@swathline/domain/time';
import { and, eq, isNull, lte, notExists, type SQL, sql } from 'drizzle-orm';
import {
  createQueryScope,
  type QueryScope,
  runTransaction,
  type ServerContext,
  type Transaction,
} from '../../context';
import { events } from '../../db/schema/events';
import { robots } from '../../db/schema/robots';
import { ingestHealth, liveStates } from '../../db/schema/telemetry';
import { raiseEvent } from '../../events/commands';
import { lockRobots } from '../../robots/queries';

/** A longer interval between the heartbeats of all processes is an outage of ingest. */
const MAX_HEARTBEAT_INTERVAL_MS = MINUTE_MS;

/** Returns the time since which ingest has been available. */
async function recordHeartbeat({ db, now }: QueryScope): Promise<Date> {
  const followsOutage = sql`${ingestHealth.heartbeatAt} < ${addMs(now, -MAX_HEARTBEAT_INTERVAL_MS)}`;
  const [{ recoveredAt }] = await db
    .insert(ingestHealth)
    .values({ id: 1, heartbeatAt: now, recoveredAt: now })
    .onConflictDoUpdate({
      target: ingestHealth.id,
      set: {
        heartbeatAt: sql`greatest(${ingestHealth.heartbeatAt}, ${now})`,
        recoveredAt: sql`case when ${followsOutage} then ${now} else ${ingestHealth.recoveredAt} end`,
      },
    })
    .returning();
  return recoveredAt;
}

function needsOfflineEvent({ db, now }: QueryScope): SQL | undefined {
  const offlineEvent = db
    .select()
    .from(events)
    .where(
      and(
        eq(events.robotId, liveStates.robotId),
        eq(events.type, 'offline'),
        isNull(events.clearedAt),
      ),
    );
  return and(lte(liveStates.lastSeen, addMs(now, -OFFLINE_TIMEOUT_MS)), notExists(offlineEvent));
}

async function raiseOfflineEvent(transaction: Transaction, robotId: string): Promise<void> {
  const { db, now } = transaction;
  const [robot] = await lockRobots(transaction, eq(robots.id, robotId));
  // A report, or another process, may have come before the lock.
  const [liveState] = await db
    .select()
    .from(liveStates)
    .where(and(eq(liveStates.robotId, robotId), needsOfflineEvent(transaction)));
  if (!liveState) return;

  // Theft mode is among the uncleared critical events.
  const criticalCount = await db.$count(
    events,
    and(eq(events.robotId, robotId), eq(events.severity, 'critical'), isNull(events.clearedAt)),
  );
  await raiseEvent(transaction, {
    robotId,
    type: 'offline',
    severity: liveState.isOutside || criticalCount > 0 ? 'critical' : 'warning',
    at: now,
    clearedAt: null,
    lat: liveState.status.lat,
    lon: liveState.status.lon,
    geofenceVersion: robot.geofenceVersion,
    observer: 'server',
  });
}

/** The timeout runs from the later of a robot's `lastSeen` and the recovery of ingest. */
export async function detectOfflineRobots(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const scope = createQueryScope(context);
  if (addMs(await recordHeartbeat(scope), OFFLINE_TIMEOUT_MS) > scope.now) return;
  for (const { robotId } of await scope.db
    .select({ robotId: liveStates.robotId })
    .from(liveStates)
    .where(needsOfflineEvent(scope))) {
    if (signal?.aborted) return;
    await runTransaction(context, (transaction) => raiseOfflineEvent(transaction, robotId));
    await recordHeartbeat(createQueryScope(context));
  }
}
