import type { Adapters } from '@/adapters/adapters';
import { AuthService } from './AuthService';
import type { PersistedStore } from './persistedStore';
import { loadPreferences, type Preferences } from './preferences';

export interface AppServices {
  adapters: Adapters;
  preferences: PersistedStore<Preferences>;
  auth: AuthService;
}

export async function startAppServices(adapters: Adapters): Promise<AppServices> {
  const preferences = await loadPreferences(adapters.storage);
  const auth = new AuthService(adapters);
  await auth.restoreSession();
  return { adapters, preferences, auth };
}
