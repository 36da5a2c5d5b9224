import { MAX_BOUNDARY_POINTS } from '@swathline/domain/limits';
import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useConnectedValue } from '@/hooks/useBluetooth';
import { formatClock } from '@/lib/format/time';
import { formatNumber } from '@/lib/format/units';
import type { RecorderState } from '@/store/mapping/Recorder';
import { type Recording, RESUME_WINDOW_MS } from '@/store/mapping/RecordingList';
import { FIX_TYPES } from '../status/appearance';
import { Banner } from '../ui/Banner';
import { BluetoothOffIcon, PauseIcon, SatelliteIcon } from '../ui/icons';

type RecordingStatusProps = Pick<RecorderState, 'isPaused' | 'failure'> & {
  robot: Robot;
  recording: Recording;
};

export function RecordingStatus({
  robot,
  recording,
  isPaused,
  failure,
}: RecordingStatusProps): ReactNode {
  const status = useConnectedValue(robot.id, 'status');
  if (failure === 'storage')
    return (
      <Banner
        tone="danger"
        title="The phone cannot store more points"
        message="Free some space, then resume. Earlier points are safe."
      />
    );
  if (failure === 'pointLimit')
    return (
      <Banner
        tone="danger"
        title="The boundary is at its limit"
        message={`It holds at most ${formatNumber(MAX_BOUNDARY_POINTS)} points. Finish it here.`}
      />
    );
  if (!status) {
    const deadline = formatClock(Date.parse(recording.endedAt) + RESUME_WINDOW_MS, robot.timeZone);
    return (
      <Banner
        tone="danger"
        icon={BluetoothOffIcon}
        title="Bluetooth disconnected"
        message={`Your points are safe. Resume near the robot by ${deadline}.`}
      />
    );
  }

  const fixLabel = FIX_TYPES[status.fixType].value;
  if (isPaused)
    return (
      <Banner
        tone="neutral"
        icon={PauseIcon}
        title={`${fixLabel} · paused`}
        message="No points are recorded until you resume."
      />
    );
  return status.fixType === 'fixed' ? (
    <Banner
      tone="success"
      icon={SatelliteIcon}
      title={`${fixLabel} · recording`}
      message={`Drive along the boundary. Site ${recording.siteCode}.`}
    />
  ) : (
    <Banner
      tone="warning"
      icon={SatelliteIcon}
      title={`${fixLabel} · not recording`}
      message="Stop the robot and wait for RTK fixed."
    />
  );
}
