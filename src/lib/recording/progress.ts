import { computeDistanceM, computeLengthM } from '@swathline/domain/geometry/measure';
import { limitPointCount } from '@swathline/domain/geometry/simplify';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';

export const MAX_DRAWN_POINTS = 500;
export const UNDO_DISTANCE_M = 5;

export interface RecordingProgress {
  pointCount: number;
  distanceM: number;
  /** The recorded path with at most MAX_DRAWN_POINTS points. */
  drawnPath: TimedPoint[];
}

export function measureProgress(points: TimedPoint[]): RecordingProgress {
  return {
    pointCount: points.length,
    distanceM: computeLengthM(points),
    drawnPath: limitPointCount([...points], MAX_DRAWN_POINTS / 2),
  };
}

/** Takes the same time however long the recording is. */
export function advanceProgress(
  { pointCount, distanceM, drawnPath }: RecordingProgress,
  point: TimedPoint,
): RecordingProgress {
  const keptPath =
    drawnPath.length < MAX_DRAWN_POINTS
      ? drawnPath
      : limitPointCount(drawnPath, MAX_DRAWN_POINTS / 2);
  return {
    pointCount: pointCount + 1,
    distanceM: distanceM + computeDistanceM(drawnPath.at(-1) ?? point, point),
    drawnPath: [...keptPath, point],
  };
}

/** Returns how many points remain after removing the last UNDO_DISTANCE_M. */
export function countPointsAfterUndo(points: TimedPoint[]): number {
  let removedM = 0;
  for (let index = points.length - 1; index > 0; index--) {
    removedM += computeDistanceM(points[index - 1], points[index]);
    if (removedM >= UNDO_DISTANCE_M) return index;
  }
  return 0;
}
