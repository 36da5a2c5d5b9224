import type { ReactNode } from 'react';
import { GeofenceVersions } from '@/components/geofence/GeofenceVersions';
import { RobotRoute } from '@/components/robot/RobotRoute';

export default function GeofenceVersionsRoute(): ReactNode {
  return (
    <RobotRoute title="Geofence versions">
      <GeofenceVersions />
    </RobotRoute>
  );
}
