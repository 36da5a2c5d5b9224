import { computeDistanceM } from '../geometry/measure';
import type { LatLon } from '../schemas/primitives';

export const MAX_GAP_M = 5;

export interface Gap {
  from: LatLon;
  to: LatLon;
  lengthM: number;
}

/** Finds the edges longer than MAX_GAP_M, the closing edge included. */
export function findGaps(polygon: readonly LatLon[]): Gap[] {
  return polygon.flatMap((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const lengthM = computeDistanceM(from, to);
    return lengthM > MAX_GAP_M ? [{ from, to, lengthM }] : [];
  });
}
