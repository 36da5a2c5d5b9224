import Flatbush from 'flatbush';
import { orient2d } from 'robust-predicates';
import type { PlanarPoint } from './projection';

const MAX_INTERSECTIONS = 200;
const MAX_EDGE_COMPARISONS = 2_000_000;

/** Edge `i` joins point `i` to the next. `firstEdgeIndex` is lower than `secondEdgeIndex`. */
export interface Intersection {
  point: PlanarPoint;
  firstEdgeIndex: number;
  secondEdgeIndex: number;
}

interface IntersectionSearch {
  intersections: Intersection[];
  /** False when the search stopped at MAX_INTERSECTIONS or MAX_EDGE_COMPARISONS. */
  isComplete: boolean;
}

type Edge = [PlanarPoint, PlanarPoint];

function computeSide([start, end]: Edge, point: PlanarPoint): number {
  return orient2d(start.x, start.y, end.x, end.y, point.x, point.y);
}

function getEdgeBox([start, end]: Edge): [number, number, number, number] {
  return [
    Math.min(start.x, end.x),
    Math.min(start.y, end.y),
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
  ];
}

function isOnEdge(edge: Edge, point: PlanarPoint): boolean {
  const [start, end] = edge;
  const isInBox =
    (point.x - start.x) * (point.x - end.x) <= 0 && (point.y - start.y) * (point.y - end.y) <= 0;
  return isInBox && computeSide(edge, point) === 0;
}

/** Returns a point that the edges share, whether they cross, touch or overlap. */
function intersectEdges(first: Edge, second: Edge): PlanarPoint | undefined {
  const [start, end] = first;
  const startSide = computeSide(second, start);
  const endSide = computeSide(second, end);
  if (
    startSide * endSide < 0 &&
    computeSide(first, second[0]) * computeSide(first, second[1]) < 0
  ) {
    const fraction = startSide / (startSide - endSide);
    return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
  }
  return (
    first.find((point) => isOnEdge(second, point)) ?? second.find((point) => isOnEdge(first, point))
  );
}

/** `ring` is implicitly closed and has no repeated consecutive points. */
export function findSelfIntersections(ring: readonly PlanarPoint[]): IntersectionSearch {
  const getEdge = (index: number): Edge => [ring[index], ring[(index + 1) % ring.length]];
  const spatialIndex = new Flatbush(ring.length);
  ring.forEach((_, index) => spatialIndex.add(...getEdgeBox(getEdge(index))));
  spatialIndex.finish();

  const intersections: Intersection[] = [];
  let comparisonCount = 0;
  for (let firstEdgeIndex = 0; firstEdgeIndex < ring.length; firstEdgeIndex++) {
    const edge = getEdge(firstEdgeIndex);
    for (const secondEdgeIndex of spatialIndex.search(...getEdgeBox(edge))) {
      if (intersections.length === MAX_INTERSECTIONS || ++comparisonCount > MAX_EDGE_COMPARISONS) {
        return { intersections, isComplete: false };
      }
      // Compares each pair once, and never adjacent edges, which always share a point.
      const indexDistance = secondEdgeIndex - firstEdgeIndex;
      if (indexDistance <= 1 || indexDistance === ring.length - 1) continue;
      const point = intersectEdges(edge, getEdge(secondEdgeIndex));
      if (point) intersections.push({ point, firstEdgeIndex, secondEdgeIndex });
    }
  }
  return { intersections, isComplete: true };
}
