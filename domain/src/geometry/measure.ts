import type { GeoPoint } from '../schemas/primitives';
import { fitProjection, type PlanarPoint } from './projection';

export function computePlanarDistance(from: PlanarPoint, to: PlanarPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function computeDistanceM(from: GeoPoint, to: GeoPoint): number {
  const { project } = fitProjection([from, to]);
  return computePlanarDistance(project(from), project(to));
}

export function computeLengthM(path: readonly GeoPoint[]): number {
  return path.length === 0 ? 0 : computePlanarLength(path.map(fitProjection(path).project));
}

export function computePlanarLength(points: readonly PlanarPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computePlanarDistance(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Positive when `a`, `b`, `c` are counter-clockwise. */
export function computeTriangleArea(a: PlanarPoint, b: PlanarPoint, c: PlanarPoint): number {
  return ((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2;
}

/** The shoelace formula on local projected metres, for either winding. */
export function computeAreaM2(polygon: readonly GeoPoint[]): number {
  return polygon.length < 3 ? 0 : computePlanarArea(polygon.map(fitProjection(polygon).project));
}

export function computePlanarArea(ring: readonly PlanarPoint[]): number {
  let signedAreaM2 = 0;
  for (let index = 2; index < ring.length; index++) {
    signedAreaM2 += computeTriangleArea(ring[0], ring[index - 1], ring[index]);
  }
  return Math.abs(signedAreaM2);
}
