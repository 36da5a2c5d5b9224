import type { SyncState } from '@swathline/domain/schemas/params';
import type { Robot, RobotStatus } from '@swathline/domain/schemas/robots';
import type { FixType, RobotState } from '@swathline/domain/schemas/telemetry';
import type { Tone } from '@/theme/tokens';
import {
  BatteryChargingIcon,
  BatteryFullIcon,
  BatteryLowIcon,
  BatteryMediumIcon,
  type IconComponent,
} from '../ui/icons';

export const LOW_BATTERY_PCT = 20;
const FULL_BATTERY_PCT = 80;

interface Appearance {
  value: string;
  tone: Tone;
}

export const ROBOT_STATES: Record<RobotState, Appearance> = {
  idle: { value: 'Idle', tone: 'neutral' },
  mowing: { value: 'Mowing', tone: 'success' },
  returning: { value: 'Returning', tone: 'accent' },
  charging: { value: 'Charging', tone: 'accent' },
  paused: { value: 'Paused', tone: 'warning' },
  error: { value: 'Fault', tone: 'danger' },
  theft: { value: 'Theft', tone: 'danger' },
};

export const FIX_TYPES: Record<FixType, Appearance> = {
  fixed: { value: 'RTK fixed', tone: 'success' },
  float: { value: 'RTK float', tone: 'warning' },
  single: { value: 'GNSS only', tone: 'warning' },
  none: { value: 'No fix', tone: 'danger' },
};

export const SYNC_STATES: Record<SyncState, Appearance> = {
  synced: { value: 'Synced', tone: 'success' },
  pending: { value: 'Pending', tone: 'warning' },
  failed: { value: 'Failed', tone: 'danger' },
};

export function getBatteryIcon({ charging, batteryPct }: RobotStatus): IconComponent {
  if (charging) return BatteryChargingIcon;
  if (batteryPct <= LOW_BATTERY_PCT) return BatteryLowIcon;
  return batteryPct >= FULL_BATTERY_PCT ? BatteryFullIcon : BatteryMediumIcon;
}

export function getAlarmTone({ hasCriticalAlarm }: Robot): Tone {
  return hasCriticalAlarm ? 'danger' : 'warning';
}
