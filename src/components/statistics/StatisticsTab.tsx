import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import {
  type Statistics,
  type StatisticsDays,
  statisticsDaysSchema,
} from '@swathline/domain/schemas/history';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { usePreferences } from '@/hooks/useServices';
import { formatDay } from '@/lib/format/time';
import { AREA_UNITS, formatNumber } from '@/lib/format/units';
import { useRouteRobot } from '../robot/RobotRoute';
import { SubscriptionBanner } from '../status/banners';
import { QueryBoundary } from '../ui/QueryBoundary';
import { ScreenBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { ChartCard } from './ChartCard';

const RANGE_OPTIONS = statisticsDaysSchema.options.map((value) => ({
  value,
  label: `${value} days`,
}));
const DAYS_PER_WEEK = 7;

function sumValues(bars: { value: number }[]): number {
  return bars.reduce((total, { value }) => total + value, 0);
}

function Charts({ hoursPerDay, areaPerWeek, alarmsPerType }: Statistics): ReactNode {
  const areaUnit = AREA_UNITS[usePreferences().unitSystem].large;
  const dayPattern = hoursPerDay.length > DAYS_PER_WEEK ? 'd MMM' : 'EEE';
  const hourBars = hoursPerDay.map(({ day, hours }) => ({
    label: formatDay(day, dayPattern),
    value: hours,
  }));
  const areaBars = areaPerWeek.map(({ weekStart, areaM2 }) => ({
    label: formatDay(weekStart, 'd MMM'),
    value: areaM2 / areaUnit.size,
  }));
  const alarmBars = alarmsPerType.map(({ type, alarmCount }) => ({
    label: EVENT_TYPES[type].label,
    value: alarmCount,
  }));
  return (
    <>
      <ChartCard
        title="Mowing hours per day"
        total={{ value: formatNumber(sumValues(hourBars), 1), unit: 'h in total' }}
        bars={hourBars}
        tone="accent"
        emptyMessage="No mowing in this period."
      />
      <ChartCard
        title="Area per week"
        total={{ value: formatNumber(sumValues(areaBars), 2), unit: `${areaUnit.symbol} in total` }}
        bars={areaBars}
        tone="success"
        emptyMessage="No area mown in this period."
      />
      <ChartCard
        isCount
        title="Alarms per type"
        total={{ value: formatNumber(sumValues(alarmBars)), unit: 'in total' }}
        bars={alarmBars}
        tone="danger"
        emptyMessage="No alarms in this period."
      />
    </>
  );
}

export function StatisticsTab(): ReactNode {
  const robot = useRouteRobot();
  const [days, setDays] = useState<StatisticsDays>('7');
  const query = useApiQuery(historyEndpoints.getStatistics, {
    params: { id: robot.id },
    querystring: { days },
  });
  return (
    <ScreenBody>
      <SubscriptionBanner robot={robot} />
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={days} onChange={setDays} />
      <QueryBoundary query={query}>{(statistics) => <Charts {...statistics} />}</QueryBoundary>
      <Text
        variant="caption"
        tone="neutral"
        align="center"
      >{`Days follow ${robot.timeZone}. Weeks start on Monday.`}</Text>
    </ScreenBody>
  );
}
