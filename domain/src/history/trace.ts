import type { WorkSession } from '../schemas/history';
import type { TimedPoint } from '../schemas/primitives';
import { SECOND_MS } from '../time';

const MIN_GAP_MS = 30 * SECOND_MS;
const GAP_TO_MEDIAN_RATIO = 5;

type GappedTrace = Pick<WorkSession, 'trace' | 'gapIndexes'>;

/** Finds the points that follow an interval far longer than the trace's median interval. */
export function findGapIndexes(trace: readonly TimedPoint[]): number[] {
  const intervalsMs = trace.slice(1).map((point, index) => point[2] - trace[index][2]);
  const medianMs = new Float64Array(intervalsMs).sort()[Math.floor((intervalsMs.length - 1) / 2)];
  const thresholdMs = Math.max(MIN_GAP_MS, GAP_TO_MEDIAN_RATIO * medianMs);
  return intervalsMs.flatMap((intervalMs, index) => (intervalMs > thresholdMs ? [index + 1] : []));
}

export function splitAtGaps({ trace, gapIndexes }: GappedTrace): TimedPoint[][] {
  if (trace.length === 0) return [];
  return [0, ...gapIndexes].map((start, index) => trace.slice(start, gapIndexes[index]));
}

/** The inverse of `splitAtGaps`. */
export function joinPaths(paths: TimedPoint[][]): GappedTrace {
  const gapIndexes: number[] = [];
  for (const path of paths.slice(0, -1)) gapIndexes.push((gapIndexes.at(-1) ?? 0) + path.length);
  return { trace: paths.flat(), gapIndexes };
}

/** Returns the newest point at or before `timeMs`, or null where the trace recorded nothing. */
export function findPointAt({ trace, gapIndexes }: GappedTrace, timeMs: number): TimedPoint | null {
  let nextIndex = 0;
  let upperIndex = trace.length;
  while (nextIndex < upperIndex) {
    const middleIndex = Math.floor((nextIndex + upperIndex) / 2);
    if (trace[middleIndex][2] <= timeMs) nextIndex = middleIndex + 1;
    else upperIndex = middleIndex;
  }
  if (nextIndex === 0) return null;
  const point = trace[nextIndex - 1];
  const endsPath = nextIndex === trace.length || gapIndexes.includes(nextIndex);
  return endsPath && timeMs - point[2] > SECOND_MS ? null : point;
}
