import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSites } from '@/hooks/useSites';
import { useRouteRobot } from '../robot/RobotRoute';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { MapPinIcon, PlusIcon } from '../ui/icons';
import { QueryFallback } from '../ui/QueryBoundary';
import { MappingSetup } from './MappingSetup';
import { RecordingView } from './RecordingView';

/** Leads from the site choice through the recording to Review. */
export function MappingSession(): ReactNode {
  const robot = useRouteRobot();
  const sites = useSites('unarchived');
  const recording = useStore(useServices().recordings.store, (recordings) =>
    recordings.find(({ robotId, status }) => robotId === robot.id && status === 'recording'),
  );
  const [shownRecordingId, setShownRecordingId] = useState(recording?.id);
  if (recording && recording.id !== shownRecordingId) setShownRecordingId(recording.id);

  if (recording) return <RecordingView recording={recording} />;
  if (shownRecordingId) return <Redirect href={`/recordings/${shownRecordingId}`} />;
  if (!sites.data) return <QueryFallback query={sites} />;
  if (sites.data.length > 0) return <MappingSetup sites={sites.data} />;
  return (
    <EmptyState
      icon={MapPinIcon}
      title="Create a site first"
      message="Every mapping session is recorded under a site code, so that it can be traced."
    >
      <Button
        label="Create a site"
        variant="primary"
        icon={PlusIcon}
        onPress={() => router.push('/sites/new')}
      />
    </EmptyState>
  );
}
