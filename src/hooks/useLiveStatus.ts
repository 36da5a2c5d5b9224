import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { Robot, RobotStatus } from '@swathline/domain/schemas/robots';
import { formatDuration, formatRecentTime } from '@/lib/format/time';
import { isCloudOnline, isStale, type RobotConnection } from '@/lib/robotConnection';
import { useConnectedValue } from './useBluetooth';
import { useClockValue } from './useClockValue';

interface LiveStatus {
  status: RobotStatus | null;
  position: LatLon | null;
  connection: RobotConnection;
  isStatusStale: boolean;
  isPositionStale: boolean;
}

/** The robot's status over Bluetooth while it is connected, and otherwise from the cloud. */
export function useLiveStatus(robot: Robot): LiveStatus {
  const bluetoothStatus = useConnectedValue(robot.id, 'status');
  const reportedStatus = bluetoothStatus ?? robot.status;
  // Theft mode shows at once, also for a robot that is offline and cannot confirm it.
  const status: RobotStatus | null =
    reportedStatus && robot.theftMode ? { ...reportedStatus, state: 'theft' } : reportedStatus;
  const cloudConnection = useClockValue((nowMs) =>
    isCloudOnline(robot, nowMs) ? 'cloud' : 'offline',
  );
  const isStatusStale = useClockValue(
    (nowMs) => status !== null && isStale(status.updatedAt, nowMs),
  );
  const isPositionStale = useClockValue(
    (nowMs) => !status?.positionAt || isStale(status.positionAt, nowMs),
  );
  return {
    status,
    position: getStoredPosition(status),
    connection: bluetoothStatus ? 'ble' : cloudConnection,
    isStatusStale,
    isPositionStale,
  };
}

/** "12 s ago" while `timestamp` is fresh, then its time: "08:52". */
export function useFreshnessText(
  timestamp: string | null | undefined,
  timeZone: string,
): string | null {
  return useClockValue((nowMs) => {
    if (!timestamp) return null;
    return isStale(timestamp, nowMs)
      ? formatRecentTime(timestamp, nowMs, timeZone)
      : `${formatDuration(nowMs - Date.parse(timestamp))} ago`;
  });
}
