import { pickVersionedParams } from '@swathline/domain/mapping/params';
import type { TelemetryResult } from '@swathline/domain/schemas/telemetry';
import type { IngestItem } from '../types';

const NORMAL_REPORT_INTERVAL_S = 60;
const FAST_REPORT_INTERVAL_S = 10;

export function createInstructions({ device, upload }: IngestItem): TelemetryResult {
  const { claimVersion, linkedRobot: robot } = device;
  const reportedVersion = upload.body.params?.version ?? Infinity;
  const lacksParams =
    robot && (robot.params.syncState === 'pending' || reportedVersion < robot.params.version);
  const theftMode = robot !== null && robot.theftMode !== 'off';
  const awaitsSecondFix =
    robot?.liveState?.isOutside && robot.unclearedEvents.geofence !== 'server';
  return {
    reportIntervalS:
      theftMode || awaitsSecondFix ? FAST_REPORT_INTERVAL_S : NORMAL_REPORT_INTERVAL_S,
    theftMode,
    pendingParams: lacksParams ? pickVersionedParams(robot.params) : null,
    mapVersion: robot?.mapVersion ?? 0,
    claimVersion,
  };
}
