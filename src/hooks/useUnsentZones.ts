import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Recording } from '@/store/mapping/RecordingList';
import { useServices } from './useServices';

/** The robot's saved recordings that are not in the server's map yet. */
export function useUnsentZones(robotId: string): Recording[] {
  return useStore(
    useServices().recordings.store,
    useShallow((recordings) =>
      recordings.filter(
        (recording) =>
          recording.robotId === robotId &&
          recording.status === 'saving' &&
          recording.cloudMapVersion === null,
      ),
    ),
  );
}
