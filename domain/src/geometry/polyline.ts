import polyline from '@mapbox/polyline';
import type { GeoPoint, LatLon } from '../schemas/primitives';
import { toLatLon } from './projection';

/** Seven decimals of a degree resolve about 1 cm. */
const PRECISION = 7;

export function encodePolyline(path: readonly GeoPoint[]): string {
  return polyline.encode(path.map(toLatLon), PRECISION);
}

export function decodePolyline(encodedPath: string): LatLon[] {
  return polyline.decode(encodedPath, PRECISION);
}
