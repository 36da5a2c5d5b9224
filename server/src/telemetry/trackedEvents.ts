import type { EventType } from '@swathline/domain/schemas/events';
import type { Transaction } from '../context';
import { clearEvent, type EventInterval } from '../events/commands';
import type { IncomingReport, TrackedRobot } from './types';

export function createReportInterval(
  robotId: string,
  type: EventType,
  report: IncomingReport,
): EventInterval {
  const { at, lat, lon, geofenceVersion } = report;
  return { robotId, type, at, clearedAt: null, lat, lon, geofenceVersion, observer: 'server' };
}

/** Clears the robot's event of `type`, and sends no query when it has none. */
export async function clearTrackedEvent(
  transaction: Transaction,
  robot: TrackedRobot,
  type: EventType,
  clearedAt: Date,
): Promise<void> {
  if (robot.unclearedEvents[type] && (await clearEvent(transaction, robot.id, type, clearedAt))) {
    robot.unclearedEvents[type] = undefined;
  }
}
