import { addMs } from '@swathline/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { QueryScope } from '../context';
import { auditEntries } from '../db/schema/audit';
import { sites } from '../db/schema/sites';
import type { RobotRow } from '../robots/queries';
import { CLOCK_TOLERANCE_MS } from '../telemetry/rules/clock';

/** The robot's site and that site's code as they were at `time`, for a record that arrives late. */
export async function findSiteAt(
  { db, now }: QueryScope,
  robot: RobotRow,
  time: Date,
): Promise<Pick<RobotRow, 'siteId' | 'siteCode'>> {
  const currentSite = { siteId: robot.siteId, siteCode: robot.siteCode };
  if (addMs(time, CLOCK_TOLERANCE_MS) >= now) return currentSite;

  const leftSite = sql`${auditEntries.change} ->> 'fromSiteCode' is not null`;
  const [laterMove] = await db
    .select({ siteIds: auditEntries.siteIds })
    .from(auditEntries)
    .where(and(eq(auditEntries.robotId, robot.id), gt(auditEntries.at, time), leftSite))
    .orderBy(auditEntries.sequence)
    .limit(1);
  const siteId = laterMove?.siteIds[0] ?? robot.siteId;
  if (!siteId) return currentSite;

  const [{ code, formerCodes }] = await db.select().from(sites).where(eq(sites.id, siteId));
  return {
    siteId,
    siteCode: formerCodes.find(({ replacedAt }) => new Date(replacedAt) > time)?.code ?? code,
  };
}
