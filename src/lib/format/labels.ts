import type { Severity } from '@swathline/domain/schemas/events';
import type { GeofenceReason } from '@swathline/domain/schemas/geofence';
import type { EndReason, WorkSessionSummary } from '@swathline/domain/schemas/history';
import type { ParamValues } from '@swathline/domain/schemas/params';
import { formatDuration } from './time';
import { formatArea, formatDistance, formatMillimetres, type UnitSystem } from './units';

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: 'Critical',
  warning: 'Warning',
  info: 'Info',
};

export const END_REASON_LABELS: Record<EndReason, string> = {
  completed: 'Completed',
  rain: 'Rain',
  lowBattery: 'Low battery',
  alarm: 'Alarm',
  manual: 'Stopped',
};

const GEOFENCE_REASON_LABELS: Record<GeofenceReason, string> = {
  edited: 'Edited',
  extended: 'Extended',
  reduced: 'Reduced',
};

export function describeGeofenceReason({
  version,
  reason,
}: {
  version: number;
  reason: GeofenceReason;
}): string {
  return version === 1 ? 'Created' : GEOFENCE_REASON_LABELS[reason];
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "3 h 05 min · 0.82 ha" */
export function describeWork(
  { start, end, areaM2 }: WorkSessionSummary,
  unitSystem: UnitSystem,
): string {
  return joinDetails(
    formatDuration(Date.parse(end) - Date.parse(start)),
    formatArea(areaM2, unitSystem),
  );
}

export function formatParamValues(
  { cutHeightOffsetMm, edgeOverlapCm, corridorWidthM }: ParamValues,
  unitSystem: UnitSystem,
): Record<keyof ParamValues, string> {
  const isMetric = unitSystem === 'metric';
  return {
    cutHeightOffsetMm:
      (cutHeightOffsetMm > 0 ? '+' : '') + formatMillimetres(cutHeightOffsetMm, unitSystem),
    edgeOverlapCm: isMetric
      ? `${edgeOverlapCm} cm`
      : formatMillimetres(edgeOverlapCm * 10, unitSystem),
    corridorWidthM: isMetric ? `${corridorWidthM} m` : formatDistance(corridorWidthM, unitSystem),
  };
}
