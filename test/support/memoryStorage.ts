/** `beforeWrite` lets a test observe or fail each write. */
export function createMemoryStorage(entries = []) {
  const storage = {
    values: new Map(entries),
    beforeWrite: () => {},
    getItem: async (key) => storage.values.get(key) ?? null,
    getAllKeys: async () => [...storage.values.keys()],
    async setItem(key, value) {
      storage.beforeWrite(key, value);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key);
      storage.values.delete(key);
    },
  };
  return storage;
}
