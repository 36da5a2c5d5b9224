import type { GeoPoint, LatLon } from '../schemas/primitives';
import { computeBounds, wrapLongitude } from './bounds';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface Projection {
  project: (point: GeoPoint) => PlanarPoint;
  unproject: (point: PlanarPoint) => LatLon;
}

/** A local plane scaled by the WGS84 meridional and prime-vertical radii at `origin`. */
export function createProjection(origin: GeoPoint): Projection {
  const [originLat, originLon] = origin;
  const latRadians = originLat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRadians) ** 2;
  const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridionalRadiusM =
    (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  const metresPerLat = meridionalRadiusM * RADIANS_PER_DEGREE;
  const metresPerLon = primeVerticalRadiusM * Math.cos(latRadians) * RADIANS_PER_DEGREE;
  return {
    project: (point) => ({
      x: wrapLongitude(point[1] - originLon) * metresPerLon,
      y: (point[0] - originLat) * metresPerLat,
    }),
    unproject: ({ x, y }) => [
      originLat + y / metresPerLat,
      wrapLongitude(originLon + x / metresPerLon),
    ],
  };
}

/** A projection whose origin is the centre of the bounding box of `points`. */
export function fitProjection(points: readonly GeoPoint[]): Projection {
  return createProjection(computeBounds(points).center);
}

export function toLatLon(point: GeoPoint): LatLon {
  return [point[0], point[1]];
}
