import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import type { Zone } from '@swathline/domain/schemas/mapping';
import { nameSchema } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useState } from 'react';
import { useApiWrite } from '@/hooks/useApi';
import { usePreferences, useServices } from '@/hooks/useServices';
import { formatPeriod } from '@/lib/format/time';
import { formatArea, formatNumber } from '@/lib/format/units';
import { canEditRobot } from '@/lib/robotConnection';
import { useRouteRobot } from '../robot/RobotRoute';
import { Button } from '../ui/Button';
import { PencilIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { PromptDialog } from '../ui/PromptDialog';
import { ValueRow } from '../ui/Values';
import { DeleteButton } from './DeleteButton';

export function ZoneDetails({ zone }: { zone: Zone }): ReactNode {
  const robot = useRouteRobot();
  const { bluetooth } = useServices();
  const { unitSystem } = usePreferences();
  const sendWrite = useApiWrite();
  const [isRenaming, setIsRenaming] = useState(false);
  const { siteCode, userName, startedAt, endedAt, pointCount } = zone.mappingSession;
  const params = { id: robot.id, zoneId: zone.id };

  async function renameZone(name: string): Promise<void> {
    bluetooth.forwardMapChanges(
      robot.id,
      await sendWrite(mappingEndpoints.renameZone, { params, body: { name } }),
    );
  }

  return (
    <>
      <ValueRow label="Area" value={formatArea(zone.areaM2, unitSystem)} />
      <ValueRow label="Site code" value={siteCode} />
      <ValueRow label="Mapped by" value={userName} />
      <ValueRow label="Recorded" value={formatPeriod(startedAt, endedAt, robot.timeZone)} />
      <ValueRow label="Points" value={formatNumber(pointCount)} />
      {canEditRobot(robot) && (
        <Row gap="md">
          <Button fill label="Rename" icon={PencilIcon} onPress={() => setIsRenaming(true)} />
          <DeleteButton
            robotId={robot.id}
            noun="zone"
            message="Its corridors are deleted with it. Its mapping session stays on record."
            sendDeletion={(querystring) =>
              sendWrite(mappingEndpoints.deleteZone, { params, querystring })
            }
          />
        </Row>
      )}
      {isRenaming && (
        <PromptDialog
          title="Rename zone"
          label="Zone name"
          schema={nameSchema}
          initialText={zone.name}
          onSubmit={renameZone}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
