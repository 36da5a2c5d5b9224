import { createProjection } from '@swathline/domain/geometry/projection';
import type { LatLon } from '@swathline/domain/schemas/primitives';

/** The invented airfield's coordinates are metres along (`u`) and to the left of (`v`) its runway. */
export type AirfieldPoint = [u: number, v: number];

export interface Plot {
  u: number;
  v: number;
  length: number;
  width: number;
}

export const AIRFIELD_PROJECTION = createProjection([51.2041, 4.8126]);
export const RUNWAY_ANGLE_DEGREES = 24;
export const BAY_LENGTH_M = 230;

export function toPosition([u, v]: AirfieldPoint): LatLon {
  const angle = (RUNWAY_ANGLE_DEGREES * Math.PI) / 180;
  const [lat, lon] = AIRFIELD_PROJECTION.unproject({
    x: u * Math.cos(angle) - v * Math.sin(angle),
    y: u * Math.sin(angle) + v * Math.cos(angle),
  });
  return [Number(lat.toFixed(8)), Number(lon.toFixed(8))];
}

/** Each bay has a large plot (even `plotIndex`) and a small one. */
export function getPlot(bayIndex: number, plotIndex: number): Plot {
  const bayStart = bayIndex * BAY_LENGTH_M;
  return plotIndex % 2 === 0
    ? {
        u: bayStart + 26,
        v: -108,
        length: 116 - 6 * (bayIndex % 3),
        width: 66 - 5 * (bayIndex % 2),
      }
    : { u: bayStart + 164, v: -100, length: 42, width: 46 };
}
