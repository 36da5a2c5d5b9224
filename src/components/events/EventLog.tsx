import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { type EventQuery, eventTypeSchema, severitySchema } from '@swathline/domain/schemas/events';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '@/hooks/useApi';
import { useFleet } from '@/hooks/useRobotQuery';
import { SEVERITY_LABELS } from '@/lib/format/labels';
import { NotificationBanner, UnreachableBanner } from '../status/banners';
import { BluetoothBreachBanner } from '../status/BluetoothBreachBanner';
import { Button } from '../ui/Button';
import { Chip, ChipBar } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { FilterChip } from '../ui/FilterChip';
import { BellIcon } from '../ui/icons';
import { QueryList } from '../ui/QueryList';
import { EventCard } from './EventCard';

const TYPE_OPTIONS = eventTypeSchema.options.map((value) => ({
  value,
  label: EVENT_TYPES[value].label,
}));
const SEVERITY_OPTIONS = severitySchema.options.map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
}));
const ACKNOWLEDGEMENT_OPTIONS = [
  { value: false, label: 'Not acknowledged' },
  { value: true, label: 'Acknowledged' },
];

/** The events of one robot, or without `robotId` of the whole fleet. */
export function EventLog({ robotId }: { robotId?: string }): ReactNode {
  const { data: fleet = [] } = useFleet();
  const [filters, setFilters] = useState<EventQuery>({});
  const events = usePagedQuery(eventEndpoints.listEvents, {
    querystring: { ...filters, robotId: robotId ?? filters.robotId },
  });
  const robotOptions = fleet.map(({ id, name }) => ({ value: id, label: name }));
  const isFiltered = Object.values(filters).some((value) => value !== undefined);

  return (
    <>
      <ChipBar>
        <Chip
          label="Active only"
          isSelected={filters.active === true}
          onPress={() => setFilters({ ...filters, active: filters.active ? undefined : true })}
        />
        {!robotId && (
          <FilterChip
            label="Robot"
            options={robotOptions}
            value={filters.robotId}
            onChange={(value) => setFilters({ ...filters, robotId: value })}
          />
        )}
        <FilterChip
          label="Type"
          options={TYPE_OPTIONS}
          value={filters.type}
          onChange={(type) => setFilters({ ...filters, type })}
        />
        <FilterChip
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={filters.severity}
          onChange={(severity) => setFilters({ ...filters, severity })}
        />
        <FilterChip
          label="Acknowledgement"
          options={ACKNOWLEDGEMENT_OPTIONS}
          value={filters.acknowledged}
          onChange={(acknowledged) => setFilters({ ...filters, acknowledged })}
        />
      </ChipBar>
      <QueryList
        query={events}
        getKey={({ id }) => id}
        getDay={({ day }) => day}
        renderItem={(event) => <EventCard event={event} />}
        header={
          <>
            <BluetoothBreachBanner robotId={robotId} />
            <UnreachableBanner />
            <NotificationBanner />
          </>
        }
        emptyState={
          isFiltered ? (
            <EmptyState
              icon={BellIcon}
              tone="neutral"
              title="No matching events"
              message="No event matches these filters."
            >
              <Button label="Clear filters" onPress={() => setFilters({})} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={BellIcon}
              title="No events yet"
              message="Alarms and faults appear here as they happen."
            />
          )
        }
      />
    </>
  );
}
