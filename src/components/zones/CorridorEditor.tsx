import { isInsidePolygon } from '@swathline/domain/geometry/containment';
import type { Zone } from '@swathline/domain/schemas/mapping';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRobotMap } from '@/hooks/useRobotQuery';
import { usePreferences } from '@/hooks/useServices';
import { MapWithSheet } from '../map/MapWithSheet';
import { createDraftOutline, createZoneLabels } from '../map/shapes';
import { useMapColors, useWorkAreaShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip, ChipBar } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { HandIcon, RouteIcon } from '../ui/icons';
import { QueryFallback } from '../ui/QueryBoundary';
import { CorridorDrawing } from './CorridorDrawing';

export function CorridorEditor(): ReactNode {
  const robot = useRouteRobot();
  const colors = useMapColors();
  const { unitSystem } = usePreferences();
  const map = useRobotMap(robot.id);
  const workAreaShapes = useWorkAreaShapes(robot.id);
  const [pickedZones, setPickedZones] = useState<Zone[]>([]);
  if (!map.data) return <QueryFallback query={map} />;

  const { zones } = map.data;
  if (zones.length < 2) {
    return (
      <EmptyState
        icon={RouteIcon}
        title="Map two zones first"
        message="A corridor is the route that the robot takes from one zone to another."
      >
        <Button
          label="New mapping session"
          variant="primary"
          onPress={() => router.replace(`/robots/${robot.id}/mapping`)}
        />
      </EmptyState>
    );
  }

  const fromZone = pickedZones.at(0);
  const toZone = pickedZones.at(1);
  const baseShapes = [...workAreaShapes, ...createZoneLabels(zones, unitSystem)];
  if (fromZone && toZone)
    return (
      <CorridorDrawing
        fromZone={fromZone}
        toZone={toZone}
        baseShapes={baseShapes}
        onChangeZones={() => setPickedZones([])}
      />
    );

  function toggleZone(zone: Zone | undefined): void {
    if (zone) setPickedZones(zone.id === fromZone?.id ? [] : [...pickedZones, zone]);
  }

  return (
    <MapWithSheet
      shapes={[...baseShapes, ...createDraftOutline(fromZone?.polygon ?? [], colors)]}
      onPress={(position) =>
        toggleZone(zones.find(({ polygon }) => isInsidePolygon(polygon, position)))
      }
    >
      <Banner
        tone="accent"
        icon={HandIcon}
        title={`Pick the zone where it ${fromZone ? 'ends' : 'starts'}`}
        message="Tap it on the map, or in the list below."
      />
      <ChipBar isInPadding>
        {zones.map((zone) => (
          <Chip
            key={zone.id}
            label={zone.name}
            isSelected={zone.id === fromZone?.id}
            onPress={() => toggleZone(zone)}
          />
        ))}
      </ChipBar>
    </MapWithSheet>
  );
}
