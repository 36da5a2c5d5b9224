import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import { isOutsideGeofence } from '@swathline/domain/monitoring/geofence';
import type { Queryable } from '../../db/database';
import type { GeofenceLoader } from '../../geofence/cache';
import { findVersionAt, listVersionStarts, type VersionStart } from '../../geofence/versions';
import type { IncomingReport, IngestItem } from '../types';
import { CLOCK_TOLERANCE_MS } from './clock';
import { isLateReport } from './liveState';

/**
 * Sets `geofenceVersion` and `isOutside` of each report. A delayed report is judged by the version
 * in force at its own time, or by the first version when it is older than that.
 */
export async function classifyFixes(
  db: Queryable,
  loadGeofences: GeofenceLoader,
  items: IngestItem[],
): Promise<void> {
  const lookups: { robotId: string; version: number; report: IncomingReport }[] = [];
  for (const { device, reports } of items) {
    const robot = device.linkedRobot;
    if (!robot || robot.geofenceVersion === 0) continue;
    let versionStarts: VersionStart[] | undefined;
    for (const report of reports) {
      if (report.robotId !== robot.id) continue;
      let version = robot.geofenceVersion;
      const ageMs = report.receivedAt.getTime() - report.at.getTime();
      if (version > 1 && (ageMs > CLOCK_TOLERANCE_MS || isLateReport(robot.liveState, report))) {
        versionStarts ??= await listVersionStarts(db, robot.id);
        version = Math.max(1, findVersionAt(versionStarts, report.at));
      }
      lookups.push({ robotId: robot.id, version, report });
    }
  }

  const geofences = await loadGeofences(db, lookups);
  lookups.forEach(({ version, report }, index) => {
    const geofence = geofences[index];
    const position = getStoredPosition(report);
    report.geofenceVersion = version;
    report.isOutside =
      geofence !== undefined && position !== null && isOutsideGeofence(geofence, position);
  });
}
