import type { ReactNode } from 'react';
import { RobotRoute } from '@/components/robot/RobotRoute';
import { CorridorEditor } from '@/components/zones/CorridorEditor';

export default function CorridorEditorRoute(): ReactNode {
  return (
    <RobotRoute title="Add corridor" isOwnerOnly>
      <CorridorEditor />
    </RobotRoute>
  );
}
