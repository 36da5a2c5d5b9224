import type { AggregatedTrace } from '@swathline/domain/schemas/history';
import type { Robot } from '@swathline/domain/schemas/robots';
import { useMemo } from 'react';
import type { MapShape } from '@/adapters/mapView';
import { useGeofenceStatus } from '@/hooks/useGeofenceStatus';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import { useGeofence, useRobotMap } from '@/hooks/useRobotQuery';
import { usePreferences } from '@/hooks/useServices';
import { useUnsentZones } from '@/hooks/useUnsentZones';
import { IMAGERY_MAP_COLORS, type MapColors, STANDARD_MAP_COLORS } from '@/theme/mapColors';
import {
  createArea,
  createGeofenceShapes,
  createMapShapes,
  createMarker,
  createTraceShapes,
} from './shapes';

export function useMapColors(): MapColors {
  return usePreferences().baseMap === 'standard' ? STANDARD_MAP_COLORS : IMAGERY_MAP_COLORS;
}

/** The robot's zones and corridors. */
export function useZoneShapes(robotId: string): MapShape[] {
  const colors = useMapColors();
  const { data: map } = useRobotMap(robotId);
  const unsentZones = useUnsentZones(robotId);
  return useMemo(
    () => [
      ...(map ? createMapShapes(map, colors) : []),
      ...unsentZones.flatMap(({ id, outline }) =>
        createArea(`unsent-${id}`, outline, colors.casing, colors.zoneFill),
      ),
    ],
    [map, unsentZones, colors],
  );
}

/** The robot's zones, corridors and geofence; without `geofenceVersion`, the current one. */
export function useWorkAreaShapes(robotId: string, geofenceVersion?: number): MapShape[] {
  const colors = useMapColors();
  const zoneShapes = useZoneShapes(robotId);
  const { data: geofence } = useGeofence(robotId, geofenceVersion);
  return useMemo(
    () => [...zoneShapes, ...(geofence ? createGeofenceShapes(geofence, colors) : [])],
    [zoneShapes, geofence, colors],
  );
}

export function useTraceShapes(trace: AggregatedTrace | undefined): MapShape[] {
  const colors = useMapColors();
  return useMemo(() => (trace ? createTraceShapes(trace, colors) : []), [trace, colors]);
}

export function useRobotMarker(robot: Robot): MapShape[] {
  const { position, isPositionStale } = useLiveStatus(robot);
  const isOutside = useGeofenceStatus(robot).tone === 'danger';
  if (isPositionStale) return createMarker('robot', position, 'stale');
  return createMarker('robot', position, isOutside || robot.theftMode ? 'alarm' : 'robot');
}
