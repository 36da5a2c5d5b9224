import { evaluateGeofence } from '@swathline/domain/monitoring/geofence';
import type { Transaction } from '../../context';
import { recordInterval } from '../../events/intervals';
import { clearTrackedEvent, createReportInterval } from '../trackedEvents';
import type { IncomingReport, TrackedRobot } from '../types';

export async function applyGeofenceRule(
  transaction: Transaction,
  robot: TrackedRobot,
  report: IncomingReport,
): Promise<void> {
  if (report.fixType === 'none') return;
  const result = evaluateGeofence(robot.liveState?.isOutside ?? false, report.isOutside);
  if (result === 'inside') {
    await clearTrackedEvent(transaction, robot, 'geofence', report.at);
  } else if (result === 'breach' && robot.unclearedEvents.geofence !== 'server') {
    await recordInterval(transaction, createReportInterval(robot.id, 'geofence', report));
    robot.unclearedEvents.geofence = 'server';
  }
}
