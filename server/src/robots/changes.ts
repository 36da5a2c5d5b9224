import { eq } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import type { Transaction } from '../context';
import { robots } from '../db/schema/robots';
import type { Caller } from '../http/types';
import type { SiteRow } from '../sites/queries';
import type { RobotRow } from './queries';

export async function renameRobot(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  name: string,
): Promise<void> {
  await transaction.db.update(robots).set({ name }).where(eq(robots.id, robot.id));
  await appendRobotEntry(
    transaction,
    caller,
    { ...robot, name },
    { action: 'robotRenamed', previousName: robot.name },
  );
}

export async function moveRobot(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  site: SiteRow | null,
): Promise<void> {
  const siteId = site?.id ?? null;
  await transaction.db.update(robots).set({ siteId }).where(eq(robots.id, robot.id));
  await appendRobotEntry(
    transaction,
    caller,
    robot,
    { action: 'robotMoved', fromSiteCode: robot.siteCode, toSiteCode: site?.code ?? null },
    siteId,
  );
}
