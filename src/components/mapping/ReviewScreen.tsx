import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFleet } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/lib/format/labels';
import { ConnectionBadge } from '../status/ConnectionBadge';
import { EmptyState } from '../ui/EmptyState';
import { RouteIcon } from '../ui/icons';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { ReviewForm } from './ReviewForm';
import { SaveResult } from './SaveResult';

export function ReviewScreen(): ReactNode {
  const { recordingId } = useLocalSearchParams<{ recordingId: string }>();
  const { recordings } = useServices();
  const recording = useStore(recordings.store, (list) => list.find(({ id }) => id === recordingId));
  const robot = useFleet().data?.find(({ id }) => id === recording?.robotId);
  const pointLog = useQuery({
    queryKey: ['pointLog', recordingId],
    queryFn: () => recordings.loadPointLog(recordingId),
    staleTime: 'static',
    gcTime: 0,
  });

  if (!recording) {
    return (
      <Screen title="Review boundary">
        <EmptyState
          icon={RouteIcon}
          tone="neutral"
          title="Nothing to review"
          message="This recording was saved or discarded."
        />
      </Screen>
    );
  }

  const isSaveStarted = recording.status === 'saving' || recording.status === 'saved';
  return (
    <Screen
      title={isSaveStarted ? 'New zone' : 'Review boundary'}
      subtitle={joinDetails(recording.siteCode, robot?.name)}
      accessory={robot && <ConnectionBadge robot={robot} />}
    >
      <QueryBoundary query={pointLog}>
        {({ points }) =>
          isSaveStarted ? (
            <SaveResult recording={recording} points={points} robot={robot} />
          ) : (
            <ReviewForm recording={recording} points={points} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
