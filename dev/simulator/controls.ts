import { fixTypeSchema } from '@swathline/domain/schemas/telemetry';
import { BOUNDARY_STYLES } from '../airfield/routes';
import type { SimulatedDevice } from './SimulatedDevice';

export interface Control {
  group: string;
  label: string;
  isSelected?: boolean;
  run: () => unknown;
}

export function createChoice<Value extends string>(
  group: string,
  values: readonly Value[],
  current: Value,
  select: (value: Value) => unknown,
): Control[] {
  return values.map((value) => ({
    group,
    label: value,
    isSelected: value === current,
    run: () => select(value),
  }));
}

function createSwitch(
  group: string,
  [onLabel, offLabel]: [string, string],
  isOn: boolean,
  setIsOn: (isOn: boolean) => unknown,
): Control[] {
  return createChoice(group, [onLabel, offLabel], isOn ? onLabel : offLabel, (label) =>
    setIsOn(label === onLabel),
  );
}

export function listDeviceControls(device: SimulatedDevice): Control[] {
  const { robot, peripheral, motion } = device;
  const { params, reading } = robot;
  return [
    {
      group: 'Movement',
      label: 'mow',
      isSelected: reading.state === 'mowing',
      run: () => motion.startMowing(),
    },
    {
      group: 'Movement',
      label: 'leave the geofence',
      isSelected: reading.state === 'paused',
      run: () => motion.leaveGeofence(),
    },
    {
      group: 'Movement',
      label: 'simulate a theft',
      isSelected: reading.state === 'error',
      run: () => motion.startTheft(),
    },
    ...createSwitch('Bluetooth', ['in range', 'out of range'], peripheral.isInRange, (isInRange) =>
      peripheral.setInRange(isInRange),
    ),
    ...createChoice('Fix', fixTypeSchema.options, reading.fixType, (fixType) =>
      robot.updateReading({ fixType }),
    ),
    ...createChoice(
      'Next boundary',
      BOUNDARY_STYLES,
      motion.boundaryStyle,
      (style) => (motion.boundaryStyle = style),
    ),
    ...createSwitch(
      'Lift sensor',
      ['lifted', 'on the ground'],
      Boolean(reading.faults?.includes('lift')),
      (isLifted) => robot.updateReading({ faults: isLifted ? ['lift'] : [] }),
    ),
    ...createSwitch(
      'Telemetry',
      ['reporting', 'stopped'],
      device.isReporting,
      (isReporting) => (device.isReporting = isReporting),
    ),
    ...createSwitch('Subscription', ['active', 'ended'], device.isSubscribed, (isSubscribed) =>
      device.setSubscribed(isSubscribed),
    ),
    {
      group: 'Parameters',
      label: 'change on the robot',
      run: () =>
        robot.applyParams({
          ...params,
          edgeOverlapCm: (params.edgeOverlapCm + 5) % 30,
          version: params.version + 1,
        }),
    },
  ];
}
