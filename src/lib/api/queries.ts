import type { Endpoint, EndpointInput, EndpointOutput } from '@swathline/domain/endpoints/endpoint';
import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { securityEndpoints } from '@swathline/domain/endpoints/security';
import type { Geofence } from '@swathline/domain/schemas/geofence';
import type { RobotMap } from '@swathline/domain/schemas/mapping';
import type { Page } from '@swathline/domain/schemas/primitives';
import type { Robot } from '@swathline/domain/schemas/robots';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './apiClient';

export interface ApiQuery<Data> {
  queryKey: readonly [url: string, input: object];
  queryFn: () => Promise<Data>;
}

const FLEET_QUERY_KEY = [robotEndpoints.listRobots.url, {}] as const;

export function createQuery<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: EndpointInput<E>,
): ApiQuery<EndpointOutput<E>> {
  return { queryKey: [endpoint.url, input], queryFn: () => api.request(endpoint, input) };
}

export function createMapQuery(api: ApiClient, id: string): ApiQuery<RobotMap> {
  return createQuery(api, mappingEndpoints.getMap, {
    params: { id },
    querystring: { simplified: true },
  });
}

export function createGeofenceQuery(
  api: ApiClient,
  id: string,
  version?: number,
): ApiQuery<Geofence> {
  return createQuery(api, securityEndpoints.getGeofence, {
    params: { id },
    querystring: { version },
  });
}

export function getCachedData<Data>(
  queryClient: QueryClient,
  { queryKey }: ApiQuery<Data>,
): Data | undefined {
  return queryClient.getQueryData<Data>(queryKey);
}

export function getCachedFleet(queryClient: QueryClient): Robot[] {
  return queryClient.getQueryData<Page<Robot>>(FLEET_QUERY_KEY)?.items ?? [];
}

export function getCachedRobot(queryClient: QueryClient, robotId: string): Robot | undefined {
  return getCachedFleet(queryClient).find(({ id }) => id === robotId);
}

export function onFleetChange(queryClient: QueryClient, listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (isSuccess && event.query.queryHash === hashKey(FLEET_QUERY_KEY)) listener();
  });
}

/** Adds, replaces or removes one robot. The others keep their identity, so their cards do not render. */
export function updateCachedRobot(queryClient: QueryClient, robot: Robot): void {
  queryClient.setQueryData<Page<Robot>>(FLEET_QUERY_KEY, (fleet) => {
    if (!fleet) return undefined;
    const robotsById = new Map(fleet.items.map((item) => [item.id, item]));
    if (robot.removedAt) robotsById.delete(robot.id);
    else robotsById.set(robot.id, robot);
    return { ...fleet, items: [...robotsById.values()] };
  });
}

/** Reloads the robot's own records, and the event and site lists that may hold them. */
export function invalidateRobotRecords(queryClient: QueryClient, robotId: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [url], queryHash, state }) =>
      // A fleet request that is under way may predate the change.
      (queryHash === hashKey(FLEET_QUERY_KEY) && state.fetchStatus === 'fetching') ||
      queryHash.includes(robotId) ||
      /^\/(events|sites)/.test(String(url)),
  });
}
