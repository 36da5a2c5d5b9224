import { defineBulkInsert } from '../db/bulkInsert';
import type { Queryable } from '../db/database';
import { liveStates } from '../db/schema/telemetry';
import type { LiveState, TrackedDevice, TrackedRobot } from './types';

// Plain SQL, because building these statements and mapping their rows was a large part of ingest.
// `acquireRobotLocks` explains the lock order, and why the read is a separate statement.
const LOCK_ROBOTS = `select from robots where device_id = any($1) order by id for no key update`;
const SELECT_DEVICES = {
  name: 'select_tracked_devices',
  text: `
    select devices.id as "deviceId", token_hash as "tokenHash", claim_version as "claimVersion",
      robots.id, claimed_at as "claimedAt", removed_at as "removedAt", params,
      map_version as "mapVersion", applied_map_version as "appliedMapVersion",
      geofence_version as "geofenceVersion",
      case
        when theft_modes.robot_id is null then 'off'
        when confirmed_at is null then 'requested'
        else 'confirmed'
      end as "theftMode",
      (select coalesce(json_object_agg(type, case when seen_by_server then 'server' else 'phone' end), '{}')
        from events where events.robot_id = robots.id and cleared_at is null) as "unclearedEvents",
      status, last_seen as "lastSeen", last_fix_at as "lastFixAt", is_outside as "isOutside"
    from devices
      left join robots on robots.device_id = devices.id
      left join theft_modes on theft_modes.robot_id = robots.id
      left join live_states on live_states.robot_id = robots.id
    where devices.id = any($1)`,
};

const UPSERT_LIVE_STATES = defineBulkInsert(
  liveStates,
  `on conflict (robot_id) do update set status = excluded.status, last_seen = excluded.last_seen,
    last_fix_at = excluded.last_fix_at, is_outside = excluded.is_outside`,
);

/** `id` is null for a device that was never claimed, and `status` before a robot's first report. */
type DeviceRow = Omit<TrackedRobot, 'id' | 'liveState'> &
  Omit<LiveState, 'robotId' | 'status'> & {
    deviceId: string;
    tokenHash: string;
    claimVersion: number;
    id: string | null;
    status: LiveState['status'] | null;
  };

function toTrackedRobot(id: string, row: DeviceRow): TrackedRobot {
  const { status, lastSeen, lastFixAt, isOutside } = row;
  return {
    id,
    claimedAt: row.claimedAt,
    removedAt: row.removedAt,
    params: row.params,
    mapVersion: row.mapVersion,
    appliedMapVersion: row.appliedMapVersion,
    geofenceVersion: row.geofenceVersion,
    theftMode: row.theftMode,
    unclearedEvents: row.unclearedEvents,
    liveState: status && { robotId: id, status, lastSeen, lastFixAt, isOutside },
  };
}

/** Locks the robots of `deviceIds` and returns each device's state, in the same order. */
export async function lockDevices(db: Queryable, deviceIds: string[]): Promise<TrackedDevice[]> {
  await db.$client.query(LOCK_ROBOTS, [deviceIds]);
  const { rows } = await db.$client.query<DeviceRow>(SELECT_DEVICES, [deviceIds]);

  const devicesById: Record<string, TrackedDevice> = {};
  for (const row of rows) {
    const { deviceId, tokenHash, claimVersion, id } = row;
    const device = (devicesById[deviceId] ??= {
      tokenHash,
      claimVersion,
      claims: [],
      linkedRobot: null,
    });
    if (!id) continue;
    const robot = toTrackedRobot(id, row);
    device.claims.push(robot);
    if (!robot.removedAt) device.linkedRobot = robot;
  }
  return deviceIds.map((deviceId) => devicesById[deviceId]);
}

export async function storeLiveStates(db: Queryable, states: LiveState[]): Promise<void> {
  await db.$client.query(UPSERT_LIVE_STATES, [JSON.stringify(states)]);
}
