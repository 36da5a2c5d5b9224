import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFleet } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import type { Recording } from '@/store/mapping/RecordingList';
import { Banner } from '../ui/Banner';
import { RouteIcon } from '../ui/icons';

function describeRecording({ status, siteCode, zoneName, cloudMapVersion }: Recording): {
  title: string;
  message: string;
} {
  if (status === 'recording')
    return { title: 'Unfinished recording', message: `Resume the boundary under ${siteCode}.` };
  if (status === 'review')
    return {
      title: 'A boundary awaits review',
      message: `Recorded under ${siteCode}, and not saved yet.`,
    };
  return {
    title: `Saving ${zoneName}`,
    message: `It has not reached the ${cloudMapVersion === null ? 'cloud' : 'robot'} yet.`,
  };
}

/** Leads back to each recording that is not yet saved everywhere. */
export function RecordingBanners({ robotId }: { robotId?: string }): ReactNode {
  const { data: fleet = [] } = useFleet();
  return useStore(useServices().recordings.store)
    .filter(
      (recording) => recording.status !== 'saved' && (!robotId || recording.robotId === robotId),
    )
    .map((recording) => (
      <Banner
        key={recording.id}
        tone={recording.refusalMessage ? 'danger' : 'accent'}
        icon={RouteIcon}
        {...describeRecording(recording)}
        onPress={() =>
          router.push(
            recording.status === 'recording' && fleet.some(({ id }) => id === recording.robotId)
              ? `/robots/${recording.robotId}/mapping`
              : `/recordings/${recording.id}`,
          )
        }
      />
    ));
}
