import type { TelemetryResult } from '@swathline/domain/schemas/telemetry';
import type { Transaction } from '../context';
import type { GeofenceLoader } from '../geofence/cache';
import { createDeviceTokenError, type HttpError } from '../http/errors';
import { publishChange } from '../stream/changes';
import { lockDevices, storeLiveStates } from './devices';
import { createIncomingReports } from './reports';
import { classifyFixes } from './rules/classification';
import { insertNewReports } from './rules/duplicates';
import { applyFaultRule } from './rules/faults';
import { applyGeofenceRule } from './rules/geofence';
import { createInstructions } from './rules/instructions';
import { evaluateLateReports } from './rules/lateReports';
import { advanceLiveState, isLateReport } from './rules/liveState';
import { applySyncRule } from './rules/sync';
import { applyTheftRule } from './rules/theft';
import { clearTrackedEvent } from './trackedEvents';
import type { IncomingReport, IngestItem, LiveState, TelemetryUpload } from './types';

/** Applies the rules to `newReports`, and returns the live states that changed. */
async function evaluateReports(
  transaction: Transaction,
  items: IngestItem[],
  newReports: Set<IncomingReport>,
): Promise<LiveState[]> {
  const changedStates = new Map<string, LiveState>();
  const lateReportsByRobotId: Record<string, IncomingReport[]> = {};
  for (const item of items) {
    const robot = item.device.linkedRobot;
    if (robot) await applySyncRule(transaction, robot, item);
    for (const report of item.reports) {
      if (!newReports.has(report) || !report.robotId) continue;
      const isCurrentClaim = report.robotId === robot?.id;
      const isLate = !isCurrentClaim || isLateReport(robot.liveState, report);
      if (isLate) (lateReportsByRobotId[report.robotId] ??= []).push(report);
      if (!isCurrentClaim) continue;

      await clearTrackedEvent(transaction, robot, 'offline', report.receivedAt);
      if (!isLate) {
        await applyGeofenceRule(transaction, robot, report);
        await applyFaultRule(transaction, robot, report);
        await applyTheftRule(transaction, robot, report);
      }
      robot.liveState = advanceLiveState(robot, report);
      changedStates.set(robot.id, robot.liveState);
    }
  }

  // Last, because a late report's stored neighbours include the other reports of this batch.
  for (const [robotId, reports] of Object.entries(lateReportsByRobotId)) {
    await evaluateLateReports(transaction, robotId, reports);
  }
  return [...changedStates.values()];
}

/** Stores and evaluates a batch of uploads. Returns the instructions or the refusal for each. */
export async function ingestUploads(
  transaction: Transaction,
  loadGeofences: GeofenceLoader,
  uploads: readonly TelemetryUpload[],
): Promise<(TelemetryResult | HttpError)[]> {
  const { db } = transaction;
  const devices = await lockDevices(
    db,
    uploads.map(({ deviceId }) => deviceId),
  );
  const items = uploads.map((upload, index): IngestItem | null => {
    const device = devices[index];
    return upload.tokenHash === device.tokenHash
      ? { upload, device, reports: createIncomingReports(upload, device) }
      : null;
  });
  const authorizedItems = items.filter((item) => item !== null);

  await classifyFixes(db, loadGeofences, authorizedItems);
  const newReports = await insertNewReports(
    db,
    authorizedItems.flatMap(({ reports }) => reports),
  );
  const changedStates = await evaluateReports(transaction, authorizedItems, newReports);
  await storeLiveStates(db, changedStates);
  await publishChange(
    db,
    'status',
    changedStates.map(({ robotId }) => robotId),
  );
  return items.map((item) => (item ? createInstructions(item.device) : createDeviceTokenError()));
}
