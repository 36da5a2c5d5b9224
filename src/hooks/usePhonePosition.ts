import type { LatLon } from '@swathline/domain/schemas/primitives';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAction } from './useAction';
import { useServices } from './useServices';

const QUERY_KEY = ['phonePosition'];
const REFRESH_INTERVAL_MS = 15_000;

export interface PhonePosition {
  position: LatLon | null;
  /** Prompts for permission. */
  requestPosition: () => void;
  /** True after a request that gave no position. */
  isUnavailable: boolean;
}

export function usePhonePosition(): PhonePosition {
  const { adapters, queryClient } = useServices();
  const { data: position = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => adapters.location.getPosition(false),
    refetchInterval: REFRESH_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  const request = useAction(async () =>
    queryClient.setQueryData(QUERY_KEY, await adapters.location.getPosition(true)),
  );
  return {
    position,
    requestPosition: request.run,
    isUnavailable: !position && !request.isPending && request.status !== 'idle',
  };
}
