import { type Bounds, computeBounds, wrapLongitude } from '@swathline/domain/geometry/bounds';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';

/** About 65 m of latitude. */
const MIN_SPAN_DEGREES = 0.0006;
const MARGIN_FACTOR = 1.25;
const MAX_OVERSIZE_FACTOR = 3;

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  const latOffset = Math.abs(inner.center[0] - outer.center[0]);
  const lonOffset = Math.abs(wrapLongitude(inner.center[1] - outer.center[1]));
  return (
    2 * latOffset + inner.latSpan <= outer.latSpan && 2 * lonOffset + inner.lonSpan <= outer.lonSpan
  );
}

/**
 * Returns an area that shows `points`. That is `current` itself while it still suits them, so that a
 * live update does not undo the user's panning.
 */
export function fitViewport(current: Bounds | null, points: GeoPoint[]): Bounds | null {
  if (points.length === 0) return current;
  const content = computeBounds(points);
  const latSpan = Math.max(MIN_SPAN_DEGREES, content.latSpan * MARGIN_FACTOR);
  const lonSpan = Math.max(MIN_SPAN_DEGREES, content.lonSpan * MARGIN_FACTOR);
  const isSuitable =
    current &&
    containsBounds(current, content) &&
    Math.min(current.latSpan / latSpan, current.lonSpan / lonSpan) <= MAX_OVERSIZE_FACTOR;
  return isSuitable ? current : { center: content.center, latSpan, lonSpan };
}
