import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import { formatPosition } from '@swathline/domain/monitoring/positionText';
import { noteSchema, type RobotEvent } from '@swathline/domain/schemas/events';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useApiWrite } from '@/hooks/useApi';
import { useFleet } from '@/hooks/useRobotQuery';
import { formatDate, formatDateTime, formatPreciseClock } from '@/lib/format/time';
import { MapWithSheet } from '../map/MapWithSheet';
import { createMarker } from '../map/shapes';
import { useWorkAreaShapes } from '../map/useMapShapes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CheckIcon, CircleCheckIcon, LocateFixedIcon } from '../ui/icons';
import { PromptDialog } from '../ui/PromptDialog';
import { ValueRow } from '../ui/Values';

export function EventDetails({ event }: { event: RobotEvent }): ReactNode {
  const { id, robotId, at, clearedAt, ackAt, timeZone, geofenceVersion } = event;
  const sendWrite = useApiWrite();
  const [isAcknowledging, setIsAcknowledging] = useState(false);
  const isInFleet = useFleet().data?.some((robot) => robot.id === robotId);
  const position = getStoredPosition(event);
  const workAreaShapes = useWorkAreaShapes(robotId, geofenceVersion ?? 0);

  return (
    <MapWithSheet
      shapes={[...workAreaShapes, ...createMarker('event', position, 'alarm')]}
      footer={
        <>
          {!ackAt && (
            <Button
              label="Acknowledge"
              variant="primary"
              icon={CheckIcon}
              onPress={() => setIsAcknowledging(true)}
            />
          )}
          {isInFleet && (
            <Button
              label="Locate the robot"
              icon={LocateFixedIcon}
              onPress={() => router.push(`/robots/${robotId}/security`)}
            />
          )}
        </>
      }
    >
      {ackAt !== null && (
        <Banner
          tone="success"
          icon={CircleCheckIcon}
          title={`Acknowledged by ${event.ackByName}`}
          message={[formatDateTime(ackAt, timeZone), event.ackNote].join('\n').trim()}
        />
      )}
      <ValueRow
        label="Raised"
        value={`${formatDate(at, timeZone)}, ${formatPreciseClock(at, timeZone)}`}
      />
      <ValueRow
        label="Cleared"
        value={
          clearedAt
            ? `${formatDate(clearedAt, timeZone)}, ${formatPreciseClock(clearedAt, timeZone)}`
            : 'Not yet'
        }
        tone={clearedAt ? undefined : 'danger'}
      />
      <ValueRow label="Position" value={position ? formatPosition(position) : 'Unknown'} />
      <ValueRow
        label="Geofence then"
        value={geofenceVersion ? `Version ${geofenceVersion}` : 'None'}
      />
      {isAcknowledging && (
        <PromptDialog
          title="Acknowledge this event"
          message="Your name, the time and the note go into the audit log."
          label="Note (optional)"
          schema={noteSchema}
          inputProps={{ autoFocus: false }}
          submitLabel="Confirm"
          onSubmit={(note) =>
            sendWrite(eventEndpoints.acknowledgeEvent, { params: { id }, body: { note } })
          }
          onClose={() => setIsAcknowledging(false)}
        />
      )}
    </MapWithSheet>
  );
}
