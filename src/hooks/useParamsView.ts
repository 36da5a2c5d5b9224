import type { Robot } from '@swathline/domain/schemas/robots';
import { useStore } from 'zustand';
import { deriveParamsView, type ParamsView } from '@/store/mapping/paramsView';
import { useConnectedValue } from './useBluetooth';
import { useServices } from './useServices';

export function useParamsView(robot: Robot): ParamsView {
  const writes = useStore(useServices().writeQueue.store);
  const robotParams = useConnectedValue(robot.id, 'params');
  // The server learns of accepted values only from the robot's next report.
  const isAccepted = useConnectedValue(robot.id, 'areParamsAccepted');
  return deriveParamsView(
    isAccepted ? { ...robot.params, ...robotParams } : robot.params,
    writes,
    robotParams,
  );
}
