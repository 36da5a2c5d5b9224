import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '@/adapters/adapters';
import type { ApiClient } from '@/lib/api/apiClient';
import { createStoredValue } from '@/lib/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

/** What every service of a signed-in user depends on. */
export interface UserContext {
  userId: string;
  adapters: Adapters;
  api: ApiClient;
  queryClient: QueryClient;
}

/** State under the user's id. It outlasts a sign-out, and no other account reads it. */
export function loadUserStore<State>(
  { adapters, userId }: UserContext,
  name: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  return loadPersistedStore(createStoredValue<State>(adapters.storage, userId, name), defaultState);
}
