import type { AuditExport } from '@swathline/domain/schemas/auditExport';
import type { WorkSession } from '@swathline/domain/schemas/history';
import { stringify } from 'csv-stringify/sync';

const COLUMNS = ['site_code', 'serial', 'robot_name', 'work_session_id', 'time_utc', 'lat', 'lon'];
const ROWS_PER_CHUNK = 500;

/** One row for each raw point. The byte order mark makes spreadsheets read the names as UTF-8. */
export async function* generateCsv(
  { serial, robotName }: AuditExport,
  workSessions: AsyncIterable<WorkSession>,
): AsyncGenerator<string> {
  yield stringify([COLUMNS], { bom: true });
  for await (const { id, siteCode, trace } of workSessions) {
    const textCells = stringify([[siteCode, serial, robotName, id]], {
      escape_formulas: true,
      quoted: true,
      eof: false,
    });
    for (let start = 0; start < trace.length; start += ROWS_PER_CHUNK) {
      yield trace
        .slice(start, start + ROWS_PER_CHUNK)
        .map(
          ([lat, lon, timeMs]) => `${textCells},${new Date(timeMs).toISOString()},${lat},${lon}\n`,
        )
        .join('');
    }
  }
}
