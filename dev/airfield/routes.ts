import type { LatLon } from '@swathline/domain/schemas/primitives';
import { type AirfieldPoint, type Plot, toPosition } from './layout';

export const BOUNDARY_STYLES = ['clean', 'overshoot', 'figure eight'] as const;
export type BoundaryStyle = (typeof BOUNDARY_STYLES)[number];

const CORNER_RADIUS_M = 10;
const BOUNDARY_SPACING_M = 1.5;
const STRIPE_SPACING_M = 4;
const STRIPE_MARGIN_M = 4;

/** Positions along `waypoints`, at most `spacingM` apart. */
function interpolateRoute(waypoints: AirfieldPoint[], spacingM: number): LatLon[] {
  return waypoints.slice(1).flatMap(([endU, endV], index) => {
    const [startU, startV] = waypoints[index];
    const stepCount = Math.ceil(Math.hypot(endU - startU, endV - startV) / spacingM);
    return Array.from({ length: stepCount }, (_, step) =>
      toPosition([
        startU + ((endU - startU) * step) / stepCount,
        startV + ((endV - startV) * step) / stepCount,
      ]),
    );
  });
}

function createRoundedCorners({ u, v, length, width }: Plot): AirfieldPoint[] {
  const radius = CORNER_RADIUS_M;
  const centres = [
    [u + length - radius, v + radius],
    [u + length - radius, v + width - radius],
    [u + radius, v + width - radius],
    [u + radius, v + radius],
  ];
  return centres.flatMap(([centreU, centreV], cornerIndex) =>
    Array.from({ length: 9 }, (_, step): AirfieldPoint => {
      const angle = ((cornerIndex - 1 + step / 8) * Math.PI) / 2;
      return [centreU + radius * Math.cos(angle), centreV + radius * Math.sin(angle)];
    }),
  );
}

export function createBoundaryRoute(plot: Plot, style: BoundaryStyle): LatLon[] {
  const { u, v, length, width } = plot;
  const start: AirfieldPoint = [u + 20, v];
  const waypoints: Record<BoundaryStyle, AirfieldPoint[]> = {
    clean: [start, ...createRoundedCorners(plot), start],
    overshoot: [start, ...createRoundedCorners(plot), [u + 19, v - 0.5], [u + 27, v + 1.3]],
    'figure eight': [
      [u, v],
      [u + length, v + width],
      [u + length, v],
      [u, v + width],
      [u, v],
    ],
  };
  return interpolateRoute(waypoints[style], BOUNDARY_SPACING_M);
}

/** Parallel stripes. Each `passIndex` shifts them, as a mower does to avoid ruts. */
export function createMowingRoute(
  { u, v, length, width }: Plot,
  passIndex: number,
  spacingM: number,
): LatLon[] {
  const shiftM = ((passIndex % 3) * STRIPE_SPACING_M) / 3;
  const stripeCount = Math.floor((width - 2 * STRIPE_MARGIN_M - shiftM) / STRIPE_SPACING_M) + 1;
  const waypoints = Array.from({ length: stripeCount }, (_, index) => {
    const stripeV = v + STRIPE_MARGIN_M + shiftM + index * STRIPE_SPACING_M;
    const ends: AirfieldPoint[] = [
      [u + STRIPE_MARGIN_M, stripeV],
      [u + length - STRIPE_MARGIN_M, stripeV],
    ];
    return index % 2 === 0 ? ends : ends.reverse();
  });
  return interpolateRoute(waypoints.flat(), spacingM);
}

/** Starts beyond the geofence of `plot`, and leaves over the apron. */
export function createExitRoute({ u, v }: Plot, spacingM: number): LatLon[] {
  return interpolateRoute(
    [
      [u + 70, v - 14],
      [u + 74, v - 42],
      [u + 10, v - 46],
      [u + 4, v - 150],
      [u - 900, v - 150],
    ],
    spacingM,
  );
}
