import type { SecureStorage } from '@/adapters/platform';

/** A change of any stored shape needs a new version here, and a migration from the old keys. */
const FORMAT_VERSION = 'v1';

export interface StoredValue<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** One JSON value. The key's parts are joined by dots, which the keychain accepts. */
export function createStoredValue<Value>(
  storage: SecureStorage,
  ...keyParts: (string | number)[]
): StoredValue<Value> {
  const key = [FORMAT_VERSION, ...keyParts].join('.');
  return {
    read: async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null,
    write: (value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}
