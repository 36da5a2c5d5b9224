import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import type { Geofence } from '@swathline/domain/schemas/geofence';
import type { RobotMap } from '@swathline/domain/schemas/mapping';
import type { Robot } from '@swathline/domain/schemas/robots';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createGeofenceQuery, createMapQuery, createQuery } from '@/lib/api/queries';
import { useApiQuery } from './useApi';
import { useServices } from './useServices';

export function useFleet(): UseQueryResult<Robot[]> {
  return useQuery({
    ...createQuery(useServices().api, robotEndpoints.listRobots, {}),
    select: ({ items }) => items,
  });
}

/** Reads the robot from the live fleet. A removed robot is not in it, and is requested by id. */
export function useRobotQuery(robotId: string): UseQueryResult<Robot | undefined> {
  const fleetRobot = useQuery({
    ...createQuery(useServices().api, robotEndpoints.listRobots, {}),
    select: ({ items }) => items.find(({ id }) => id === robotId),
  });
  const isOutsideFleet = fleetRobot.isSuccess && !fleetRobot.data;
  const requestedRobot = useApiQuery(
    robotEndpoints.getRobot,
    { params: { id: robotId } },
    isOutsideFleet,
  );
  return isOutsideFleet ? requestedRobot : fleetRobot;
}

export function useRobotMap(robotId: string): UseQueryResult<RobotMap> {
  return useQuery(createMapQuery(useServices().api, robotId));
}

/** Without `version`, the current geofence. */
export function useGeofence(robotId: string, version?: number): UseQueryResult<Geofence> {
  return useQuery(createGeofenceQuery(useServices().api, robotId, version));
}
