import type { BaseMap } from '@/adapters/mapView';
import type { KeyValueStorage } from '@/adapters/platform';
import type { UnitSystem } from '@/lib/format/units';
import { createStoredValue } from '@/lib/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  unitSystem: UnitSystem;
  baseMap: BaseMap;
}

export function loadPreferences(storage: KeyValueStorage): Promise<PersistedStore<Preferences>> {
  return loadPersistedStore(createStoredValue<Preferences>(storage, 'preferences'), {
    theme: 'system',
    unitSystem: 'metric',
    baseMap: 'satellite',
  });
}
