import { computeDistanceM } from '../geometry/measure';
import { getFixPosition } from '../monitoring/fix';
import type { GeoPoint, LatLon } from '../schemas/primitives';
import type { Fix } from '../schemas/telemetry';

const MIN_POINT_SPACING_M = 0.3;
const ROUNDING_TOLERANCE_M = 1e-6;

/** Returns the position to record for `fix`, or null when it is not RTK fixed or is too close. */
export function acceptMappingFix(fix: Fix, previousPoint: GeoPoint | undefined): LatLon | null {
  const position = getFixPosition(fix);
  if (!position || fix.fixType !== 'fixed') return null;
  const spacingM = previousPoint ? computeDistanceM(previousPoint, position) : Infinity;
  return spacingM >= MIN_POINT_SPACING_M - ROUNDING_TOLERANCE_M ? position : null;
}
