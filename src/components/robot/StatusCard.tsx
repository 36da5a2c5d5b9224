import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useGeofenceStatus } from '@/hooks/useGeofenceStatus';
import { useFreshnessText, useLiveStatus } from '@/hooks/useLiveStatus';
import { useParamsView } from '@/hooks/useParamsView';
import { needsSubscription } from '@/lib/robotConnection';
import { FIX_TYPES, getAlarmTone, SYNC_STATES } from '../status/appearance';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/Values';

export function StatusCard({ robot }: { robot: Robot }): ReactNode {
  const { status, isStatusStale } = useLiveStatus(robot);
  const freshnessText = useFreshnessText(status?.updatedAt, robot.timeZone);
  const geofenceStatus = useGeofenceStatus(robot);
  const { syncState, conflict } = useParamsView(robot);
  const faultLabels = (status?.faults ?? []).map((fault) => EVENT_TYPES[fault].label);
  const fix = status && FIX_TYPES[status.fixType];
  return (
    <Card label="Status">
      {isStatusStale && <ValueRow label="Last seen" value={freshnessText ?? ''} tone="neutral" />}
      <ValueRow
        label="Position"
        value={fix?.value ?? 'Unknown'}
        tone={fix && !isStatusStale ? fix.tone : 'neutral'}
      />
      <ValueRow label="Geofence" {...geofenceStatus} />
      <ValueRow
        label="Active alarms"
        value={String(robot.alarmCount || (needsSubscription(robot) ? 'Not monitored' : 'None'))}
        tone={robot.alarmCount > 0 ? getAlarmTone(robot) : undefined}
      />
      {conflict ? (
        <ValueRow label="Map parameters" value="Conflict" tone="danger" />
      ) : (
        <ValueRow label="Map parameters" {...SYNC_STATES[syncState]} />
      )}
      {faultLabels.length > 0 && (
        <ValueRow
          label="Faults"
          value={faultLabels.join(', ')}
          tone={isStatusStale ? 'neutral' : 'danger'}
        />
      )}
      <ValueRow label="Firmware" value={robot.firmware ?? 'Unknown'} />
    </Card>
  );
}
