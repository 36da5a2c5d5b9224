import type { GeoPoint, LatLon } from '../schemas/primitives';
import { fitProjection, type Projection } from './projection';

/** A polygon projected once, for repeated distance queries. */
export interface PreparedPolygon {
  projection: Projection;
  xs: Float32Array;
  ys: Float32Array;
}

export function preparePolygon(polygon: readonly LatLon[]): PreparedPolygon {
  const projection = fitProjection(polygon);
  const ring = polygon.map(projection.project);
  return {
    projection,
    xs: new Float32Array(ring.map(({ x }) => x)),
    ys: new Float32Array(ring.map(({ y }) => y)),
  };
}

function computePolygonDistanceM({ projection, xs, ys }: PreparedPolygon, point: GeoPoint): number {
  const { x, y } = projection.project(point);
  let isInside = false;
  let minSquaredDistance = Infinity;
  for (let end = 0, start = xs.length - 1; end < xs.length; start = end++) {
    const edgeX = xs[end] - xs[start];
    const edgeY = ys[end] - ys[start];
    const offsetX = x - xs[start];
    const offsetY = y - ys[start];

    const crossesEastwardRay = ys[start] > y !== ys[end] > y && offsetX < (edgeX * offsetY) / edgeY;
    if (crossesEastwardRay) isInside = !isInside;

    const edgeFraction = (offsetX * edgeX + offsetY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const nearestFraction = Math.min(1, Math.max(0, edgeFraction));
    const squaredDistance =
      (offsetX - nearestFraction * edgeX) ** 2 + (offsetY - nearestFraction * edgeY) ** 2;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
  }
  return isInside ? 0 : Math.sqrt(minSquaredDistance);
}

/** The distance from `point` to the nearest polygon: 0 inside one, Infinity without polygons. */
export function computeDistanceOutsideM(
  polygons: readonly PreparedPolygon[],
  point: GeoPoint,
): number {
  let minDistanceM = Infinity;
  for (const polygon of polygons) {
    minDistanceM = Math.min(minDistanceM, computePolygonDistanceM(polygon, point));
    if (minDistanceM === 0) break;
  }
  return minDistanceM;
}

export function isInsidePolygon(polygon: readonly LatLon[], point: GeoPoint): boolean {
  return computePolygonDistanceM(preparePolygon(polygon), point) === 0;
}
