import type { EventType, Severity } from '@swathline/domain/schemas/events';
import type { Tone } from '@/theme/tokens';
import {
  BatteryLowIcon,
  CloudOffIcon,
  FanIcon,
  FenceIcon,
  type IconComponent,
  MoveUpIcon,
  Rotate3dIcon,
  SatelliteIcon,
  SirenIcon,
} from '../ui/icons';

export const EVENT_ICONS: Record<EventType, IconComponent> = {
  geofence: FenceIcon,
  theft: SirenIcon,
  lift: MoveUpIcon,
  tilt: Rotate3dIcon,
  blade: FanIcon,
  lostFix: SatelliteIcon,
  offline: CloudOffIcon,
  lowBattery: BatteryLowIcon,
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: 'danger',
  warning: 'warning',
  info: 'neutral',
};
