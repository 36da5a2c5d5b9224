import type { ReactNode } from 'react';
import { MappingSession } from '@/components/mapping/MappingSession';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function MappingSessionRoute(): ReactNode {
  return (
    <RobotRoute title="Mapping session" isOwnerOnly>
      <MappingSession />
    </RobotRoute>
  );
}
