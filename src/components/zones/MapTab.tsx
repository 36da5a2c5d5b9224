import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { isInsidePolygon } from '@swathline/domain/geometry/containment';
import type { RobotMap } from '@swathline/domain/schemas/mapping';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { usePhonePosition } from '@/hooks/usePhonePosition';
import { useRobotMap } from '@/hooks/useRobotQuery';
import { usePreferences } from '@/hooks/useServices';
import { joinDetails } from '@/lib/format/labels';
import { formatArea, formatCount } from '@/lib/format/units';
import { canEditRobot } from '@/lib/robotConnection';
import { LocationBanner } from '../map/LocationBanner';
import { MapWithSheet } from '../map/MapWithSheet';
import { PositionAge } from '../map/PositionAge';
import { createDraftLine, createDraftOutline, createMarker, createZoneLabels } from '../map/shapes';
import {
  useMapColors,
  useRobotMarker,
  useTraceShapes,
  useWorkAreaShapes,
} from '../map/useMapShapes';
import { RecordingBanners } from '../mapping/RecordingBanners';
import { useRouteRobot } from '../robot/RobotRoute';
import { Chip, ChipBar } from '../ui/Chips';
import { IconButton } from '../ui/IconButton';
import { NavigationIcon } from '../ui/icons';
import { Column } from '../ui/Layout';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Text } from '../ui/Text';
import { CorridorDetails } from './CorridorDetails';
import { MapActions } from './MapActions';
import { ZoneDetails } from './ZoneDetails';

function MapContent({ zones, corridors }: RobotMap): ReactNode {
  const robot = useRouteRobot();
  const colors = useMapColors();
  const phone = usePhonePosition();
  const { unitSystem } = usePreferences();
  const { data: lastTrace } = useApiQuery(historyEndpoints.getLastTrace, {
    params: { id: robot.id },
  });
  const [selectedId, setSelectedId] = useState<string>();
  const [isPhoneInView, setIsPhoneInView] = useState(false);
  const zone = zones.find(({ id }) => id === selectedId);
  const corridor = corridors.find(({ id }) => id === selectedId);

  const focusShapes = [...useWorkAreaShapes(robot.id), ...useRobotMarker(robot)];
  const shapes = [
    ...focusShapes,
    ...useTraceShapes(lastTrace),
    ...createZoneLabels(zones, unitSystem),
    ...createMarker('phone', phone.position, 'phone'),
    ...(corridor
      ? createDraftLine(corridor.path, colors)
      : createDraftOutline(zone?.polygon ?? [], colors)),
  ];
  const mapItems = [
    ...zones,
    ...corridors.map(({ id }, index) => ({ id, name: `Corridor ${index + 1}` })),
  ];
  const totalAreaM2 = zones.reduce((total, { areaM2 }) => total + areaM2, 0);

  function togglePhoneInView(): void {
    phone.requestPosition();
    setIsPhoneInView(!isPhoneInView);
  }

  return (
    <MapWithSheet
      shapes={shapes}
      focusShapes={isPhoneInView ? shapes : focusShapes}
      caption={<PositionAge robot={robot} />}
      control={
        <IconButton
          variant={isPhoneInView ? 'primary' : 'floating'}
          icon={NavigationIcon}
          label="Show my position"
          onPress={togglePhoneInView}
        />
      }
      onPress={(position) =>
        setSelectedId(zones.find(({ polygon }) => isInsidePolygon(polygon, position))?.id)
      }
      footer={canEditRobot(robot) && !zone && !corridor && <MapActions robotId={robot.id} />}
    >
      <RecordingBanners robotId={robot.id} />
      {phone.isUnavailable && <LocationBanner />}
      <Column gap="xs">
        <Text variant="subheading">
          {zones.length > 0
            ? joinDetails(formatCount(zones.length, 'zone'), formatArea(totalAreaM2, unitSystem))
            : 'No zones yet'}
        </Text>
        {zones.length === 0 && (
          <Text tone="neutral">A zone is mapped by driving the robot around its boundary.</Text>
        )}
        <ChipBar isInPadding>
          {mapItems.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === selectedId}
              onPress={() => setSelectedId(id === selectedId ? undefined : id)}
            />
          ))}
        </ChipBar>
      </Column>
      {zone && <ZoneDetails zone={zone} />}
      {corridor && <CorridorDetails corridor={corridor} zones={zones} />}
    </MapWithSheet>
  );
}

export function MapTab(): ReactNode {
  const query = useRobotMap(useRouteRobot().id);
  return <QueryBoundary query={query}>{(map) => <MapContent {...map} />}</QueryBoundary>;
}
