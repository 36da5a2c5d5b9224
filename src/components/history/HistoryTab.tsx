import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { addDays } from '@swathline/domain/time';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '@/hooks/useApi';
import { useClockValue } from '@/hooks/useClockValue';
import { type DayRange, getLocalDay } from '@/lib/format/time';
import { useRouteRobot } from '../robot/RobotRoute';
import { SubscriptionBanner } from '../status/banners';
import { EmptyState } from '../ui/EmptyState';
import { RouteIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { QueryList } from '../ui/QueryList';
import { AggregatedTraceCard } from './AggregatedTraceCard';
import { ExportButton } from './ExportButton';
import { RangeButton } from './RangeButton';
import { WorkSessionCard } from './WorkSessionCard';

const DEFAULT_DAY_COUNT = 7;

export function HistoryTab(): ReactNode {
  const robot = useRouteRobot();
  const today = useClockValue((nowMs) => getLocalDay(nowMs, robot.timeZone));
  const lastDay = robot.removedAt ? getLocalDay(robot.removedAt, robot.timeZone) : today;
  const [range, setRange] = useState<DayRange>({
    from: addDays(lastDay, 1 - DEFAULT_DAY_COUNT),
    to: lastDay,
  });
  const workSessions = usePagedQuery(historyEndpoints.listWorkSessions, {
    params: { id: robot.id },
    querystring: range,
  });
  return (
    <QueryList
      query={workSessions}
      getKey={({ id }) => id}
      getDay={({ day }) => day}
      renderItem={(workSession) => <WorkSessionCard workSession={workSession} />}
      header={
        <>
          <SubscriptionBanner robot={robot} />
          <Row gap="md">
            <RangeButton range={range} today={today} onChange={setRange} />
            <ExportButton query={range} periodName={`${range.from}_${range.to}`} />
          </Row>
          <AggregatedTraceCard robotId={robot.id} range={range} />
        </>
      }
      emptyState={
        <EmptyState
          icon={RouteIcon}
          title="No work sessions"
          message="The robot uploaded none for these days. Try another range."
        />
      }
    />
  );
}
