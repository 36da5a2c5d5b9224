import { faultSchema } from '@swathline/domain/schemas/telemetry';
import type { Transaction } from '../../context';
import { raiseEvent } from '../../events/commands';
import { clearTrackedEvent, createReportInterval } from '../trackedEvents';
import type { IncomingReport, TrackedRobot } from '../types';
import { advanceLiveState } from './liveState';

/** A fault's event lasts from the first report that lists it to the first that does not. */
export async function applyFaultRule(
  transaction: Transaction,
  robot: TrackedRobot,
  report: IncomingReport,
): Promise<void> {
  for (const fault of faultSchema.options) {
    const isReported = report.faults.includes(fault);
    const isUncleared = robot.unclearedEvents[fault] !== undefined;
    if (isReported && !isUncleared) {
      const { lat, lon } = advanceLiveState(robot, report).status;
      await raiseEvent(transaction, { ...createReportInterval(robot.id, fault, report), lat, lon });
      robot.unclearedEvents[fault] = 'server';
    } else if (!isReported && isUncleared) {
      await clearTrackedEvent(transaction, robot, fault, report.at);
    }
  }
}
