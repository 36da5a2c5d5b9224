import { computeDistanceOutsideM, preparePolygon } from '../geometry/containment';
import { computeLengthM, computePlanarDistance } from '../geometry/measure';
import { createProjection } from '../geometry/projection';
import { limitTotalPointCount, simplifyPath } from '../geometry/simplify';
import type { LatLon } from '../schemas/primitives';

/** A zone is simplified to this tolerance when it becomes part of a geofence. */
export const ZONE_SIMPLIFICATION_M = 0.05;

const COVERAGE_TOLERANCE_M = 3 * ZONE_SIMPLIFICATION_M;
const MIN_SAMPLE_SPACING_M = 0.5;
const MAX_SAMPLES = 2000;

function sampleEdge(from: LatLon, to: LatLon, spacingM: number): LatLon[] {
  const { project, unproject } = createProjection(from);
  const end = project(to);
  const sampleCount = Math.ceil(computePlanarDistance({ x: 0, y: 0 }, end) / spacingM);
  return Array.from({ length: sampleCount }, (_, index) =>
    unproject({ x: (end.x * index) / sampleCount, y: (end.y * index) / sampleCount }),
  );
}

/**
 * True when an edge of `shapes` leaves `geofencePolygons`. The buffer is ignored: it absorbs
 * position noise and is no work area. Edges are sampled, because a corridor has both ends inside.
 */
export function reachesOutside(shapes: LatLon[][], geofencePolygons: LatLon[][]): boolean {
  const polygons = geofencePolygons.map((polygon) =>
    preparePolygon(simplifyPath(polygon, ZONE_SIMPLIFICATION_M)),
  );
  const outlines = limitTotalPointCount(
    shapes.map((shape) => [...shape, shape[0]]),
    MAX_SAMPLES,
  );
  const totalLengthM = outlines.reduce((total, outline) => total + computeLengthM(outline), 0);
  const spacingM = Math.max(MIN_SAMPLE_SPACING_M, totalLengthM / MAX_SAMPLES);
  return outlines
    .flatMap((outline) =>
      outline.slice(1).flatMap((to, index) => sampleEdge(outline[index], to, spacingM)),
    )
    .some((sample) => computeDistanceOutsideM(polygons, sample) > COVERAGE_TOLERANCE_M);
}
