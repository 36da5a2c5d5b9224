import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { formatPosition, getMapUrl } from '@swathline/domain/monitoring/positionText';
import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { useApiWrite } from '@/hooks/useApi';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { useAdapters } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/format/time';
import { canEditRobot } from '@/lib/robotConnection';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ShareIcon, SirenIcon } from '../ui/icons';

export function TheftActions({ robot }: { robot: Robot }): ReactNode {
  const { sharing } = useAdapters();
  const sendWrite = useApiWrite();
  const { position, status } = useLiveStatus(robot);

  const share = useAction(async () => {
    if (!position || !status?.positionAt) return;
    const time = `${formatDateTime(status.positionAt, robot.timeZone)} (${robot.timeZone})`;
    await sharing.shareText(
      `${robot.name} (${robot.serial}) was at ${formatPosition(position)} on ${time}.\n${getMapUrl(position)}`,
    );
  });

  function setTheftMode(active: boolean): Promise<Robot> {
    return sendWrite(securityEndpoints.setTheftMode, {
      params: { id: robot.id },
      body: { active },
    });
  }

  if (robot.theftMode) {
    return (
      <>
        {position && <ActionButton label="Share last position" icon={ShareIcon} action={share} />}
        {canEditRobot(robot) && (
          <ConfirmButton
            label="End theft mode"
            title="Is the robot back?"
            message="It returns to one report a minute. Its positions stay on record."
            confirmLabel="Yes, end theft mode"
            onConfirm={() => setTheftMode(false)}
          />
        )}
      </>
    );
  }
  return (
    robot.cloudEnabled && (
      <ConfirmButton
        label="Report theft / locate"
        variant="danger"
        icon={SirenIcon}
        title="Report this robot as stolen?"
        message="Everyone with access gets an alert, and the robot reports its position every 10 seconds. Only the owner can end it."
        confirmLabel="Report theft"
        onConfirm={() => setTheftMode(true)}
      />
    )
  );
}
