import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { telemetryReports } from '../../db/schema/telemetry';
import { createBulkInsert } from '../../db/sql';
import type { IncomingReport } from '../types';

/** Stores each report id of a device once. Returns the reports that were new. */
export async function insertNewReports(
  db: Queryable,
  reports: IncomingReport[],
): Promise<Set<IncomingReport>> {
  const { rows } = await db.execute<{ device_id: string; id: string }>(
    sql`${createBulkInsert(telemetryReports, reports)} on conflict do nothing returning device_id, id`,
  );
  const insertedKeys = new Set(rows.map((row) => row.device_id + row.id));
  // `delete` is true once for each key, which drops a repeat within the same batch.
  return new Set(reports.filter(({ deviceId, id }) => insertedKeys.delete(deviceId + id)));
}
