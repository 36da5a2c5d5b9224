import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/lib/format/time';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { TrashIcon } from '../ui/icons';
import { ScreenBody } from '../ui/Screen';
import { ValueRow } from '../ui/Values';
import { IdentityCard } from './IdentityCard';
import { useRouteRobot } from './RobotRoute';
import { SharingCard } from './SharingCard';

const REMOVAL_MESSAGES = {
  owner:
    'Monitoring and all shares end, and anyone with its PIN can claim it. Its history stays on its site’s page for at least 12 months.',
  ownerWithoutSite:
    'Monitoring and all shares end, and anyone with its PIN can claim it. To keep its history within reach, move it to a site first.',
  supervisor: 'You will no longer see it or get its alerts. Its owner can share it again.',
};

export function RobotManagement(): ReactNode {
  const robot = useRouteRobot();
  const { api, bluetooth, queryClient } = useServices();
  const isOwner = robot.role === 'owner';

  async function removeRobot(): Promise<void> {
    await api.request(robotEndpoints.removeRobot, { params: { id: robot.id } });
    if (bluetooth.getConnected(robot.id)) bluetooth.disconnect();
    router.dismissTo('/');
    await queryClient.invalidateQueries({ queryKey: [robotEndpoints.listRobots.url] });
  }

  return (
    <ScreenBody>
      <Card>
        <ValueRow label="Serial number" value={robot.serial} />
        <ValueRow label="Your role" value={isOwner ? 'Owner' : 'Supervisor'} />
        <ValueRow
          label="Cloud monitoring"
          value={
            robot.cloudEnabled && robot.entitlementExpiresAt
              ? `Until ${formatDate(robot.entitlementExpiresAt, robot.timeZone)}`
              : 'Subscription needed'
          }
        />
      </Card>
      {isOwner && <IdentityCard robot={robot} />}
      {isOwner && <SharingCard robot={robot} />}
      <ConfirmButton
        label="Remove robot"
        variant="danger"
        icon={TrashIcon}
        title="Remove this robot?"
        message={REMOVAL_MESSAGES[isOwner && !robot.siteId ? 'ownerWithoutSite' : robot.role]}
        confirmLabel="Remove"
        onConfirm={removeRobot}
      />
    </ScreenBody>
  );
}
