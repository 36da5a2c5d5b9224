import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { joinDetails, SEVERITY_LABELS } from '@/lib/format/labels';
import { Badge } from '../ui/Badge';
import { QueryFallback } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { EVENT_ICONS, SEVERITY_TONES } from './appearance';
import { EventDetails } from './EventDetails';

export function EventScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useApiQuery(eventEndpoints.getEvent, { params: { id: eventId } });
  if (!query.data)
    return (
      <Screen title="Event">
        <QueryFallback query={query} />
      </Screen>
    );

  const { type, severity, siteCode, robotName } = query.data;
  return (
    <Screen
      title={EVENT_TYPES[type].title}
      subtitle={joinDetails(siteCode, robotName)}
      accessory={
        <Badge
          label={SEVERITY_LABELS[severity]}
          tone={SEVERITY_TONES[severity]}
          icon={EVENT_ICONS[type]}
        />
      }
    >
      <EventDetails event={query.data} />
    </Screen>
  );
}
