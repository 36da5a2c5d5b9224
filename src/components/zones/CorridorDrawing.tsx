import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { computeLengthM } from '@swathline/domain/geometry/measure';
import { createCorridorPolygons, findCorridorProblem } from '@swathline/domain/mapping/corridor';
import { encodeMapChanges } from '@swathline/domain/mapping/mapChanges';
import type { Zone } from '@swathline/domain/schemas/mapping';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { MapShape } from '@/adapters/mapView';
import { useAction } from '@/hooks/useAction';
import { useApiWrite } from '@/hooks/useApi';
import { useParamsView } from '@/hooks/useParamsView';
import { usePreferences, useServices } from '@/hooks/useServices';
import { formatDistance } from '@/lib/format/units';
import { GeofenceExtensionToggle } from '../geofence/GeofenceExtensionToggle';
import { MapWithSheet } from '../map/MapWithSheet';
import { createDraftLine, createVertexMarkers } from '../map/shapes';
import { useMapColors } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CircleCheckIcon, HandIcon, UndoIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { UnsavedChangesGuard } from '../ui/LeaveGuard';

interface CorridorDrawingProps {
  fromZone: Zone;
  toZone: Zone;
  baseShapes: MapShape[];
  onChangeZones: () => void;
}

export function CorridorDrawing({
  fromZone,
  toZone,
  baseShapes,
  onChangeZones,
}: CorridorDrawingProps): ReactNode {
  const robot = useRouteRobot();
  const { adapters, bluetooth } = useServices();
  const { unitSystem } = usePreferences();
  const colors = useMapColors();
  const sendWrite = useApiWrite();
  const widthM = useParamsView(robot).corridorWidthM;
  const [id] = useState(adapters.createId);
  const [path, setPath] = useState<LatLon[]>([]);
  const [extendGeofence, setExtendGeofence] = useState(true);
  const problem = findCorridorProblem(path, fromZone, toZone);
  const instruction = `Start in ${fromZone.name} and end in ${toZone.name}.`;

  const save = useAction(async () => {
    const body = { id, fromZoneId: fromZone.id, toZoneId: toZone.id, path, widthM, extendGeofence };
    const corridor = await sendWrite(mappingEndpoints.addCorridor, {
      params: { id: robot.id },
      body,
    });
    bluetooth.forwardMapChanges(robot.id, encodeMapChanges({ corridors: [corridor] }));
    router.back();
  });

  return (
    <MapWithSheet
      shapes={[...baseShapes, ...createDraftLine(path, colors), ...createVertexMarkers(path)]}
      focusShapes={baseShapes}
      onPress={(position) => setPath([...path, position])}
      footer={<ActionButton label="Save corridor" isDisabled={problem !== null} action={save} />}
    >
      {path.length < 2 && (
        <Banner
          tone="accent"
          icon={HandIcon}
          title="Tap the map along the route"
          message={instruction}
        />
      )}
      {path.length >= 2 && problem !== null && (
        <Banner tone="warning" title={problem} message="Add a point, or undo the last one." />
      )}
      {problem === null && (
        <Banner
          tone="success"
          icon={CircleCheckIcon}
          title="The corridor is complete"
          message={`${formatDistance(computeLengthM(path), unitSystem)} long and ${formatDistance(widthM, unitSystem)} wide.`}
        />
      )}
      <GeofenceExtensionToggle
        robotId={robot.id}
        polygons={createCorridorPolygons(path, widthM)}
        isOn={extendGeofence}
        onChange={setExtendGeofence}
      />
      <Row>
        <Button
          fill
          label="Undo"
          icon={UndoIcon}
          isDisabled={path.length === 0}
          onPress={() => setPath(path.slice(0, -1))}
        />
        <Button fill label="Change zones" onPress={onChangeZones} />
      </Row>
      <UnsavedChangesGuard hasChanges={path.length > 0} save={save} />
    </MapWithSheet>
  );
}
