import type { Site } from '@swathline/domain/schemas/sites';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useGeofence } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import { MapWithSheet } from '../map/MapWithSheet';
import { useRobotMarker, useWorkAreaShapes } from '../map/useMapShapes';
import { ScanFailureNotice } from '../pairing/ScanFailureNotice';
import { useRouteRobot } from '../robot/RobotRoute';
import { SitePicker } from '../sites/SitePicker';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { BluetoothIcon, BluetoothSearchingIcon, FenceIcon } from '../ui/icons';
import { useRecordingStart } from './useRecordingStart';

export function MappingSetup({ sites }: { sites: Site[] }): ReactNode {
  const robot = useRouteRobot();
  const { recordings } = useServices();
  const [siteId, setSiteId] = useState(robot.siteId ?? (sites.length === 1 ? sites[0].id : null));
  const site = sites.find(({ id }) => id === siteId);
  const { start, isReachable } = useRecordingStart(
    robot,
    () => site && recordings.createRecording(robot.id, site),
  );
  const hasGeofence = Boolean(useGeofence(robot.id).data?.polygons.length);
  const shapes = [...useWorkAreaShapes(robot.id), ...useRobotMarker(robot)];

  return (
    <MapWithSheet
      shapes={shapes}
      footer={
        <ActionButton label="Start recording" isDisabled={!site || !isReachable} action={start} />
      }
    >
      {robot.siteId !== null && !sites.some(({ id }) => id === robot.siteId) && (
        <Banner
          tone="warning"
          title={`${robot.siteCode} is archived`}
          message="Restore it under Sites, or choose another site."
        />
      )}
      <SitePicker sites={sites} siteId={siteId} onChange={setSiteId} />
      <ScanFailureNotice />
      {isReachable ? (
        <Banner
          tone="accent"
          icon={BluetoothIcon}
          title="The robot is in range"
          message="Start, then drive it around the boundary with its controller."
        />
      ) : (
        <Banner
          tone="neutral"
          icon={BluetoothSearchingIcon}
          title="The robot is not in Bluetooth range"
          message="Mapping needs Bluetooth. Stand next to the robot."
        />
      )}
      {hasGeofence && (
        <Banner
          tone="warning"
          icon={FenceIcon}
          title="The geofence stays on"
          message="Driving outside it raises the alarm. Edit it first if needed."
          onPress={() => router.push(`/robots/${robot.id}/geofence`)}
        />
      )}
    </MapWithSheet>
  );
}
