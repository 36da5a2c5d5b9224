import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { RobotEvent } from '@swathline/domain/schemas/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinDetails, SEVERITY_LABELS } from '@/lib/format/labels';
import { formatClock } from '@/lib/format/time';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/ListRow';
import { EVENT_ICONS, SEVERITY_TONES } from './appearance';

export function EventCard({ event }: { event: RobotEvent }): ReactNode {
  const details = joinDetails(
    formatClock(event.at, event.timeZone),
    SEVERITY_LABELS[event.severity],
    event.ackAt && 'Acknowledged',
  );
  return (
    <ListCard
      icon={EVENT_ICONS[event.type]}
      tone={SEVERITY_TONES[event.severity]}
      title={EVENT_TYPES[event.type].title}
      description={details}
      identifier={joinDetails(event.siteCode, event.robotName)}
      trailing={
        event.active ? <Badge label="Active" tone={SEVERITY_TONES[event.severity]} /> : undefined
      }
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
