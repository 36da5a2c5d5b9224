import type { EventType, Severity } from '../schemas/events';
import { MINUTE_MS } from '../time';

export const OFFLINE_TIMEOUT_MS = 10 * MINUTE_MS;

export const EVENT_TYPES: Record<EventType, { severity: Severity; label: string; title: string }> =
  {
    geofence: { severity: 'critical', label: 'Geofence', title: 'Left the geofence' },
    theft: { severity: 'critical', label: 'Theft', title: 'Theft reported' },
    lift: { severity: 'critical', label: 'Lift', title: 'Lifted off the ground' },
    tilt: { severity: 'warning', label: 'Tilt', title: 'Tilted' },
    blade: { severity: 'warning', label: 'Blade', title: 'Blade fault' },
    lostFix: { severity: 'warning', label: 'Lost fix', title: 'Lost its RTK fix' },
    offline: { severity: 'warning', label: 'Offline', title: 'Went offline' },
    lowBattery: { severity: 'info', label: 'Low battery', title: 'Battery is low' },
  };
