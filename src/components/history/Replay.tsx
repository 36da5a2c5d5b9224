import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { findPointAt, splitAtGaps } from '@swathline/domain/history/trace';
import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import { formatPosition } from '@swathline/domain/monitoring/positionText';
import type { RobotEvent } from '@swathline/domain/schemas/events';
import type { WorkSession } from '@swathline/domain/schemas/history';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreferences } from '@/hooks/useServices';
import { describeWork } from '@/lib/format/labels';
import { formatDate, formatPreciseClock } from '@/lib/format/time';
import { EVENT_ICONS, SEVERITY_TONES } from '../events/appearance';
import { MapWithSheet } from '../map/MapWithSheet';
import { createMarker, createPathShapes } from '../map/shapes';
import { useMapColors, useZoneShapes } from '../map/useMapShapes';
import { useRouteRobot } from '../robot/RobotRoute';
import { Banner } from '../ui/Banner';
import { Column, Row } from '../ui/Layout';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Figure, ValueRow } from '../ui/Values';
import { EndReasonBadge } from './EndReasonBadge';
import { ExportButton } from './ExportButton';
import { Timeline } from './Timeline';

const SPEED_OPTIONS = [10, 60, 300].map((value) => ({ value, label: `${value}×` }));

function Player({
  workSession,
}: {
  workSession: WorkSession & { alarms: RobotEvent[] };
}): ReactNode {
  const { id, robotId, day, alarms, endReason } = workSession;
  const { timeZone } = useRouteRobot();
  const { unitSystem } = usePreferences();
  const colors = useMapColors();
  const [speed, setSpeed] = useState(SPEED_OPTIONS[1].value);
  const startMs = Date.parse(workSession.start);
  const durationMs = Math.max(1, Date.parse(workSession.end) - startMs);
  const playback = usePlayback(durationMs, speed);
  const timeMs = startMs + playback.offsetMs;
  const point = findPointAt(workSession, timeMs);

  const traceShapes = useMemo(
    () => createPathShapes(workSession.id, splitAtGaps(workSession), colors.paths[0]),
    [workSession, colors],
  );
  const alarmMarkers = alarms.flatMap((alarm) =>
    createMarker(alarm.id, getStoredPosition(alarm), 'alarm'),
  );
  const focusShapes = [...useZoneShapes(robotId), ...traceShapes];
  const shapes = [...focusShapes, ...alarmMarkers, ...createMarker('robot', point, 'robot')];

  return (
    <MapWithSheet
      shapes={shapes}
      focusShapes={focusShapes}
      footer={
        <Row gap="md">
          <Column fill>
            <SegmentedControl
              label="Speed"
              options={SPEED_OPTIONS}
              value={speed}
              onChange={setSpeed}
            />
          </Column>
          <ExportButton query={{ workSessionId: id }} periodName={day} />
        </Row>
      }
    >
      <Row>
        <Figure label={formatDate(timeMs, timeZone)} value={formatPreciseClock(timeMs, timeZone)} />
        <EndReasonBadge endReason={endReason} />
      </Row>
      <Timeline
        playback={playback}
        durationMs={durationMs}
        alarmOffsetsMs={alarms.map(({ at }) => Date.parse(at) - startMs)}
      />
      <ValueRow
        label="Position"
        value={point ? formatPosition(point) : 'Not recorded'}
        tone={point ? undefined : 'warning'}
      />
      <ValueRow label="Session" value={describeWork(workSession, unitSystem)} />
      {alarms.map((alarm) => (
        <Banner
          key={alarm.id}
          tone={SEVERITY_TONES[alarm.severity]}
          icon={EVENT_ICONS[alarm.type]}
          title={EVENT_TYPES[alarm.type].title}
          message={
            Date.parse(alarm.at) < startMs
              ? 'Raised before this session'
              : `Jump to ${formatPreciseClock(alarm.at, timeZone)}`
          }
          onPress={() => playback.seekTo(Date.parse(alarm.at) - startMs)}
        />
      ))}
    </MapWithSheet>
  );
}

export function Replay(): ReactNode {
  const { robotId, workSessionId } = useLocalSearchParams<{
    robotId: string;
    workSessionId: string;
  }>();
  const query = useApiQuery(historyEndpoints.getWorkSession, {
    params: { id: robotId, workSessionId },
  });
  return (
    <QueryBoundary query={query}>
      {(workSession) => <Player workSession={workSession} />}
    </QueryBoundary>
  );
}
