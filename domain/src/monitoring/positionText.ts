import type { GeoPoint } from '../schemas/primitives';

/** Six decimals of a degree resolve about 10 cm. */
const DECIMALS = 6;

export function formatPosition([lat, lon]: GeoPoint): string {
  return `${lat.toFixed(DECIMALS)}, ${lon.toFixed(DECIMALS)}`;
}

export function getMapUrl(position: GeoPoint): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatPosition(position).replace(' ', '')}`;
}
