import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { RobotRoute } from '@/components/robot/RobotRoute';
import { RobotTabs } from '@/components/robot/RobotTabs';

export default function RobotLayout(): ReactNode {
  return (
    <RobotRoute>
      <RobotTabs />
      <Slot />
    </RobotRoute>
  );
}
