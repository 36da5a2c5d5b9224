import { splitAtGaps } from '@swathline/domain/history/trace';
import type { WorkSession } from '@swathline/domain/schemas/history';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks/useServices';
import { describeWork } from '@/lib/format/labels';
import { formatClock } from '@/lib/format/time';
import { useRouteRobot } from '../robot/RobotRoute';
import { ListCard } from '../ui/ListRow';
import { Thumbnail } from '../ui/Thumbnail';
import { EndReasonBadge } from './EndReasonBadge';

export function WorkSessionCard({ workSession }: { workSession: WorkSession }): ReactNode {
  const { id, robotId, start, end, endReason } = workSession;
  const { timeZone, outlines } = useRouteRobot();
  const { unitSystem } = usePreferences();
  return (
    <ListCard
      leading={<Thumbnail outlines={outlines} paths={splitAtGaps(workSession)} />}
      title={`${formatClock(start, timeZone)} – ${formatClock(end, timeZone)}`}
      description={describeWork(workSession, unitSystem)}
      trailing={<EndReasonBadge endReason={endReason} />}
      onPress={() => router.push(`/robots/${robotId}/work-sessions/${id}`)}
    />
  );
}
