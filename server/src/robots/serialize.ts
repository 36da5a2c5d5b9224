import type { Robot } from '@swathline/domain/schemas/robots';
import type { RobotRow } from './queries';

/** The robot as `viewerId` may see it. */
export function toRobot(row: RobotRow, viewerId: string): Robot {
  const isOwner = row.ownerId === viewerId;
  const isLive = row.isMonitored && !row.removedAt;
  return {
    id: row.id,
    serial: row.serial,
    name: row.name,
    ownerId: row.ownerId,
    role: isOwner ? 'owner' : 'supervisor',
    sharedWith: isOwner ? row.supervisors.map(({ email }) => email) : [],
    siteId: row.siteId,
    siteCode: row.siteCode,
    timeZone: row.timeZone,
    firmware: row.firmware,
    cloudEnabled: row.cloudEnabled,
    entitlementExpiresAt: row.entitlementExpiresAt?.toISOString() ?? null,
    lastSeen: isLive && row.lastSeen ? row.lastSeen.toISOString() : null,
    removedAt: row.removedAt?.toISOString() ?? null,
    status: isLive ? row.status : null,
    alarmCount: row.alarmSeverities.length,
    hasCriticalAlarm: row.alarmSeverities.includes('critical'),
    theftMode: row.theftMode && {
      startedAt: row.theftMode.startedAt.toISOString(),
      startedBy: row.theftMode.startedBy,
      startedByName: row.theftMode.startedByName,
      confirmedAt: row.theftMode.confirmedAt?.toISOString() ?? null,
    },
    params: row.params,
    mapVersion: row.mapVersion,
    appliedMapVersion: row.appliedMapVersion,
    geofenceVersion: row.geofenceVersion,
    outlines: row.outlines,
  };
}
