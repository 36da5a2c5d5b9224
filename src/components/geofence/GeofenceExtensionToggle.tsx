import { reachesOutside } from '@swathline/domain/monitoring/coverage';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { ReactNode } from 'react';
import { useGeofence } from '@/hooks/useRobotQuery';
import { ToggleRow } from '../ui/Toggle';

interface GeofenceExtensionToggleProps {
  robotId: string;
  polygons: LatLon[][];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Renders only when the robot has a geofence and `polygons` reach outside it. */
export function GeofenceExtensionToggle({
  robotId,
  polygons,
  ...toggleProps
}: GeofenceExtensionToggleProps): ReactNode {
  const { data: geofence } = useGeofence(robotId);
  if (!geofence?.polygons.length || !reachesOutside(polygons, geofence.polygons)) return null;
  return (
    <ToggleRow
      label="Extend the geofence"
      description="Otherwise driving here raises the alarm."
      {...toggleProps}
    />
  );
}
