import { securityEndpoints } from '@swathline/domain/endpoints/security';
import type { Robot } from '@swathline/domain/schemas/robots';
import type { Position } from '@swathline/domain/schemas/telemetry';
import { useEffect } from 'react';
import { useApiQuery } from './useApi';

/** The trail of the active theft mode. It is read again whenever the stream brings a position. */
export function useTheftTrail({ id, theftMode, status }: Robot): Position[] {
  const isActive = theftMode !== null;
  const positionAt = status?.positionAt;
  const { data, refetch, isSuccess } = useApiQuery(
    securityEndpoints.getTheftTrail,
    { params: { id } },
    isActive,
  );
  useEffect(() => {
    if (isActive && isSuccess) void refetch();
  }, [isActive, isSuccess, positionAt, refetch]);
  return isActive && data ? data.items : [];
}
