import { zodResolver } from '@hookform/resolvers/zod';
import { findGaps } from '@swathline/domain/mapping/gaps';
import { nameSchema, type TimedPoint } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRobotMap } from '@/hooks/useRobotQuery';
import { usePreferences, useServices } from '@/hooks/useServices';
import { useSites } from '@/hooks/useSites';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsentZones } from '@/hooks/useUnsentZones';
import { formatPeriod, getPhoneTimeZone } from '@/lib/format/time';
import { formatArea, formatNumber } from '@/lib/format/units';
import { reviewBoundary } from '@/lib/recording/review';
import type { Recording } from '@/store/mapping/RecordingList';
import { GeofenceExtensionToggle } from '../geofence/GeofenceExtensionToggle';
import { MapWithSheet } from '../map/MapWithSheet';
import { useMapColors, useZoneShapes } from '../map/useMapShapes';
import { SitePicker } from '../sites/SitePicker';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ScissorsIcon } from '../ui/icons';
import { TextField } from '../ui/TextField';
import { ToggleRow } from '../ui/Toggle';
import { ValueRow } from '../ui/Values';
import { BoundaryStatus } from './BoundaryStatus';
import { ReviewActions } from './ReviewActions';
import { createReviewShapes } from './reviewShapes';

const formSchema = z.object({ zoneName: nameSchema });
const TRIM_LABELS = { overshoot: 'Trim the overlap', loop: 'Remove the loop' };

function useDefaultZoneName(robotId: string): string {
  const savedNames = useRobotMap(robotId).data?.zones.map(({ name }) => name) ?? [];
  const usedNames = [...savedNames, ...useUnsentZones(robotId).map(({ zoneName }) => zoneName)];
  let zoneNumber = usedNames.length + 1;
  while (usedNames.includes(`Zone ${zoneNumber}`)) zoneNumber++;
  return `Zone ${zoneNumber}`;
}

export function ReviewForm({
  recording,
  points,
}: {
  recording: Recording;
  points: TimedPoint[];
}): ReactNode {
  const { robotId, refusalMessage } = recording;
  const { zoneSaver } = useServices();
  const { unitSystem } = usePreferences();
  const colors = useMapColors();
  const zoneShapes = useZoneShapes(robotId);
  const { data: sites = [] } = useSites('all');
  const defaultZoneName = useDefaultZoneName(robotId);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { zoneName: recording.zoneName || defaultZoneName },
  });
  const [isTrimmed, setIsTrimmed] = useState(recording.isTrimmed);
  const [areGapsAccepted, setAreGapsAccepted] = useState(false);
  const [extendGeofence, setExtendGeofence] = useState(recording.extendGeofence);
  const [chosenSiteId, setChosenSiteId] = useState<string | null>(recording.siteId);
  const site = sites.find(({ id }) => id === chosenSiteId);
  const { siteId, siteCode } =
    site && site.id !== recording.siteId ? { siteId: site.id, siteCode: site.code } : recording;

  const review = useMemo(() => reviewBoundary(points, isTrimmed), [points, isTrimmed]);
  const { boundary, trim } = review;
  const gaps = useMemo(() => findGaps(boundary.polygon), [boundary]);
  const reviewShapes = useMemo(
    () => createReviewShapes(boundary, gaps, colors),
    [boundary, gaps, colors],
  );
  const isValid = boundary.problem === null;
  const save = useSubmit(handleSubmit, ({ zoneName }) =>
    zoneSaver.saveZone(recording, { zoneName, isTrimmed, extendGeofence, siteId, siteCode }),
  );

  return (
    <MapWithSheet
      shapes={[...zoneShapes, ...reviewShapes]}
      focusShapes={reviewShapes}
      footer={
        <ActionButton
          label="Save zone"
          isDisabled={!isValid || (gaps.length > 0 && !areGapsAccepted)}
          action={save}
        />
      }
    >
      {refusalMessage !== null && (
        <>
          <Banner
            tone="danger"
            title="The server refused this recording"
            message={refusalMessage}
          />
          <SitePicker sites={sites} siteId={chosenSiteId} onChange={setChosenSiteId} />
        </>
      )}
      <BoundaryStatus review={review} gaps={gaps} />
      {trim && !isTrimmed && (
        <Button
          label={TRIM_LABELS[trim.kind]}
          icon={ScissorsIcon}
          onPress={() => setIsTrimmed(true)}
        />
      )}
      {isValid && (
        <>
          {gaps.length > 0 && (
            <ToggleRow
              label="Accept the gaps"
              description="Each is closed with a straight line."
              isOn={areGapsAccepted}
              onChange={setAreGapsAccepted}
            />
          )}
          <TextField control={control} name="zoneName" label="Zone name" selectTextOnFocus />
          <GeofenceExtensionToggle
            robotId={robotId}
            polygons={[boundary.polygon]}
            isOn={extendGeofence}
            onChange={setExtendGeofence}
          />
          <ValueRow label="Area" value={formatArea(boundary.areaM2, unitSystem)} />
        </>
      )}
      {trim && !isTrimmed && (
        <ValueRow
          label="Area after trimming"
          value={formatArea(trim.boundary.areaM2, unitSystem)}
        />
      )}
      <ValueRow label="Site code" value={siteCode} />
      <ValueRow label="Points" value={formatNumber(points.length)} />
      <ValueRow
        label="Recorded"
        value={formatPeriod(
          recording.startedAt,
          recording.endedAt,
          site?.timeZone ?? getPhoneTimeZone(),
        )}
      />
      <ReviewActions recording={recording} />
    </MapWithSheet>
  );
}
