import { eventEndpoints } from '@swathline/domain/endpoints/events';
import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '@/adapters/platform';
import { isPermanentRefusal } from './apiClient';

const STALE_TIME_MS = 15_000;
/** Android cannot read a row above 2 MB. */
const MAX_ROW_CHARACTERS = 1_500_000;
/** Change it when a cached response changes shape; the cache is then loaded again. */
const CACHE_FORMAT_VERSION = '1';

/** What the app needs to start and to record without a network. Traces are too large to keep. */
const PERSISTED_ENDPOINTS = [
  robotEndpoints.listRobots,
  siteEndpoints.listSites,
  mappingEndpoints.getMap,
  securityEndpoints.getGeofence,
  historyEndpoints.getConfiguration,
  eventEndpoints.listEvents,
];

interface QueryCache {
  queryClient: QueryClient;
  clearCache: () => Promise<void>;
}

/** Restores a user's cache. Each query has its own row, so no row grows with the fleet's maps. */
export async function openQueryCache(
  storage: KeyValueStorage,
  userId: string,
): Promise<QueryCache> {
  const prefix = `cache:${userId}`;
  const persister = experimental_createQueryPersister({
    prefix,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) =>
        value.length <= MAX_ROW_CHARACTERS ? storage.setItem(key, value) : storage.removeItem(key),
      removeItem: (key) => storage.removeItem(key),
      async entries() {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        return Promise.all(
          keys.map(async (key): Promise<[string, string]> => [
            key,
            (await storage.getItem(key)) ?? '',
          ]),
        );
      },
    },
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isPermanentRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const { url } of PERSISTED_ENDPOINTS) {
    queryClient.setQueryDefaults([url], { persister: persister.persisterFn, gcTime: Infinity });
  }
  await persister.restoreQueries(queryClient);

  return {
    queryClient,
    async clearCache() {
      queryClient.clear();
      await persister.removeQueries();
    },
  };
}
