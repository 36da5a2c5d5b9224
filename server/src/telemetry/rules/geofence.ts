import { evaluateGeofence } from '@swathline/domain/monitoring/geofence';
import type { Transaction } from '../../context';
import { recordInterval } from '../../events/intervals';
import { findNewestFixTime, findPairAfter } from '../neighbours';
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
    // The rest of a backlog is already stored, and shows how long the breach lasted.
    const end = await findPairAfter(transaction.db, report, 'inside');
    await recordInterval(transaction, {
      ...createReportInterval(robot.id, 'geofence', report),
      observedFrom: robot.liveState?.lastFixAt ?? undefined,
      observedUntil: end?.at ?? (await findNewestFixTime(transaction.db, robot.id)),
    });
    robot.unclearedEvents.geofence = 'server';
  }
}
