import { computeDistanceOutsideM } from '@swathline/domain/geometry/containment';
import { isOutsideGeofence, prepareGeofence } from '@swathline/domain/monitoring/geofence';
import type { Robot } from '@swathline/domain/schemas/robots';
import { useMemo } from 'react';
import { formatDistance } from '@/lib/format/units';
import type { Tone } from '@/theme/tokens';
import { useLiveStatus } from './useLiveStatus';
import { useGeofence } from './useRobotQuery';
import { usePreferences } from './useServices';

export function useGeofenceStatus(robot: Robot): { value: string; tone: Tone } {
  const { unitSystem } = usePreferences();
  const { position, isPositionStale } = useLiveStatus(robot);
  const { data } = useGeofence(robot.id);
  const geofence = useMemo(() => data && prepareGeofence(data), [data]);

  if (geofence?.polygons.length === 0) return { value: 'No geofence', tone: 'warning' };
  if (!geofence || !position) return { value: 'Unknown', tone: 'neutral' };
  if (isOutsideGeofence(geofence, position)) {
    return {
      value: `Outside by ${formatDistance(computeDistanceOutsideM(geofence.polygons, position), unitSystem)}`,
      tone: 'danger',
    };
  }
  return isPositionStale
    ? { value: 'Last seen inside', tone: 'neutral' }
    : { value: 'Inside', tone: 'success' };
}
