import {
  computeDistanceOutsideM,
  type PreparedPolygon,
  preparePolygon,
} from '../geometry/containment';
import type { Geofence } from '../schemas/geofence';
import type { LatLon } from '../schemas/primitives';

export interface PreparedGeofence {
  polygons: PreparedPolygon[];
  bufferM: number;
  version: number;
}

export function prepareGeofence({
  polygons,
  bufferM,
  version,
}: Omit<Geofence, 'robotId'>): PreparedGeofence {
  return { polygons: polygons.map(preparePolygon), bufferM, version };
}

/** True when `position` is more than `bufferM` from every polygon. False without polygons. */
export function isOutsideGeofence(
  { polygons, bufferM }: PreparedGeofence,
  position: LatLon,
): boolean {
  return polygons.length > 0 && computeDistanceOutsideM(polygons, position) > bufferM;
}

/** Two consecutive outside fixes are a breach, and two consecutive inside fixes end it. */
export function evaluateGeofence(
  wasOutside: boolean,
  isOutside: boolean,
): 'breach' | 'inside' | 'unconfirmed' {
  if (wasOutside !== isOutside) return 'unconfirmed';
  return isOutside ? 'breach' : 'inside';
}
