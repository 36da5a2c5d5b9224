import type { ReactNode } from 'react';
import { Replay } from '@/components/history/Replay';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function ReplayRoute(): ReactNode {
  return (
    <RobotRoute title="Work session">
      <Replay />
    </RobotRoute>
  );
}
