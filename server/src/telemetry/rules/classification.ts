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
  const versionStartsByRobotId: Record<string, VersionStart[]> = {};
  for (const { device, reports } of items) {
    for (const report of reports) {
      const robot = device.claims.find(({ id }) => id === report.robotId);
      if (!robot?.geofenceVersion) continue;
      let version = robot.geofenceVersion;
      const ageMs = report.receivedAt.getTime() - report.at.getTime();
      if (version > 1 && (ageMs > CLOCK_TOLERANCE_MS || isLateReport(robot.liveState, report))) {
        const versionStarts = (versionStartsByRobotId[robot.id] ??= await listVersionStarts(
          db,
          robot.id,
        ));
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
