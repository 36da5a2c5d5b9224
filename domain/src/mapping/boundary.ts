import { findSelfIntersections, type Intersection } from '../geometry/intersections';
import { computePlanarArea, computePlanarLength, computeTriangleArea } from '../geometry/measure';
import { fitProjection, type PlanarPoint, toLatLon } from '../geometry/projection';
import type { GeoPoint, LatLon } from '../schemas/primitives';

/** Below this area per metre of boundary, a shape is a line within RTK noise. */
const MIN_AREA_PER_LENGTH_M = 0.02;

export const BOUNDARY_PROBLEM_MESSAGES = {
  tooFewPoints: 'A boundary needs at least 3 points',
  noArea: 'The boundary encloses no area',
  selfIntersecting: 'The boundary crosses itself',
  tooComplex: 'The boundary has too many long, overlapping edges',
};
type BoundaryProblem = keyof typeof BOUNDARY_PROBLEM_MESSAGES;

export interface Crossing extends Omit<Intersection, 'point'> {
  point: LatLon;
}

export interface Boundary {
  /** The input without repeated consecutive points and without a repeated closing point. */
  polygon: LatLon[];
  areaM2: number;
  problem: BoundaryProblem | null;
  crossings: Crossing[];
}

function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function normalizePolygon(points: readonly GeoPoint[]): LatLon[] {
  const polygon = points
    .filter((point, index) => index === 0 || !isSamePoint(point, points[index - 1]))
    .map(toLatLon);
  if (polygon.length > 1 && isSamePoint(polygon[0], polygon[polygon.length - 1])) polygon.pop();
  return polygon;
}

/** Unlike the shoelace sum, this is not zero for a symmetric figure eight. */
function computeSweptAreaM2(ring: PlanarPoint[]): number {
  let areaM2 = 0;
  for (let index = 2; index < ring.length; index++) {
    areaM2 += Math.abs(computeTriangleArea(ring[0], ring[index - 1], ring[index]));
  }
  return areaM2;
}

export function validateBoundary(points: readonly GeoPoint[]): Boundary {
  const polygon = normalizePolygon(points);
  if (polygon.length < 3) return { polygon, areaM2: 0, problem: 'tooFewPoints', crossings: [] };

  const { project, unproject } = fitProjection(polygon);
  const ring = polygon.map(project);
  const boundary: Boundary = {
    polygon,
    areaM2: computePlanarArea(ring),
    problem: null,
    crossings: [],
  };
  if (computeSweptAreaM2(ring) <= MIN_AREA_PER_LENGTH_M * computePlanarLength(ring)) {
    return { ...boundary, problem: 'noArea' };
  }

  const { intersections, isComplete } = findSelfIntersections(ring);
  if (intersections.length > 0) {
    const crossings = intersections.map((intersection) => ({
      ...intersection,
      point: unproject(intersection.point),
    }));
    return { ...boundary, problem: 'selfIntersecting', crossings };
  }
  return isComplete ? boundary : { ...boundary, problem: 'tooComplex' };
}
