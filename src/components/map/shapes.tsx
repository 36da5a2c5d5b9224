import { computeBounds } from '@swathline/domain/geometry/bounds';
import { offsetPolygons } from '@swathline/domain/geometry/offset';
import { decodePolyline } from '@swathline/domain/geometry/polyline';
import { limitPointCount, limitTotalPointCount } from '@swathline/domain/geometry/simplify';
import type { Geofence } from '@swathline/domain/schemas/geofence';
import type { AggregatedTrace } from '@swathline/domain/schemas/history';
import type { RobotMap, Zone } from '@swathline/domain/schemas/mapping';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';
import type { MapShape } from '@/adapters/mapView';
import { formatArea, type UnitSystem } from '@/lib/format/units';
import type { MapColors } from '@/theme/mapColors';
import { MARKER_IMAGES } from './markerImages';
import { ZoneLabel } from './ZoneLabel';

const MAX_SHAPE_POINTS = 2000;

const Z_INDEX = {
  fill: 1,
  outline: 2,
  trace: 3,
  casing: 4,
  highlight: 5,
  label: 6,
  marker: 7,
  robot: 8,
};
const LINE_WIDTH = { outline: 2, trace: 1.2, casing: 7, highlight: 4 };

/** Returns no shape for fewer than two points, which the native map cannot draw. */
export function createLine(
  id: string,
  points: GeoPoint[],
  color: string,
  layer: keyof typeof LINE_WIDTH,
): MapShape[] {
  if (points.length < 2) return [];
  return [
    {
      kind: 'polyline',
      id,
      points: limitPointCount(points, MAX_SHAPE_POINTS),
      color,
      width: LINE_WIDTH[layer],
      zIndex: Z_INDEX[layer],
    },
  ];
}

/** A fill and a separate outline, which still shows if the native map omits a polygon. */
export function createArea(
  id: string,
  polygon: GeoPoint[],
  color: string,
  fillColor: string,
): MapShape[] {
  const points = limitPointCount(polygon, MAX_SHAPE_POINTS - 1);
  if (points.length < 3) return createLine(`${id}-outline`, points, color, 'outline');
  return [
    { kind: 'polygon', id, points, color: fillColor, zIndex: Z_INDEX.fill },
    ...createLine(`${id}-outline`, [...points, points[0]], color, 'outline'),
  ];
}

export function createMarker(
  id: string,
  position: GeoPoint | null | undefined,
  image: keyof typeof MARKER_IMAGES,
): MapShape[] {
  if (!position) return [];
  return [
    {
      kind: 'marker',
      id,
      position,
      image: MARKER_IMAGES[image],
      zIndex: id === 'robot' ? Z_INDEX.robot : Z_INDEX.marker,
    },
  ];
}

/** A line that the user is recording, drawing or has selected. */
export function createDraftLine(points: GeoPoint[], colors: MapColors): MapShape[] {
  return [
    ...createLine('draft-casing', points, colors.casing, 'casing'),
    ...createLine('draft', points, colors.draft, 'highlight'),
  ];
}

export function createDraftOutline(polygon: GeoPoint[], colors: MapColors): MapShape[] {
  return createDraftLine([...polygon, ...polygon.slice(0, 1)], colors);
}

export function createVertexMarkers(points: GeoPoint[]): MapShape[] {
  return points.flatMap((point, index) => createMarker(`vertex-${index}`, point, 'vertex'));
}

export function createMapShapes({ zones, corridors }: RobotMap, colors: MapColors): MapShape[] {
  return [
    ...zones.flatMap(({ id, polygon }) =>
      createArea(`zone-${id}`, polygon, colors.zone, colors.zoneFill),
    ),
    ...corridors.flatMap(({ id, path }) =>
      createLine(`corridor-${id}`, path, colors.corridor, 'highlight'),
    ),
  ];
}

export function createZoneLabels(zones: Zone[], unitSystem: UnitSystem): MapShape[] {
  return zones.map(({ id, name, areaM2, polygon }) => ({
    kind: 'label',
    id: `label-${id}-${name}-${unitSystem}`,
    position: computeBounds(polygon).center,
    content: <ZoneLabel name={name} area={formatArea(areaM2, unitSystem)} />,
    zIndex: Z_INDEX.label,
  }));
}

/** The line beyond which the alarm fires: the polygons grown by the buffer. */
export function createGeofenceShapes(
  { polygons, bufferM }: Pick<Geofence, 'polygons' | 'bufferM'>,
  colors: MapColors,
): MapShape[] {
  const drawnPolygons = polygons.map((polygon) => limitPointCount(polygon, MAX_SHAPE_POINTS));
  return offsetPolygons(drawnPolygons, bufferM).flatMap((outline, index) =>
    createLine(`geofence-${index}`, [...outline, outline[0]], colors.geofence, 'outline'),
  );
}

export function createPathShapes(id: string, paths: GeoPoint[][], color: string): MapShape[] {
  return limitTotalPointCount(paths, MAX_SHAPE_POINTS).flatMap((path, index) =>
    createLine(`trace-${id}-${index}`, path, color, 'trace'),
  );
}

export function createTraceShapes({ traces }: AggregatedTrace, colors: MapColors): MapShape[] {
  return traces.flatMap(({ workSessionId, paths }, index) =>
    createPathShapes(
      workSessionId,
      paths.map(decodePolyline),
      colors.paths[index % colors.paths.length],
    ),
  );
}

export function listShapePoints(shapes: MapShape[]): GeoPoint[] {
  return shapes.flatMap((shape) => ('points' in shape ? shape.points : [shape.position]));
}
