import type { GeoPoint, LatLon } from '../schemas/primitives';

export interface Bounds {
  center: LatLon;
  latSpan: number;
  lonSpan: number;
}

/** Brings a longitude, or a difference of two, into the range −180 to 180. */
export function wrapLongitude(degrees: number): number {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

/** `points` must not be empty. It may cross the antimeridian. */
export function computeBounds(points: readonly GeoPoint[]): Bounds {
  const [firstLat, firstLon] = points[0];
  let minLat = firstLat;
  let maxLat = firstLat;
  let minLonOffset = 0;
  let maxLonOffset = 0;
  for (const point of points) {
    const lonOffset = wrapLongitude(point[1] - firstLon);
    minLat = Math.min(minLat, point[0]);
    maxLat = Math.max(maxLat, point[0]);
    minLonOffset = Math.min(minLonOffset, lonOffset);
    maxLonOffset = Math.max(maxLonOffset, lonOffset);
  }
  return {
    center: [(minLat + maxLat) / 2, wrapLongitude(firstLon + (minLonOffset + maxLonOffset) / 2)],
    latSpan: maxLat - minLat,
    lonSpan: maxLonOffset - minLonOffset,
  };
}
