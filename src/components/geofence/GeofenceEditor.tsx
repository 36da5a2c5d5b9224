import { zodResolver } from '@hookform/resolvers/zod';
import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { bufferSchema, type Geofence } from '@swathline/domain/schemas/geofence';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApiWrite } from '@/hooks/useApi';
import { usePhonePosition } from '@/hooks/usePhonePosition';
import { useGeofence } from '@/hooks/useRobotQuery';
import { usePreferences } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { createNumberInputSchema } from '@/lib/format/numberInput';
import { formatDistance } from '@/lib/format/units';
import { MapWithSheet } from '../map/MapWithSheet';
import {
  createArea,
  createDraftOutline,
  createGeofenceShapes,
  createMarker,
  createVertexMarkers,
} from '../map/shapes';
import { useMapColors, useRobotMarker, useZoneShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { ClockIcon } from '../ui/icons';
import { UnsavedChangesGuard } from '../ui/LeaveGuard';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TextField } from '../ui/TextField';
import { AreaControls } from './AreaControls';
import { useGeofenceDraft } from './useGeofenceDraft';

const formSchema = z.object({ bufferM: createNumberInputSchema(bufferSchema) });

function GeofenceForm({ geofence }: { geofence: Geofence }): ReactNode {
  const robot = useRouteRobot();
  const colors = useMapColors();
  const sendWrite = useApiWrite();
  const { unitSystem } = usePreferences();
  // Kept from the start of the edit, so that the server detects a concurrent change.
  const [original] = useState(geofence);
  const draft = useGeofenceDraft(original.polygons);
  const { polygons, corners, selectedPolygon } = draft;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { bufferM: String(original.bufferM) },
  });
  const bufferM = formSchema.safeParse(useWatch({ control })).data?.bufferM ?? original.bufferM;
  const hasChanges = formState.isDirty || polygons !== original.polygons;

  const save = useSubmit(handleSubmit, async (values) => {
    await sendWrite(securityEndpoints.writeGeofence, {
      params: { id: robot.id },
      body: { ...values, polygons, version: original.version },
    });
    router.back();
  });

  const geofenceShapes = useMemo(
    () => [
      ...polygons.flatMap((polygon, index) =>
        createArea(`area-${index}`, polygon, colors.casing, colors.geofenceFill),
      ),
      ...createGeofenceShapes({ polygons, bufferM }, colors),
    ],
    [polygons, bufferM, colors],
  );
  const focusShapes = [...useZoneShapes(robot.id), ...geofenceShapes, ...useRobotMarker(robot)];
  const phoneMarker = createMarker('phone', usePhonePosition().position, 'phone');
  const draftShapes = [
    ...createDraftOutline(corners ?? selectedPolygon ?? [], colors),
    ...createVertexMarkers(corners ?? []),
  ];

  return (
    <MapWithSheet
      shapes={[...focusShapes, ...phoneMarker, ...draftShapes]}
      focusShapes={focusShapes}
      onPress={draft.handleMapPress}
      control={
        <IconButton
          variant="floating"
          icon={ClockIcon}
          label="Version history"
          onPress={() => router.push(`/robots/${robot.id}/geofence-versions`)}
        />
      }
      footer={
        !corners && (
          <ActionButton
            label="Save geofence"
            isDisabled={!hasChanges || polygons.length === 0}
            action={save}
          />
        )
      }
    >
      <AreaControls draft={draft} />
      {!corners && (
        <TextField
          control={control}
          name="bufferM"
          label="Buffer"
          unit="m"
          inputMode="numeric"
          hint={`The alarm fires ${formatDistance(bufferM, unitSystem)} outside, at the orange line.`}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges || Boolean(corners?.length)} save={save} />
    </MapWithSheet>
  );
}

export function GeofenceEditor(): ReactNode {
  const query = useGeofence(useRouteRobot().id);
  return (
    <QueryBoundary query={query}>
      {(geofence) => <GeofenceForm geofence={geofence} />}
    </QueryBoundary>
  );
}
