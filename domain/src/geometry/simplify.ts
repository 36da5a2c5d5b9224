import simplify from 'simplify-js';
import type { GeoPoint } from '../schemas/primitives';
import { fitProjection } from './projection';

/** Douglas-Peucker is quadratic on a back-and-forth path, so it runs on slices of this length. */
const SLICE_POINTS = 250;
/** A path that stays this many times over its limit is too dense to keep its shape anyway. */
const MAX_EXCESS_FACTOR = 10;
const INITIAL_TOLERANCE_M = 0.05;
const TOLERANCE_GROWTH = 1.5;

/** Returns a subset of `path` that stays within `toleranceM` of it and keeps both ends. */
export function simplifyPath<Point extends GeoPoint>(
  path: readonly Point[],
  toleranceM: number,
): Point[] {
  if (path.length <= 2) return [...path];
  const { project } = fitProjection(path);
  const simplifiedPath = [path[0]];
  for (let start = 0; start < path.length - 1; start += SLICE_POINTS) {
    const slice = path.slice(start, start + SLICE_POINTS + 1).map((source) => {
      const { x, y } = project(source);
      return { x, y, source };
    });
    const keptPoints = new Set(simplify(slice, toleranceM, true));
    for (const point of slice.slice(1)) {
      if (keptPoints.has(point)) simplifiedPath.push(point.source);
    }
  }
  return simplifiedPath;
}

/** Simplifies with a growing tolerance until at most `maxPointCount` points (at least 2) remain. */
export function limitPointCount<Point extends GeoPoint>(
  path: Point[],
  maxPointCount: number,
): Point[] {
  let limitedPath = path;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (limitedPath.length > Math.max(2, maxPointCount)) {
    const interior = simplifyPath(limitedPath, toleranceM).slice(1, -1);
    limitedPath = [
      path[0],
      ...sampleEvenly(interior, Math.max(SLICE_POINTS, maxPointCount) * MAX_EXCESS_FACTOR),
      path[path.length - 1],
    ];
    toleranceM *= TOLERANCE_GROWTH;
  }
  return limitedPath;
}

/** Returns at most `maxCount` evenly spaced items, starting with the first. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / Math.max(1, maxCount));
  return items.filter((_, index) => index % stride === 0);
}

export function countPoints(paths: readonly (readonly GeoPoint[])[]): number {
  return paths.reduce((total, path) => total + path.length, 0);
}

/** Divides `maxPointCount` among `paths` by their lengths. Very many paths are sampled first. */
export function limitTotalPointCount<Point extends GeoPoint>(
  paths: Point[][],
  maxPointCount: number,
): Point[][] {
  if (countPoints(paths) <= maxPointCount) return paths;
  const sampledPaths = sampleEvenly(paths, Math.floor(maxPointCount / 2));
  const interiorShare = (maxPointCount - 2 * sampledPaths.length) / countPoints(sampledPaths);
  return sampledPaths.map((path) =>
    limitPointCount(path, 2 + Math.floor(path.length * interiorShare)),
  );
}
