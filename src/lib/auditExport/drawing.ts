import { offsetPolygons } from '@swathline/domain/geometry/offset';
import { decodePolyline } from '@swathline/domain/geometry/polyline';
import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import type { AuditExport } from '@swathline/domain/schemas/auditExport';
import { fitToBox } from '../fitToBox';
import { formatDistance, roundScaleDistanceM, type UnitSystem } from '../format/units';
import { type Html, html } from './html';

const WIDTH = 700;
const HEIGHT = 440;
const MARGIN = 40;

function renderScaleBar(unitsPerMetre: number, unitSystem: UnitSystem): Html {
  const distanceM = roundScaleDistanceM(WIDTH / 4 / unitsPerMetre, unitSystem);
  return html`<path class="scale" d="M16 ${HEIGHT - 20} v6 h${distanceM * unitsPerMetre} v-6" />
    <text x="20" y="${HEIGHT - 20}">${formatDistance(distanceM, unitSystem)}</text>`;
}

const NORTH_ARROW = html`<path d="M${WIDTH - 24} 28 l8 24 -8 -6 -8 6 z" />
  <text x="${WIDTH - 24}" y="22" text-anchor="middle">N</text>`;

/** A vector plan of the zones, the geofence's alarm line, the traces and the alarm positions. */
export function renderDrawing(
  { zones, geofence, aggregatedTrace, alarms }: AuditExport,
  unitSystem: UnitSystem,
): Html {
  const zonePolygons = zones.map(({ polygon }) => polygon);
  const geofenceOutlines = offsetPolygons(geofence.polygons, geofence.bufferM);
  const paths = aggregatedTrace.traces.flatMap((trace) => trace.paths.map(decodePolyline));
  const points = [...zonePolygons, ...geofenceOutlines, ...paths].flat();
  if (points.length === 0)
    return html`<p class="muted">No zone, geofence or trace in this period.</p>`;

  const { unitsPerMetre, toBoxPoint, formatPoints } = fitToBox(points, {
    width: WIDTH,
    height: HEIGHT,
    margin: MARGIN,
  });
  const alarmPoints = alarms
    .map(getStoredPosition)
    .filter((position) => position !== null)
    .map(toBoxPoint);
  const geofenceText =
    geofence.polygons.length > 0
      ? `Geofence version ${geofence.version}, with its ${formatDistance(geofence.bufferM, unitSystem)} buffer`
      : 'No geofence';

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" xmlns="http://www.w3.org/2000/svg">
      ${zonePolygons.map((polygon) => html`<polygon class="zone" points="${formatPoints(polygon)}" />`)}
      ${paths.map((path) => html`<polyline class="trace" points="${formatPoints(path)}" />`)}
      ${geofenceOutlines.map((outline) => html`<polygon class="geofence" points="${formatPoints(outline)}" />`)}
      ${alarmPoints.map(({ x, y }) => html`<circle class="alarm" cx="${x}" cy="${y}" r="4" />`)}
      ${renderScaleBar(unitsPerMetre, unitSystem)} ${NORTH_ARROW}
    </svg>
    <p class="legend">
      <b class="zone">■</b> Zone <b class="trace">■</b> Trace (simplified)
      <b class="geofence">■</b> ${geofenceText} <b class="alarm">●</b> Alarm
    </p>`;
}
