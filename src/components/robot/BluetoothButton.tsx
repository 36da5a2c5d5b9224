import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { useIsConnected, useIsInRange } from '@/hooks/useBluetooth';
import { useServices } from '@/hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { BluetoothIcon, BluetoothOffIcon } from '../ui/icons';

/** Renders nothing while the robot is out of range. */
export function BluetoothButton({ robot }: { robot: Robot }): ReactNode {
  const { bluetooth } = useServices();
  const isInRange = useIsInRange(robot.serial);
  const isConnected = useIsConnected(robot.id);
  const connection = useAction(() => bluetooth.connect(robot));
  if (isConnected)
    return (
      <Button
        label="Disconnect Bluetooth"
        icon={BluetoothOffIcon}
        onPress={() => bluetooth.disconnect()}
      />
    );
  return (
    isInRange && (
      <ActionButton
        label="Connect via Bluetooth"
        variant="secondary"
        icon={BluetoothIcon}
        action={connection}
      />
    )
  );
}
