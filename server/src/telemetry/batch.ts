import type { TelemetryResult } from '@swathline/domain/schemas/telemetry';
import { runTransaction, type ServerContext } from '../context';
import { isDatabaseUnavailable } from '../db/errors';
import { createGeofenceLoader } from '../geofence/cache';
import { createBatcher } from '../http/batching';
import { ingestUploads } from './ingest';
import type { TelemetryUpload } from './types';

/** Concurrent uploads share one transaction, and each resolves only after its commit. */
export function createBatchedIngest(
  context: ServerContext,
): (upload: TelemetryUpload) => Promise<TelemetryResult> {
  const loadGeofences = createGeofenceLoader();

  async function ingestBatch(
    uploads: readonly TelemetryUpload[],
  ): Promise<(TelemetryResult | Error)[]> {
    try {
      return await runTransaction(context, (transaction) =>
        ingestUploads(transaction, loadGeofences, uploads),
      );
    } catch (error) {
      if (isDatabaseUnavailable(error) || !(error instanceof Error)) throw error;
      if (uploads.length === 1) return [error];
      // Retried one at a time, so that a bad upload fails alone.
      const results: (TelemetryResult | Error)[] = [];
      for (const upload of uploads) results.push(...(await ingestBatch([upload])));
      return results;
    }
  }

  return createBatcher(ingestBatch);
}
