import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsConnected } from '@/hooks/useBluetooth';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errorMessages';
import { reviewBoundary } from '@/lib/recording/review';
import type { Recording } from '@/store/mapping/RecordingList';
import { MapWithSheet } from '../map/MapWithSheet';
import { createArea } from '../map/shapes';
import { useMapColors } from '../map/useMapShapes';
import { BluetoothButton } from '../robot/BluetoothButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import {
  BluetoothIcon,
  BluetoothOffIcon,
  CircleCheckIcon,
  CloudIcon,
  RefreshCwIcon,
} from '../ui/icons';
import { Text } from '../ui/Text';

function RobotResult({ recording }: { recording: Recording }): ReactNode {
  const write = useStore(useServices().zoneSaver.robotWrites, (writes) => writes[recording.id]);
  if (recording.isOnRobot)
    return (
      <Banner
        tone="success"
        icon={CircleCheckIcon}
        title="Saved to the robot"
        message="It can mow this zone."
      />
    );
  if (write?.isWriting)
    return (
      <Banner
        tone="accent"
        icon={BluetoothIcon}
        title="Writing to the robot…"
        message="Stay in Bluetooth range."
      />
    );
  return (
    <Banner
      tone="warning"
      icon={BluetoothOffIcon}
      title="Not on the robot yet"
      message={
        write
          ? getErrorMessage(write.error)
          : 'It follows at the next connection, or through the cloud.'
      }
    />
  );
}

export function SaveResult({
  recording,
  points,
  robot,
}: {
  recording: Recording;
  points: TimedPoint[];
  robot: Robot | undefined;
}): ReactNode {
  const { zoneSaver, writeQueue } = useServices();
  const colors = useMapColors();
  const isConnected = useIsConnected(recording.robotId);
  const { isTrimmed } = recording;
  const shapes = useMemo(
    () =>
      createArea(
        'zone',
        reviewBoundary(points, isTrimmed).boundary.polygon,
        colors.zone,
        colors.zoneFill,
      ),
    [points, isTrimmed, colors],
  );

  function retryWrites(): void {
    writeQueue.flushWrites();
    void zoneSaver.writeToRobot(recording.id);
  }

  return (
    <MapWithSheet
      shapes={shapes}
      footer={<Button label="Done" variant="primary" onPress={router.back} />}
    >
      <Text variant="heading">{recording.zoneName}</Text>
      <RobotResult recording={recording} />
      {recording.cloudMapVersion === null ? (
        <Banner
          tone="warning"
          icon={CloudIcon}
          title="Not in the cloud yet"
          message="It is safe on this phone, and uploads when you are online."
        />
      ) : (
        <Banner
          tone="success"
          icon={CircleCheckIcon}
          title="Saved to the cloud"
          message={`Recorded in the audit log of ${recording.siteCode}.`}
        />
      )}
      {robot && !recording.isOnRobot && !isConnected && <BluetoothButton robot={robot} />}
      {recording.status === 'saving' && (
        <Button label="Try again now" icon={RefreshCwIcon} onPress={retryWrites} />
      )}
    </MapWithSheet>
  );
}
