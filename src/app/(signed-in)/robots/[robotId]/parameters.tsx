import type { ReactNode } from 'react';
import { ParamsForm } from '@/components/params/ParamsForm';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function ParamsFormRoute(): ReactNode {
  return (
    <RobotRoute title="Map parameters" isOwnerOnly>
      <ParamsForm />
    </RobotRoute>
  );
}
