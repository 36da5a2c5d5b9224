import type { ReactNode } from 'react';
import { GeofenceEditor } from '@/components/geofence/GeofenceEditor';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function GeofenceEditorRoute(): ReactNode {
  return (
    <RobotRoute title="Edit geofence" isOwnerOnly>
      <GeofenceEditor />
    </RobotRoute>
  );
}
