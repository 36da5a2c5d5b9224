import { defineBulkInsert } from '../../db/bulkInsert';
import type { Queryable } from '../../db/database';
import { telemetryReports } from '../../db/schema/telemetry';
import type { IncomingReport } from '../types';

const INSERT_REPORTS = defineBulkInsert(
  telemetryReports,
  'on conflict do nothing returning concat(device_id, id) as key',
);

/** Stores each report id of a device once. Returns the reports that were new. */
export async function insertNewReports(
  db: Queryable,
  reports: IncomingReport[],
): Promise<Set<IncomingReport>> {
  const { rows } = await db.$client.query<{ key: string }>(INSERT_REPORTS, [
    JSON.stringify(reports),
  ]);
  const insertedKeys = new Set(rows.map(({ key }) => key));
  // `delete` is true once for each key, which drops a repeat within the same batch.
  return new Set(reports.filter(({ deviceId, id }) => insertedKeys.delete(deviceId + id)));
}
