import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBluetoothScan } from '@/hooks/useBluetooth';
import { useFleet } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import { CardGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { BluetoothIcon, BluetoothSearchingIcon, CircleCheckIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { ScanFailureNotice } from './ScanFailureNotice';

const STRONG_SIGNAL_DBM = -65;
const WEAK_SIGNAL_DBM = -85;

function describeSignal(rssi: number | null): string {
  if (rssi === null) return 'Signal unknown';
  if (rssi >= STRONG_SIGNAL_DBM) return `Strong signal (${rssi} dBm)`;
  return `${rssi > WEAK_SIGNAL_DBM ? 'Fair' : 'Weak'} signal (${rssi} dBm)`;
}

export function NearbyRobots({
  selectedSerial,
  onSelect,
}: {
  selectedSerial: string;
  onSelect: (serial: string) => void;
}): ReactNode {
  useBluetoothScan();
  const { nearbyRobots, failure } = useStore(useServices().scanner.store);
  const { data: fleet } = useFleet();
  if (failure) return <ScanFailureNotice />;

  const newRobots = nearbyRobots.filter(
    ({ serial }) => !fleet?.some((robot) => robot.serial === serial),
  );
  return (
    <CardGroup label="Nearby">
      {newRobots.length === 0 && (
        <ListRow
          icon={BluetoothSearchingIcon}
          tone="neutral"
          title="Searching for robots…"
          description="Not nearby? Enter its serial number and PIN below."
        />
      )}
      {newRobots.map(({ serial, rssi }) => (
        <ListRow
          key={serial}
          icon={BluetoothIcon}
          title={serial}
          description={describeSignal(rssi)}
          trailing={
            serial === selectedSerial ? <Icon icon={CircleCheckIcon} tone="accent" /> : undefined
          }
          onPress={() => onSelect(serial)}
        />
      ))}
    </CardGroup>
  );
}
