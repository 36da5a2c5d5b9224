import { getFixPosition } from '@swathline/domain/monitoring/fix';
import { findClaimAt } from '../robots/claims';
import { correctReportTime } from './rules/clock';
import type { IncomingReport, TelemetryUpload, TrackedDevice } from './types';

/** Converts an upload to rows in time order, then arrival order. No fix is classified yet. */
export function createIncomingReports(
  { deviceId, receivedAt, body }: TelemetryUpload,
  device: TrackedDevice,
): IncomingReport[] {
  const sentAt = new Date(body.sentAt);
  return body.reports
    .map((report): IncomingReport => {
      const at = correctReportTime(new Date(report.at), sentAt, receivedAt);
      const position = getFixPosition(report);
      return {
        deviceId,
        id: report.id,
        robotId: findClaimAt(device.claims, at)?.id ?? null,
        at,
        deviceAt: report.at,
        receivedAt,
        state: report.state,
        batteryPct: report.batteryPct,
        charging: report.charging,
        lat: position?.[0] ?? null,
        lon: position?.[1] ?? null,
        fixType: position ? report.fixType : 'none',
        activeProfileId: report.activeProfileId ?? null,
        faults: report.faults ?? [],
        geofenceVersion: 0,
        isOutside: false,
      };
    })
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}
