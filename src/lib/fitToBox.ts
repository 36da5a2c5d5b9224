import { computeBounds } from '@swathline/domain/geometry/bounds';
import { createProjection, type PlanarPoint } from '@swathline/domain/geometry/projection';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';

const MIN_EXTENT_M = 10;

interface BoxTransform {
  unitsPerMetre: number;
  toBoxPoint: (point: GeoPoint) => PlanarPoint;
  /** The `points` attribute of an SVG polygon or polyline. */
  formatPoints: (path: GeoPoint[]) => string;
}

/** Centres `points` in a drawing box, north up, at the largest scale that keeps the margin. */
export function fitToBox(
  points: GeoPoint[],
  { width, height, margin }: { width: number; height: number; margin: number },
): BoxTransform {
  const { center, latSpan, lonSpan } = computeBounds(points);
  const { project } = createProjection(center);
  const corner = project([center[0] + latSpan / 2, center[1] + lonSpan / 2]);
  const unitsPerMetre = Math.min(
    (width - 2 * margin) / Math.max(MIN_EXTENT_M, 2 * corner.x),
    (height - 2 * margin) / Math.max(MIN_EXTENT_M, 2 * corner.y),
  );

  function toBoxPoint(point: GeoPoint): PlanarPoint {
    const { x, y } = project(point);
    return { x: width / 2 + x * unitsPerMetre, y: height / 2 - y * unitsPerMetre };
  }

  return {
    unitsPerMetre,
    toBoxPoint,
    formatPoints: (path) =>
      path
        .map(toBoxPoint)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' '),
  };
}
