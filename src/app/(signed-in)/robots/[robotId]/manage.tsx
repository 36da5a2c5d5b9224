import type { ReactNode } from 'react';
import { RobotManagement } from '@/components/robot/RobotManagement';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function RobotManagementRoute(): ReactNode {
  return (
    <RobotRoute title="Manage robot">
      <RobotManagement />
    </RobotRoute>
  );
}
