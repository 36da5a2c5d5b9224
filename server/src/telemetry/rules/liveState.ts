import type { RobotStatus } from '@swathline/domain/schemas/robots';
import type { IncomingReport, LiveState, TrackedRobot } from '../types';

export function isLateReport(liveState: LiveState | null, report: IncomingReport): boolean {
  return liveState !== null && report.at.getTime() < Date.parse(liveState.status.updatedAt);
}

/** Without a fix, the previous position stays, with its own time. */
function createStatus(
  robotId: string,
  previous: RobotStatus | undefined,
  report: IncomingReport,
): RobotStatus {
  const { state, batteryPct, charging, fixType, activeProfileId, faults } = report;
  const updatedAt = report.at.toISOString();
  return {
    robotId,
    state,
    batteryPct,
    charging,
    fixType,
    activeProfileId,
    faults,
    updatedAt,
    lat: report.lat ?? previous?.lat ?? null,
    lon: report.lon ?? previous?.lon ?? null,
    positionAt: fixType === 'none' ? (previous?.positionAt ?? null) : updatedAt,
  };
}

export function advanceLiveState(
  { id, liveState }: TrackedRobot,
  report: IncomingReport,
): LiveState {
  const lastFixAt = liveState?.lastFixAt ?? null;
  const isNewestFix = report.fixType !== 'none' && (!lastFixAt || report.at >= lastFixAt);
  return {
    robotId: id,
    status:
      liveState && isLateReport(liveState, report)
        ? liveState.status
        : createStatus(id, liveState?.status, report),
    lastSeen: report.receivedAt,
    lastFixAt: isNewestFix ? report.at : lastFixAt,
    isOutside: isNewestFix ? report.isOutside : (liveState?.isOutside ?? false),
  };
}
