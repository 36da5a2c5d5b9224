import type { Robot } from '@swathline/domain/schemas/robots';
import { useNavigation } from 'expo-router';
import { type Action, useAction } from '@/hooks/useAction';
import { useIsConnected, useIsInRange } from '@/hooks/useBluetooth';
import { useServices } from '@/hooks/useServices';
import type { Recording } from '@/store/mapping/RecordingList';

/** Connects to the robot if needed, then records into the recording that `getRecording` gives. */
export function useRecordingStart(
  robot: Robot,
  getRecording: () => Promise<Recording> | Recording | undefined,
): { start: Action; isReachable: boolean } {
  const { bluetooth, recorder } = useServices();
  const navigation = useNavigation();
  const isInRange = useIsInRange(robot.serial);
  const isConnected = useIsConnected(robot.id);
  const start = useAction(async () => {
    // Connecting takes seconds, and nothing may be recorded if the user has left by then.
    const departure = new AbortController();
    navigation.addListener('beforeRemove', () => departure.abort());
    await bluetooth.connect(robot);
    if (departure.signal.aborted) return;
    const recording = await getRecording();
    if (recording) await recorder.resumeRecording(recording, departure.signal);
  });
  return { start, isReachable: isInRange || isConnected };
}
