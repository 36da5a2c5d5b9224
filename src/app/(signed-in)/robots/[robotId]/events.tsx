import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventLog } from '@/components/events/EventLog';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function RobotEventsRoute(): ReactNode {
  const { robotId } = useLocalSearchParams<{ robotId: string }>();
  return (
    <RobotRoute title="Event log">
      <EventLog robotId={robotId} />
    </RobotRoute>
  );
}
