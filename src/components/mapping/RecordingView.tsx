import { computeDistanceM } from '@swathline/domain/geometry/measure';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useBluetooth';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { usePreferences, useServices } from '@/hooks/useServices';
import { convertDistance, formatDistance, formatNumber } from '@/lib/format/units';
import { UNDO_DISTANCE_M } from '@/lib/recording/progress';
import type { Recording } from '@/store/mapping/RecordingList';
import { MapWithSheet } from '../map/MapWithSheet';
import { createDraftLine, createMarker } from '../map/shapes';
import { useMapColors, useRobotMarker, useWorkAreaShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { BluetoothBreachBanner } from '../status/BluetoothBreachBanner';
import { ActionButton } from '../ui/ActionButton';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PauseIcon, PlayIcon, UndoIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Figure } from '../ui/Values';
import { RecordingStatus } from './RecordingStatus';
import { useRecordingStart } from './useRecordingStart';

function ResumeButton({ recording }: { recording: Recording }): ReactNode {
  const robot = useRouteRobot();
  const { start } = useRecordingStart(robot, () => recording);
  return (
    <ActionButton
      variant="secondary"
      label={useIsConnected(robot.id) ? 'Resume' : 'Reconnect and resume'}
      icon={PlayIcon}
      action={start}
    />
  );
}

export function RecordingView({ recording }: { recording: Recording }): ReactNode {
  const robot = useRouteRobot();
  const { recorder, adapters } = useServices();
  const { unitSystem } = usePreferences();
  const { position } = useLiveStatus(robot);
  const { pointCount, distanceM, drawnPath, isPaused, failure } = useStore(recorder.store);
  const undo = useAction(() => recorder.undoLastMetres());
  const finish = useAction(() => recorder.finishRecording(recording.id));

  const { id, robotId } = recording;
  useEffect(() => adapters.keepAwake(), [adapters]);
  useEffect(() => {
    void recorder.openRecording({ id, robotId });
    return () => recorder.pauseRecording();
  }, [recorder, id, robotId]);

  const workAreaShapes = useWorkAreaShapes(robot.id);
  const focusShapes = [
    ...createDraftLine(drawnPath, useMapColors()),
    ...createMarker('start', drawnPath[0], 'vertex'),
    ...useRobotMarker(robot),
  ];
  const toStartM = position && pointCount > 0 ? computeDistanceM(position, drawnPath[0]) : 0;

  return (
    <MapWithSheet
      shapes={[...workAreaShapes, ...focusShapes]}
      focusShapes={focusShapes}
      footer={<ActionButton label="Finish" action={finish} />}
    >
      <RecordingStatus robot={robot} recording={recording} isPaused={isPaused} failure={failure} />
      <BluetoothBreachBanner robotId={robot.id} staysAfterUpload />
      <Row>
        <Figure label="Points" value={formatNumber(pointCount)} />
        <Figure label="Distance" {...convertDistance(distanceM, unitSystem)} />
        <Figure label="To start" {...convertDistance(toStartM, unitSystem)} />
      </Row>
      <ErrorBanner error={undo.error} />
      <Row gap="md">
        <Button
          fill
          label={`Undo ${formatDistance(UNDO_DISTANCE_M, unitSystem)}`}
          icon={UndoIcon}
          isDisabled={pointCount === 0}
          onPress={undo.run}
        />
        {!isPaused && (
          <Button fill label="Pause" icon={PauseIcon} onPress={() => recorder.pauseRecording()} />
        )}
      </Row>
      {isPaused && <ResumeButton recording={recording} />}
      <LeaveGuard
        isActive={!isPaused}
        title="Leave the recording?"
        message="Your points stay on this phone, and you can resume from the map."
        confirmLabel="Pause and leave"
      />
    </MapWithSheet>
  );
}
