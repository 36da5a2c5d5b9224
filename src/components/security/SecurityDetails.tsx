import { computeDistanceM } from '@swathline/domain/geometry/measure';
import { formatPosition } from '@swathline/domain/monitoring/positionText';
import type { Robot, TheftMode } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { useGeofenceStatus } from '@/hooks/useGeofenceStatus';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import type { PhonePosition } from '@/hooks/usePhonePosition';
import { useGeofence } from '@/hooks/useRobotQuery';
import { usePreferences, useUser } from '@/hooks/useServices';
import { formatRecentTime } from '@/lib/format/time';
import { formatDistance } from '@/lib/format/units';
import { LocationBanner } from '../map/LocationBanner';
import { Banner } from '../ui/Banner';
import { FenceIcon, SirenIcon } from '../ui/icons';
import { ValueRow } from '../ui/Values';

function TheftBanner({ confirmedAt }: TheftMode): ReactNode {
  return confirmedAt ? (
    <Banner
      tone="danger"
      icon={SirenIcon}
      title="Theft mode is on"
      message="The robot reports every 10 seconds."
    />
  ) : (
    <Banner
      tone="warning"
      icon={SirenIcon}
      title="Theft mode requested"
      message="The robot confirms it after its next report."
    />
  );
}

export function SecurityDetails({
  robot,
  phone,
}: {
  robot: Robot;
  phone: PhonePosition;
}): ReactNode {
  const { theftMode, timeZone } = robot;
  const user = useUser();
  const { unitSystem } = usePreferences();
  const { position, isPositionStale } = useLiveStatus(robot);
  const hasNoGeofence = useGeofence(robot.id).data?.polygons.length === 0;
  const geofenceStatus = useGeofenceStatus(robot);
  const reportTime = useClockValue(
    (nowMs) => theftMode && formatRecentTime(theftMode.startedAt, nowMs, timeZone),
  );

  return (
    <>
      {theftMode && <TheftBanner {...theftMode} />}
      {hasNoGeofence && (
        <Banner
          tone="warning"
          icon={FenceIcon}
          title="This robot has no geofence"
          message="No alarm fires when it leaves. Its first saved zone becomes one."
        />
      )}
      <ValueRow label="Geofence" {...geofenceStatus} />
      <ValueRow
        label="Position"
        value={position ? formatPosition(position) : 'Unknown'}
        tone={isPositionStale ? 'neutral' : undefined}
      />
      {position && phone.position && (
        <ValueRow
          label="Distance from you"
          value={formatDistance(computeDistanceM(position, phone.position), unitSystem)}
        />
      )}
      {theftMode ? (
        <ValueRow
          label="Reported"
          value={`${reportTime} by ${theftMode.startedBy === user.id ? 'you' : theftMode.startedByName}`}
        />
      ) : (
        <ValueRow label="Theft mode" value="Off" />
      )}
      {phone.isUnavailable && <LocationBanner />}
    </>
  );
}
