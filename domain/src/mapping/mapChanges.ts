import { encodePolyline } from '../geometry/polyline';
import type { Corridor, MapChanges, Zone } from '../schemas/mapping';

interface ChangedRecords {
  zones?: Pick<Zone, 'id' | 'name' | 'polygon'>[];
  corridors?: Pick<Corridor, 'id' | 'fromZoneId' | 'toZoneId' | 'widthM' | 'path'>[];
  deletedIds?: string[];
}

export function encodeMapChanges({
  zones = [],
  corridors = [],
  deletedIds = [],
}: ChangedRecords): MapChanges {
  return {
    zones: zones.map(({ id, name, polygon }) => ({ id, name, polygon: encodePolyline(polygon) })),
    corridors: corridors.map(({ id, fromZoneId, toZoneId, widthM, path }) => ({
      id,
      fromZoneId,
      toZoneId,
      widthM,
      path: encodePolyline(path),
    })),
    deletedIds,
  };
}
