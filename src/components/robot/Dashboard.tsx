import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { ActiveAlarms } from '../events/ActiveAlarms';
import { PositionAge } from '../map/PositionAge';
import { SiteMap } from '../map/SiteMap';
import { useRobotMarker, useTraceShapes, useWorkAreaShapes } from '../map/useMapShapes';
import { RobotBanners } from '../status/banners';
import { CardGroup } from '../ui/Card';
import { BellIcon, SettingsIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { ScreenBody } from '../ui/Screen';
import { Touchable } from '../ui/Touchable';
import { BluetoothButton } from './BluetoothButton';
import { useRouteRobot } from './RobotRoute';
import { StatusCard } from './StatusCard';
import { StatusFigures } from './StatusFigures';

const MAP_HEIGHT = 192;

export function Dashboard(): ReactNode {
  const robot = useRouteRobot();
  const { data: lastTrace } = useApiQuery(historyEndpoints.getLastTrace, {
    params: { id: robot.id },
  });
  const shapes = [
    ...useWorkAreaShapes(robot.id),
    ...useTraceShapes(lastTrace),
    ...useRobotMarker(robot),
  ];
  return (
    <ScreenBody>
      <RobotBanners robot={robot} />
      {robot.alarmCount > 0 && <ActiveAlarms robot={robot} />}
      <Touchable
        aria-label="Open the map"
        onPress={() => router.replace(`/robots/${robot.id}/map`)}
      >
        <CardGroup>
          <SiteMap
            shapes={shapes}
            previewHeight={MAP_HEIGHT}
            caption={<PositionAge robot={robot} />}
          />
        </CardGroup>
      </Touchable>
      <StatusFigures robot={robot} />
      <StatusCard robot={robot} />
      <BluetoothButton robot={robot} />
      <CardGroup>
        <ListRow
          icon={BellIcon}
          title="Event log"
          description="Every alarm and event of this robot"
          onPress={() => router.push(`/robots/${robot.id}/events`)}
        />
        <ListRow
          icon={SettingsIcon}
          title="Manage robot"
          description={
            robot.role === 'owner'
              ? 'Name, site, sharing and removal'
              : 'Shared with you as a supervisor'
          }
          onPress={() => router.push(`/robots/${robot.id}/manage`)}
        />
      </CardGroup>
    </ScreenBody>
  );
}
