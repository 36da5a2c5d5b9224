import type { LatLon } from '@swathline/domain/schemas/primitives';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePhonePosition } from '@/hooks/usePhonePosition';
import { useTheftTrail } from '@/hooks/useTheftTrail';
import { canEditRobot } from '@/lib/robotConnection';
import { ActiveAlarms } from '../events/ActiveAlarms';
import { MapWithSheet } from '../map/MapWithSheet';
import { PositionAge } from '../map/PositionAge';
import { createLine, createMarker } from '../map/shapes';
import { useMapColors, useRobotMarker, useWorkAreaShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { RobotBanners } from '../status/banners';
import { Button } from '../ui/Button';
import { ClockIcon, FenceIcon, NavigationIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { SecurityDetails } from './SecurityDetails';
import { TheftActions } from './TheftActions';

const MAX_TRAIL_MARKERS = 30;

export function SecurityTab(): ReactNode {
  const robot = useRouteRobot();
  const colors = useMapColors();
  const phone = usePhonePosition();
  const trail = useTheftTrail(robot);
  const focusShapes = [
    ...useWorkAreaShapes(robot.id),
    ...createLine(
      'trail',
      trail.map(({ lat, lon }): LatLon => [lat, lon]),
      colors.alarm,
      'highlight',
    ),
    ...trail
      .slice(-MAX_TRAIL_MARKERS)
      .flatMap(({ lat, lon }, index) => createMarker(`trail-${index}`, [lat, lon], 'trail')),
    ...useRobotMarker(robot),
  ];

  return (
    <MapWithSheet
      shapes={[...focusShapes, ...createMarker('phone', phone.position, 'phone')]}
      focusShapes={focusShapes}
      caption={<PositionAge robot={robot} />}
      footer={<TheftActions robot={robot} />}
    >
      <RobotBanners robot={robot} />
      {robot.alarmCount > 0 && !robot.theftMode && <ActiveAlarms robot={robot} />}
      <SecurityDetails robot={robot} phone={phone} />
      {!phone.position && !phone.isUnavailable && (
        <Button
          label="Show distance from me"
          icon={NavigationIcon}
          onPress={phone.requestPosition}
        />
      )}
      {!robot.theftMode && (
        <Row>
          {canEditRobot(robot) && (
            <Button
              fill
              label="Edit geofence"
              icon={FenceIcon}
              onPress={() => router.push(`/robots/${robot.id}/geofence`)}
            />
          )}
          <Button
            fill
            label="Versions"
            icon={ClockIcon}
            onPress={() => router.push(`/robots/${robot.id}/geofence-versions`)}
          />
        </Row>
      )}
    </MapWithSheet>
  );
}
