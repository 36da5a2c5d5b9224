import { encodePolyline } from '@swathline/domain/geometry/polyline';
import { limitTotalPointCount, simplifyPath } from '@swathline/domain/geometry/simplify';
import { findGapIndexes, joinPaths, splitAtGaps } from '@swathline/domain/history/trace';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';
import type { workSessions } from '../db/schema/history';

const TRACE_TOLERANCE_M = 0.1;
const OVERVIEW_POINTS = 100;
const MAX_AGGREGATED_POINTS = 60_000;
/** The most points of one trace at each stored detail level. Stored rows depend on these. */
const DETAIL_LEVEL_POINTS = [2000, 300, 60, 12];

function roundPoint([lat, lon, timeMs]: TimedPoint): TimedPoint {
  return [Number(lat.toFixed(7)), Number(lon.toFixed(7)), timeMs];
}

export function simplifyTrace(
  trace: TimedPoint[],
): Pick<typeof workSessions.$inferSelect, 'overview' | 'detailLevels'> {
  const paths = limitTotalPointCount(
    splitAtGaps({ trace, gapIndexes: findGapIndexes(trace) }).map((path) =>
      simplifyPath(path, TRACE_TOLERANCE_M),
    ),
    DETAIL_LEVEL_POINTS[0],
  );
  return {
    overview: joinPaths(
      limitTotalPointCount(paths, OVERVIEW_POINTS).map((path) => path.map(roundPoint)),
    ),
    detailLevels: DETAIL_LEVEL_POINTS.map((maxPointCount) =>
      limitTotalPointCount(paths, maxPointCount).map(encodePolyline),
    ),
  };
}

/** Returns the index of the finest level at which `traceCount` traces fit MAX_AGGREGATED_POINTS. */
export function selectDetailLevel(traceCount: number): number {
  const index = DETAIL_LEVEL_POINTS.findIndex(
    (pointCount) => pointCount * traceCount <= MAX_AGGREGATED_POINTS,
  );
  return index === -1 ? DETAIL_LEVEL_POINTS.length - 1 : index;
}
