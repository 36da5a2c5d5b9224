import type { ReactNode } from 'react';
import { EventLog } from '@/components/events/EventLog';
import { Screen } from '@/components/ui/Screen';

export default function EventsRoute(): ReactNode {
  return (
    <Screen isTab title="Events">
      <EventLog />
    </Screen>
  );
}
