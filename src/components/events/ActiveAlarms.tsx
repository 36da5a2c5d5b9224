import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { joinDetails, SEVERITY_LABELS } from '@/lib/format/labels';
import { formatDateTime } from '@/lib/format/time';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EVENT_ICONS, SEVERITY_TONES } from './appearance';

const MAX_SHOWN_ALARMS = 3;

export function ActiveAlarms({ robot }: { robot: Robot }): ReactNode {
  const { data } = useApiQuery(eventEndpoints.listEvents, {
    querystring: { robotId: robot.id, active: true },
  });
  return (
    <>
      {data?.items.slice(0, MAX_SHOWN_ALARMS).map(({ id, type, severity, at, timeZone, ackAt }) => (
        <Banner
          key={id}
          tone={SEVERITY_TONES[severity]}
          icon={EVENT_ICONS[type]}
          title={EVENT_TYPES[type].title}
          message={joinDetails(
            SEVERITY_LABELS[severity],
            formatDateTime(at, timeZone),
            ackAt && 'acknowledged',
          )}
          onPress={() => router.push(`/events/${id}`)}
        />
      ))}
      {robot.alarmCount > MAX_SHOWN_ALARMS && (
        <Button
          label={`Show all ${robot.alarmCount} alarms`}
          onPress={() => router.push(`/robots/${robot.id}/events`)}
        />
      )}
    </>
  );
}
