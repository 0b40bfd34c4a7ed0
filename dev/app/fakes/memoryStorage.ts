import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../../../frontend/src/services/storage/keyValueStore';

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `keys.length (${keys.length}) must be <= ${MAX_KEYS_PER_CALL}`,
    );
  }
}

function createMemoryStore(): KeyValueStore {
  const entries = new Map<string, string>();
  return {
    getAllKeys: async () => [...entries.keys()],
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async setMany(newEntries) {
      assertKeyCount(Object.keys(newEntries));
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => entries.delete(key));
    },
    clear: async () => entries.clear(),
  };
}

/** An `openKeyValueStore` that keeps every store in memory and enforces Android's limit on keys per call. */
export function createMemoryStorage(): (name: string) => KeyValueStore {
  const stores = new Map<string, KeyValueStore>();
  return name => {
    const store = stores.get(name) ?? createMemoryStore();
    stores.set(name, store);
    return store;
  };
}
