import type { MapChanges } from '@swathline/domain/schemas/mapping';
import { type ReactNode, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { ConfirmButton } from '../ui/ConfirmButton';
import { TrashIcon } from '../ui/icons';
import { ToggleRow } from '../ui/Toggle';

interface DeleteButtonProps {
  robotId: string;
  noun: 'zone' | 'corridor';
  message: string;
  sendDeletion: (querystring: { reduceGeofence: boolean }) => Promise<MapChanges>;
}

export function DeleteButton({
  robotId,
  noun,
  message,
  sendDeletion,
}: DeleteButtonProps): ReactNode {
  const { bluetooth } = useServices();
  const [reduceGeofence, setReduceGeofence] = useState(true);
  return (
    <ConfirmButton
      fill
      label="Delete"
      variant="danger"
      icon={TrashIcon}
      title={`Delete this ${noun}?`}
      message={message}
      confirmLabel={`Delete ${noun}`}
      onConfirm={async () =>
        bluetooth.forwardMapChanges(robotId, await sendDeletion({ reduceGeofence }))
      }
    >
      <ToggleRow
        label="Reduce the geofence"
        description="Removes what it added. If nothing is left, the robot has no geofence."
        isOn={reduceGeofence}
        onChange={setReduceGeofence}
      />
    </ConfirmButton>
  );
}
