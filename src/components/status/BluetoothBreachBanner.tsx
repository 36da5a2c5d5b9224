import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFleet } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import { formatDateTime, getPhoneTimeZone } from '@/lib/format/time';
import type { BreachWrite } from '@/store/WriteQueue';
import { Banner } from '../ui/Banner';
import { FenceIcon } from '../ui/icons';

interface BluetoothBreachBannerProps {
  robotId?: string;
  /** For a screen that does not show the server's alarms. */
  staysAfterUpload?: boolean;
}

function BreachBanner({ id, robotId, body, refusal }: BreachWrite): ReactNode {
  const { writeQueue } = useServices();
  const robot = useFleet().data?.find((candidate) => candidate.id === robotId);
  const time = formatDateTime(body.at, robot?.timeZone ?? getPhoneTimeZone());
  return (
    <Banner
      tone="danger"
      icon={FenceIcon}
      title={`${robot?.name ?? 'A robot'} left its geofence`}
      message={
        refusal
          ? `${time}. Not recorded: ${refusal.message}. Tap to dismiss.`
          : `Seen over Bluetooth, ${time}`
      }
      onPress={refusal && (() => void writeQueue.removeWrites((write) => write.id === id))}
    />
  );
}

/** The newest breach that this phone saw over Bluetooth and the server does not have. */
export function BluetoothBreachBanner({
  robotId,
  staysAfterUpload,
}: BluetoothBreachBannerProps): ReactNode {
  const { breachMonitor, writeQueue } = useServices();
  const { openBreach } = useStore(breachMonitor.store);
  const unsentBreaches = useStore(writeQueue.store).filter((write) => write.kind === 'breach');
  const breaches = staysAfterUpload && openBreach ? [openBreach] : unsentBreaches;
  const breach = breaches.findLast((candidate) => !robotId || candidate.robotId === robotId);
  return breach && <BreachBanner {...breach} />;
}
