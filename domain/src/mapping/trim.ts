import { computeAreaM2, computeDistanceM, computeLengthM } from '../geometry/measure';
import type { LatLon } from '../schemas/primitives';
import { type Boundary, type Crossing, validateBoundary } from './boundary';

const MAX_REMOVED_AREA_RATIO = 0.05;
const MAX_REMOVED_LENGTH_RATIO = 0.25;
const MAX_EVALUATED_CUTS = 8;
const SAME_POINT_TOLERANCE_M = 0.001;

/** `overshoot` removes the start and end of the recording; `loop` removes a part between them. */
type TrimKind = 'overshoot' | 'loop';

export interface Trim {
  kind: TrimKind;
  boundary: Boundary;
  removedLengthM: number;
}

interface Cut {
  kind: TrimKind;
  crossing: Crossing;
}

function removesEveryCrossing({ kind, crossing }: Cut, crossings: Crossing[]): boolean {
  const isEdgeCut = (edgeIndex: number): boolean =>
    kind === 'loop'
      ? edgeIndex >= crossing.firstEdgeIndex && edgeIndex <= crossing.secondEdgeIndex
      : edgeIndex <= crossing.firstEdgeIndex || edgeIndex >= crossing.secondEdgeIndex;
  return crossings.every(
    (other) => isEdgeCut(other.firstEdgeIndex) || isEdgeCut(other.secondEdgeIndex),
  );
}

/** Adds the crossing point, unless an end of `path` already lies on it. */
function closeAtCrossing(path: LatLon[], crossingPoint: LatLon): LatLon[] {
  const endsAtCrossing = [path[0], path[path.length - 1]].some(
    (point) => computeDistanceM(point, crossingPoint) < SAME_POINT_TOLERANCE_M,
  );
  return endsAtCrossing ? path : [crossingPoint, ...path];
}

function applyCut(polygon: LatLon[], { kind, crossing }: Cut): Trim | null {
  const { point, firstEdgeIndex, secondEdgeIndex } = crossing;
  const middle = polygon.slice(firstEdgeIndex + 1, secondEdgeIndex + 1);
  const ends = [...polygon.slice(secondEdgeIndex + 1), ...polygon.slice(0, firstEdgeIndex + 1)];
  const [keptPath, removedPath] = kind === 'overshoot' ? [middle, ends] : [ends, middle];

  const removedLengthM = computeLengthM([point, ...removedPath, point]);
  if (removedLengthM > MAX_REMOVED_LENGTH_RATIO * computeLengthM([point, ...keptPath, point]))
    return null;

  const boundary = validateBoundary(closeAtCrossing(keptPath, point));
  const isSmall =
    computeAreaM2([point, ...removedPath]) <= MAX_REMOVED_AREA_RATIO * boundary.areaM2;
  return isSmall && boundary.problem === null ? { kind, boundary, removedLengthM } : null;
}

/** Finds one small cut that repairs a self-intersecting boundary, or returns null. */
export function findTrim({ polygon, crossings }: Boundary): Trim | null {
  const cuts = crossings
    .flatMap((crossing): Cut[] => [
      { kind: 'overshoot', crossing },
      { kind: 'loop', crossing },
    ])
    .filter((cut) => removesEveryCrossing(cut, crossings))
    .slice(0, MAX_EVALUATED_CUTS);
  for (const cut of cuts) {
    const trim = applyCut(polygon, cut);
    if (trim) return trim;
  }
  return null;
}
