import { areaD, EndType, inflatePathsD, JoinType } from 'clipper2-ts';
import type { LatLon } from '../schemas/primitives';
import { fitProjection } from './projection';

const MITER_LIMIT = 2;
const DECIMALS_OF_A_METRE = 2;
const ARC_TOLERANCE_M = 0.05;

/** The outlines of the union of `polygons` grown by `distanceM`, holes included. For drawing. */
export function offsetPolygons(polygons: LatLon[][], distanceM: number): LatLon[][] {
  if (polygons.length === 0 || distanceM === 0) return polygons;
  const { project, unproject } = fitProjection(polygons.flat());
  // Clipper treats a clockwise ring as a hole.
  const rings = polygons
    .map((polygon) => polygon.map(project))
    .map((ring) => (areaD(ring) < 0 ? ring.reverse() : ring));
  const outlines = inflatePathsD(
    rings,
    distanceM,
    JoinType.Round,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMALS_OF_A_METRE,
    ARC_TOLERANCE_M,
  );
  return outlines.map((outline) => outline.map(unproject));
}
