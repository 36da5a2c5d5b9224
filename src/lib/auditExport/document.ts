import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import { formatPosition } from '@swathline/domain/monitoring/positionText';
import type { AuditExport } from '@swathline/domain/schemas/auditExport';
import type { RobotEvent } from '@swathline/domain/schemas/events';
import { SECOND_MS } from '@swathline/domain/time';
import { describeAuditChange } from '../format/auditText';
import { END_REASON_LABELS, joinDetails, SEVERITY_LABELS } from '../format/labels';
import { formatDateTime, formatDuration, formatPeriod } from '../format/time';
import { formatArea, formatCount, formatNumber, type UnitSystem } from '../format/units';
import { renderDrawing } from './drawing';
import { type Html, html } from './html';
import { STYLESHEET } from './stylesheet';

type Cell = Html | string;

function renderTable(title: string, headings: string[], rows: Cell[][]): Html {
  if (rows.length === 0)
    return html`<h2>${title}</h2>
      <p class="muted">None in this period.</p>`;
  const renderRow = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
}

function renderTwoLines(firstLine: string, secondLine: string): Html {
  return html`${firstLine}<br /><span class="muted">${secondLine}</span>`;
}

function renderSummary(auditExport: AuditExport, unitSystem: UnitSystem): Html {
  const { timeZone, aggregatedTrace, workSessions, alarms } = auditExport;
  const totals = joinDetails(
    formatCount(workSessions.length, 'work session'),
    formatDuration(aggregatedTrace.durationS * SECOND_MS),
    formatArea(aggregatedTrace.areaM2, unitSystem),
    formatCount(alarms.length, 'alarm'),
  );
  const rows: [string, Cell][] = [
    ['Site code', auditExport.siteCodes.join(', ') || 'None'],
    ['Robot', `${auditExport.robotName} (${auditExport.serial})`],
    ['Period', formatPeriod(auditExport.from, auditExport.to, timeZone)],
    ['Time zone', timeZone],
    ['Totals', totals],
    [
      'Exported',
      `${formatDateTime(auditExport.exportedAt, timeZone)} by ${auditExport.exportedByName}`,
    ],
    ['Newest audit hash', html`<span class="hash">${auditExport.newestHash}</span>`],
  ];
  return html`<table>
    ${rows.map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

function createAlarmRow(alarm: RobotEvent): Cell[] {
  const { at, clearedAt, ackAt, timeZone } = alarm;
  const position = getStoredPosition(alarm);
  return [
    renderTwoLines(
      formatDateTime(at, timeZone),
      position ? formatPosition(position) : 'No position',
    ),
    renderTwoLines(EVENT_TYPES[alarm.type].title, SEVERITY_LABELS[alarm.severity]),
    clearedAt ? formatDateTime(clearedAt, timeZone) : 'Not cleared',
    ackAt
      ? renderTwoLines(
          `${alarm.ackByName}, ${formatDateTime(ackAt, timeZone)}`,
          alarm.ackNote ?? '',
        )
      : 'No',
  ];
}

/** The A4 document that the phone prints to PDF. */
export function renderAuditDocument(auditExport: AuditExport, unitSystem: UnitSystem): string {
  const { timeZone } = auditExport;
  const workSessionRows = auditExport.workSessions.map(
    ({ start, end, siteCode, areaM2, pointCount, endReason }) => [
      formatPeriod(start, end, timeZone),
      siteCode ?? 'None',
      formatDuration(Date.parse(end) - Date.parse(start)),
      formatArea(areaM2, unitSystem),
      formatNumber(pointCount),
      END_REASON_LABELS[endReason],
    ],
  );
  const changeRows = auditExport.mapChanges.map(({ at, sequence, actorName, change }) => [
    renderTwoLines(formatDateTime(at, timeZone), `Entry ${sequence}`),
    actorName,
    describeAuditChange(change, unitSystem),
  ]);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Swathline audit export</title>
        ${STYLESHEET}
      </head>
      <body>
        <p class="brand">Swathline audit export</p>
        <h1>${joinDetails(...auditExport.siteCodes, auditExport.robotName)}</h1>
        ${renderSummary(auditExport, unitSystem)} ${renderDrawing(auditExport, unitSystem)}
        ${renderTable('Work sessions', ['Time', 'Site', 'Duration', 'Area', 'Points', 'Ended'], workSessionRows)}
        ${renderTable('Alarms', ['Time and position', 'Alarm', 'Cleared', 'Acknowledged'], auditExport.alarms.map(createAlarmRow))}
        ${renderTable('Map and geofence changes', ['Time', 'Author', 'Change'], changeRows)}
      </body>
    </html>`.markup;
}
