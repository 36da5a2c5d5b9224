import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { events, theftModes } from '../db/schema/events';
import { devices, robots } from '../db/schema/robots';
import { liveStates } from '../db/schema/telemetry';
import { createBulkInsert, isAnyOf } from '../db/sql';
import { acquireRobotLocks } from '../robots/queries';
import type { LiveState, TrackedDevice, TrackedRobot } from './types';

/** Locks the linked robots of `deviceIds` and returns each device's state, in the same order. */
export async function lockDevices(db: Queryable, deviceIds: string[]): Promise<TrackedDevice[]> {
  await acquireRobotLocks(db, and(isAnyOf(robots.deviceId, deviceIds), isNull(robots.removedAt)));
  const { id, claimedAt, removedAt, params, mapVersion, appliedMapVersion, geofenceVersion } =
    robots;
  const rows = await db
    .select({
      deviceId: devices.id,
      claimVersion: devices.claimVersion,
      robot: { id, claimedAt, removedAt, params, mapVersion, appliedMapVersion, geofenceVersion },
      theftMode: sql<TrackedRobot['theftMode']>`case
        when ${theftModes.robotId} is null then 'off'
        when ${theftModes.confirmedAt} is null then 'requested'
        else 'confirmed' end`,
      unclearedEvents: sql<TrackedRobot['unclearedEvents']>`(
        select coalesce(json_object_agg(${events.type}, case when ${events.seenByServer} then 'server' else 'phone' end), '{}')
        from ${events} where ${events.robotId} = ${robots.id} and ${events.clearedAt} is null)`,
      liveState: liveStates,
    })
    .from(devices)
    .leftJoin(robots, eq(robots.deviceId, devices.id))
    .leftJoin(theftModes, eq(theftModes.robotId, robots.id))
    .leftJoin(liveStates, eq(liveStates.robotId, robots.id))
    .where(isAnyOf(devices.id, deviceIds));

  const devicesById: Record<string, TrackedDevice> = {};
  for (const { deviceId, claimVersion, robot, theftMode, unclearedEvents, liveState } of rows) {
    const device = (devicesById[deviceId] ??= { claimVersion, claims: [], linkedRobot: null });
    if (!robot) continue;
    const trackedRobot = { ...robot, theftMode, unclearedEvents, liveState };
    device.claims.push(trackedRobot);
    if (!robot.removedAt) device.linkedRobot = trackedRobot;
  }
  return deviceIds.map((deviceId) => devicesById[deviceId]);
}

export async function storeLiveStates(db: Queryable, states: LiveState[]): Promise<void> {
  await db.execute(sql`${createBulkInsert(liveStates, states)}
    on conflict (robot_id) do update set status = excluded.status, last_seen = excluded.last_seen,
      last_fix_at = excluded.last_fix_at, is_outside = excluded.is_outside`);
}
