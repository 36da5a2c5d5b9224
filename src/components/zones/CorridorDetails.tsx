import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { computeLengthM } from '@swathline/domain/geometry/measure';
import type { Corridor, Zone } from '@swathline/domain/schemas/mapping';
import type { ReactNode } from 'react';
import { useApiWrite } from '@/hooks/useApi';
import { usePreferences } from '@/hooks/useServices';
import { formatDateTime } from '@/lib/format/time';
import { formatDistance } from '@/lib/format/units';
import { canEditRobot } from '@/lib/robotConnection';
import { useRouteRobot } from '../robot/RobotRoute';
import { ValueRow } from '../ui/Values';
import { DeleteButton } from './DeleteButton';

export function CorridorDetails({
  corridor,
  zones,
}: {
  corridor: Corridor;
  zones: Zone[];
}): ReactNode {
  const robot = useRouteRobot();
  const { unitSystem } = usePreferences();
  const sendWrite = useApiWrite();
  const zoneNames = [corridor.fromZoneId, corridor.toZoneId].map(
    (zoneId) => zones.find(({ id }) => id === zoneId)?.name,
  );
  return (
    <>
      <ValueRow label="Connects" value={zoneNames.join(' and ')} />
      <ValueRow
        label="Size"
        value={`${formatDistance(computeLengthM(corridor.path), unitSystem)} by ${formatDistance(corridor.widthM, unitSystem)}`}
      />
      <ValueRow label="Drawn by" value={corridor.authorName} />
      <ValueRow label="Added" value={formatDateTime(corridor.createdAt, robot.timeZone)} />
      {canEditRobot(robot) && (
        <DeleteButton
          robotId={robot.id}
          noun="corridor"
          message="The robot can no longer use it between the two zones."
          sendDeletion={(querystring) =>
            sendWrite(mappingEndpoints.deleteCorridor, {
              params: { id: robot.id, corridorId: corridor.id },
              querystring,
            })
          }
        />
      )}
    </>
  );
}
