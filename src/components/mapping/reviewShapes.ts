import { sampleEvenly } from '@swathline/domain/geometry/simplify';
import type { Boundary } from '@swathline/domain/mapping/boundary';
import type { Gap } from '@swathline/domain/mapping/gaps';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { MapShape } from '@/adapters/mapView';
import type { MapColors } from '@/theme/mapColors';
import { createArea, createLine, createMarker } from '../map/shapes';

const MAX_GAP_LINES = 500;

function joinAdjacentGaps(gaps: Gap[]): LatLon[][] {
  const paths: LatLon[][] = [];
  for (const { from, to } of gaps) {
    const lastPath = paths.at(-1);
    if (lastPath?.at(-1) === from) lastPath.push(to);
    else paths.push([from, to]);
  }
  return paths;
}

export function createReviewShapes(
  { polygon, crossings }: Boundary,
  gaps: Gap[],
  colors: MapColors,
): MapShape[] {
  return [
    ...createArea('boundary', polygon, colors.casing, colors.draftFill),
    ...sampleEvenly(joinAdjacentGaps(gaps), MAX_GAP_LINES).flatMap((path, index) =>
      createLine(`gap-${index}`, path, colors.geofence, 'highlight'),
    ),
    ...crossings.flatMap(({ point }, index) =>
      createMarker(`crossing-${index}`, point, 'crossing'),
    ),
  ];
}
