import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useLiveStatus } from '@/hooks/useLiveStatus';
import type { RobotConnection } from '@/lib/robotConnection';
import { Badge, type BadgeProps } from '../ui/Badge';
import { BluetoothIcon, CloudIcon, CloudOffIcon } from '../ui/icons';

const BADGES: Record<RobotConnection, BadgeProps> = {
  ble: { label: 'BLE', tone: 'accent', icon: BluetoothIcon },
  cloud: { label: 'Cloud', tone: 'accent', icon: CloudIcon },
  offline: { label: 'Offline', tone: 'neutral', icon: CloudOffIcon },
};

export function ConnectionBadge({ robot }: { robot: Robot }): ReactNode {
  return <Badge {...BADGES[useLiveStatus(robot).connection]} />;
}
