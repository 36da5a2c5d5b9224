import { randomUUID } from 'node:crypto';
import type { EndReason, WorkSessionInput } from '@swathline/domain/schemas/history';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { Plot } from '../airfield/layout';
import { createMowingRoute } from '../airfield/routes';

const POINT_SPACING_M = 2;
const POINT_INTERVAL_MS = 10_000;
/** The share of a plot that lies inside its rounded corners. */
const MOWABLE_SHARE = 0.98;

interface WorkPlan {
  plot: Plot;
  passIndex: number;
  startMs: number;
  endReason: EndReason;
  /** From 0 to 1. */
  completedShare: number;
}

export function createWorkSession({
  plot,
  passIndex,
  startMs,
  endReason,
  completedShare,
}: WorkPlan): WorkSessionInput {
  const route = createMowingRoute(plot, passIndex, POINT_SPACING_M);
  const trace = route
    .slice(0, route.length * completedShare)
    .map((position, index): TimedPoint => [...position, startMs + index * POINT_INTERVAL_MS]);
  return {
    id: randomUUID(),
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + (trace.length - 1) * POINT_INTERVAL_MS).toISOString(),
    areaM2: Math.round(plot.length * plot.width * MOWABLE_SHARE * completedShare),
    endReason,
    trace,
  };
}
