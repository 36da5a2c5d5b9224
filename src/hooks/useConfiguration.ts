import { historyEndpoints } from '@swathline/domain/endpoints/history';
import type { Configuration } from '@swathline/domain/schemas/configuration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApi';
import { useConnectedValue } from './useBluetooth';

/** Profiles and schedule from the robot itself while it is connected, and otherwise from the cloud. */
export function useConfiguration(
  robotId: string,
): Pick<UseQueryResult<Configuration>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useApiQuery(historyEndpoints.getConfiguration, {
    params: { id: robotId },
  });
  return { data: useConnectedValue(robotId, 'configuration') ?? data, error, refetch };
}
