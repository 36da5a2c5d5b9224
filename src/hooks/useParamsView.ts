import type { Robot } from '@swathline/domain/schemas/robots';
import { useStore } from 'zustand';
import { deriveParamsView, type ParamsView } from '@/store/mapping/paramsView';
import { useConnectedValue } from './useBluetooth';
import { useServices } from './useServices';

export function useParamsView(robot: Robot): ParamsView {
  const writes = useStore(useServices().writeQueue.store);
  const robotParams = useConnectedValue(robot.id, 'params');
  // The server learns of accepted values only from the robot's next report.
  const accepted = useConnectedValue(robot.id, 'acceptedParams');
  const knownParams =
    accepted && accepted.version > robot.params.version
      ? { ...robot.params, ...accepted }
      : robot.params;
  return deriveParamsView(knownParams, writes, robotParams);
}
