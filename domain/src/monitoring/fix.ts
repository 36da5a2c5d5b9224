import type { LatLon } from '../schemas/primitives';
import type { Fix } from '../schemas/telemetry';

/** Receivers without a solution report latitude 0, longitude 0. */
const ZERO_POSITION_TOLERANCE_DEGREES = 0.01;

/** Returns the position of `fix`, or null when it has no usable one. */
export function getFixPosition({ lat, lon, fixType }: Fix): LatLon | null {
  if (fixType === 'none' || lat === null || lon === null) return null;
  const isZeroPosition = Math.max(Math.abs(lat), Math.abs(lon)) <= ZERO_POSITION_TOLERANCE_DEGREES;
  return isZeroPosition ? null : [lat, lon];
}

/** Returns the position that a status or an event holds, or null. */
export function getStoredPosition(
  record: Pick<Fix, 'lat' | 'lon'> | null | undefined,
): LatLon | null {
  return record && record.lat !== null && record.lon !== null ? [record.lat, record.lon] : null;
}
