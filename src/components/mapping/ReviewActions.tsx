import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { useClockValue } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { isWithinResumeWindow, type Recording } from '@/store/mapping/RecordingList';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Row } from '../ui/Layout';

/** The ways out of Review other than Save. */
export function ReviewActions({ recording }: { recording: Recording }): ReactNode {
  const { recordings, zoneSaver } = useServices();
  const canContinue = useClockValue((nowMs) => isWithinResumeWindow(recording, nowMs));
  const continuation = useAction(async () => {
    await recordings.updateRecording(recording.id, { status: 'recording' });
    router.replace(`/robots/${recording.robotId}/mapping`);
  });

  async function discardRecording(): Promise<void> {
    await zoneSaver.discardRecording(recording);
    router.back();
  }

  return (
    <Row gap="md">
      {canContinue && <Button fill label="Continue recording" onPress={continuation.run} />}
      <ConfirmButton
        fill
        label="Discard"
        variant="danger"
        title="Discard this recording?"
        message={
          recording.isOnRobot
            ? 'The robot already has this zone. Connect via Bluetooth first, so that it is removed there too.'
            : 'Its points are erased from this phone.'
        }
        confirmLabel="Discard recording"
        onConfirm={discardRecording}
      />
    </Row>
  );
}
