import type { Statistics } from '@swathline/domain/schemas/history';
import { and, count, desc, eq, gte, ne, sql } from 'drizzle-orm';
import type { QueryScope } from '../context';
import { entitlements } from '../db/schema/entitlements';
import { events, theftModes } from '../db/schema/events';
import { workSessions } from '../db/schema/history';
import { isEventVisible, type RobotRow } from '../robots/queries';
import { isReadableWorkSession } from './queries';

/** Covers the site's last `dayCount` days. Work across midnight is divided by its time on each day. */
export async function computeStatistics(
  { db, now }: QueryScope,
  robot: RobotRow,
  dayCount: number,
): Promise<Statistics> {
  const { timeZone } = robot;
  const { start, end, areaM2 } = workSessions;
  const firstDay = sql`((${now}::timestamptz at time zone ${timeZone})::date - ${dayCount - 1}::int)`;

  const { rows } = await db.execute<Pick<Statistics, 'hoursPerDay' | 'areaPerWeek'>>(sql`
    with days as materialized (
      select day,
        day::timestamp at time zone ${timeZone} as day_start,
        (day + 1)::timestamp at time zone ${timeZone} as day_end
      from (select ${firstDay} + generate_series(0, ${dayCount - 1}::int) as day) as series
    ), portions as (
      select day, ${areaM2} as area_m2,
        extract(epoch from least(${end}, day_end) - greatest(${start}, day_start)) as portion_s,
        extract(epoch from ${end} - ${start}) as duration_s
      from days join ${workSessions} on ${start} < day_end and ${end} >= day_start
      where ${isReadableWorkSession(robot)} and ${end} >= (select min(day_start) from days)
    ), daily as (
      select day,
        coalesce(sum(portion_s), 0) / 3600 as hours,
        coalesce(sum(area_m2 * coalesce(portion_s / nullif(duration_s, 0), 1)), 0) as area_m2
      from days left join portions using (day) group by day
    ), weekly as (
      select date_trunc('week', day::timestamp)::date as week_start, sum(area_m2) as area_m2
      from daily group by week_start
    )
    select
      (select json_agg(json_build_object('day', day, 'hours', hours) order by day)
        from daily) as "hoursPerDay",
      (select json_agg(json_build_object('weekStart', week_start, 'areaM2', area_m2) order by week_start)
        from weekly) as "areaPerWeek"`);

  const alarmsPerType = await db
    .select({ type: events.type, alarmCount: count() })
    .from(events)
    .leftJoin(entitlements, eq(entitlements.robotId, events.robotId))
    .leftJoin(theftModes, eq(theftModes.robotId, events.robotId))
    .where(
      and(
        eq(events.robotId, robot.id),
        ne(events.severity, 'info'),
        gte(events.at, sql`${firstDay}::timestamp at time zone ${timeZone}`),
        isEventVisible(now),
      ),
    )
    .groupBy(events.type)
    .orderBy(desc(count()), events.type);
  return { ...rows[0], alarmsPerType };
}
