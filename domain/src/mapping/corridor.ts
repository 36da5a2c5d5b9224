import { isInsidePolygon } from '../geometry/containment';
import { computePlanarDistance } from '../geometry/measure';
import { createProjection } from '../geometry/projection';
import type { Zone } from '../schemas/mapping';
import type { LatLon } from '../schemas/primitives';

type CorridorEnd = Pick<Zone, 'id' | 'name' | 'polygon'>;

/** Returns a message for the user, or null when the corridor is valid. */
export function findCorridorProblem(
  path: readonly LatLon[],
  fromZone: CorridorEnd,
  toZone: CorridorEnd,
): string | null {
  if (fromZone.id === toZone.id) return 'A corridor connects two different zones';
  if (path.length < 2) return 'A corridor needs at least 2 points';
  if (!isInsidePolygon(fromZone.polygon, path[0]))
    return `The corridor must start inside ${fromZone.name}`;
  if (!isInsidePolygon(toZone.polygon, path[path.length - 1]))
    return `The corridor must end inside ${toZone.name}`;
  return null;
}

/** One rectangle of `widthM` for each segment of `path` that has a length. */
export function createCorridorPolygons(path: readonly LatLon[], widthM: number): LatLon[][] {
  return path.slice(1).flatMap((segmentEnd, index) => {
    const { project, unproject } = createProjection(path[index]);
    const end = project(segmentEnd);
    const lengthM = computePlanarDistance({ x: 0, y: 0 }, end);
    if (lengthM === 0) return [];
    const normalX = (-end.y / lengthM) * (widthM / 2);
    const normalY = (end.x / lengthM) * (widthM / 2);
    const corners = [
      { x: normalX, y: normalY },
      { x: end.x + normalX, y: end.y + normalY },
      { x: end.x - normalX, y: end.y - normalY },
      { x: -normalX, y: -normalY },
    ];
    return [corners.map(unproject)];
  });
}
