import { splitAtGaps } from '@swathline/domain/history/trace';
import type { AuditExport } from '@swathline/domain/schemas/auditExport';
import type { WorkSession } from '@swathline/domain/schemas/history';
import type { GeoPoint, LatLon, TimedPoint } from '@swathline/domain/schemas/primitives';

function toCoordinates(point: GeoPoint): [number, number] {
  return [point[1], point[0]];
}

function createPolygonFeature(polygon: LatLon[], properties: object): object {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates: [[...polygon, polygon[0]].map(toCoordinates)] },
  };
}

function createPathFeature(
  { id, siteCode, start, end, areaM2, endReason }: WorkSession,
  path: TimedPoint[],
): object {
  const coordinates = path.map(toCoordinates);
  const times = path.map((point) => new Date(point[2]).toISOString());
  return {
    type: 'Feature',
    properties: {
      kind: 'trace',
      workSessionId: id,
      siteCode,
      start,
      end,
      areaM2,
      endReason,
      times,
    },
    geometry:
      path.length === 1
        ? { type: 'Point', coordinates: coordinates[0] }
        : { type: 'LineString', coordinates },
  };
}

async function* generateFeatures(
  { zones, geofence }: AuditExport,
  workSessions: AsyncIterable<WorkSession>,
): AsyncGenerator<object> {
  for (const { polygon, name, areaM2, mappingSession } of zones) {
    yield createPolygonFeature(polygon, {
      kind: 'zone',
      name,
      areaM2,
      siteCode: mappingSession.siteCode,
    });
  }
  for (const polygon of geofence.polygons) {
    yield createPolygonFeature(polygon, {
      kind: 'geofence',
      version: geofence.version,
      bufferM: geofence.bufferM,
    });
  }
  for await (const workSession of workSessions) {
    for (const path of splitAtGaps(workSession)) yield createPathFeature(workSession, path);
  }
}

/** A FeatureCollection of the zones, the geofence, and one feature for each path between gaps. */
export async function* generateGeoJson(
  auditExport: AuditExport,
  workSessions: AsyncIterable<WorkSession>,
): AsyncGenerator<string> {
  const { robotName, serial, siteCodes, timeZone, from, to, newestHash } = auditExport;
  const metadata = JSON.stringify({ robotName, serial, siteCodes, timeZone, from, to, newestHash });
  yield `{"type":"FeatureCollection","metadata":${metadata},"features":[`;
  let separator = '\n';
  for await (const feature of generateFeatures(auditExport, workSessions)) {
    yield separator + JSON.stringify(feature);
    separator = ',\n';
  }
  yield '\n]}\n';
}
