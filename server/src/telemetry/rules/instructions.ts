import { pickVersionedParams } from '@swathline/domain/mapping/params';
import type { TelemetryResult } from '@swathline/domain/schemas/telemetry';
import type { TrackedDevice } from '../types';

const NORMAL_REPORT_INTERVAL_S = 60;
const FAST_REPORT_INTERVAL_S = 10;

export function createInstructions({
  claimVersion,
  linkedRobot: robot,
}: TrackedDevice): TelemetryResult {
  const theftMode = robot !== null && robot.theftMode !== 'off';
  const awaitsSecondFix =
    robot?.liveState?.isOutside && robot.unclearedEvents.geofence !== 'server';
  return {
    reportIntervalS:
      theftMode || awaitsSecondFix ? FAST_REPORT_INTERVAL_S : NORMAL_REPORT_INTERVAL_S,
    theftMode,
    pendingParams: robot?.params.syncState === 'pending' ? pickVersionedParams(robot.params) : null,
    mapVersion: robot?.mapVersion ?? 0,
    claimVersion,
  };
}
