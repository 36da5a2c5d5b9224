import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { AuditChange } from '@swathline/domain/schemas/audit';
import { describeGeofenceReason, formatParamValues } from './labels';
import { formatCount, formatDistance, type UnitSystem } from './units';

const PARAMS_CHANNEL_TEXTS = {
  cloud: 'Changed the map parameters through the cloud',
  bluetooth: 'Changed the map parameters over Bluetooth',
  robot: 'Reported other map parameters',
};

/** What the entry's actor did, as one sentence without a subject. */
export function describeAuditChange(change: AuditChange, unitSystem: UnitSystem): string {
  switch (change.action) {
    case 'siteCreated':
      return `Created the site ${change.siteCode}, ${change.siteName}`;
    case 'siteEdited':
      return `Set the site to ${change.siteCode}, ${change.siteName} (${change.timeZone}, ${change.archived ? 'archived' : 'in use'})`;
    case 'siteDeleted':
      return `Deleted the site ${change.siteCode}`;
    case 'robotClaimed':
      return `Claimed the robot ${change.serial}`;
    case 'robotRemoved':
      return 'Removed the robot';
    case 'robotRenamed':
      return `Renamed the robot, formerly ${change.previousName}`;
    case 'robotMoved':
      return `Moved the robot from ${change.fromSiteCode ?? 'no site'} to ${change.toSiteCode ?? 'no site'}`;
    case 'shareAdded':
      return `Shared the robot with ${change.email}`;
    case 'shareEnded':
      return `Ended the access of ${change.email}`;
    case 'mappingSessionSaved':
      return `Mapped the zone ${change.zoneName} under ${change.siteCode} (${formatCount(change.pointCount, 'point')})`;
    case 'zoneRenamed':
      return `Renamed the zone ${change.previousName} to ${change.zoneName}`;
    case 'zoneDeleted':
      return `Deleted the zone ${change.zoneName}`;
    case 'corridorAdded':
      return `Added a corridor from ${change.fromZoneName} to ${change.toZoneName}`;
    case 'corridorDeleted':
      return 'Deleted a corridor';
    case 'paramsChanged': {
      const values = formatParamValues(change.params, unitSystem);
      return `${PARAMS_CHANNEL_TEXTS[change.channel]}: offset ${values.cutHeightOffsetMm}, overlap ${values.edgeOverlapCm}, corridor ${values.corridorWidthM}`;
    }
    case 'geofenceChanged':
      return `${describeGeofenceReason(change)} the geofence (version ${change.version}, ${formatDistance(change.bufferM, unitSystem)} buffer)`;
    case 'eventAcknowledged':
      return `Acknowledged “${EVENT_TYPES[change.eventType].title}”${change.note ? `: ${change.note}` : ''}`;
    case 'theftModeStarted':
      return 'Reported a theft';
    case 'theftModeEnded':
      return 'Ended theft mode';
    case 'workSessionStored':
      return `Uploaded a work session (${formatCount(change.pointCount, 'point')})`;
    case 'historyPurged':
      return 'Purged the history after the retention period';
  }
}
