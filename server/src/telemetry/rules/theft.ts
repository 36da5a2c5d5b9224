import { eq } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { theftModes } from '../../db/schema/events';
import type { IncomingReport, TrackedRobot } from '../types';

/** The robot confirms a requested theft mode by reporting the state `theft`. */
export async function applyTheftRule(
  { db }: Transaction,
  robot: TrackedRobot,
  report: IncomingReport,
): Promise<void> {
  if (robot.theftMode !== 'requested' || report.state !== 'theft') return;
  await db
    .update(theftModes)
    .set({ confirmedAt: report.receivedAt })
    .where(eq(theftModes.robotId, robot.id));
  robot.theftMode = 'confirmed';
}
