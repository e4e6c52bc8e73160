import type {KeyValueStore, StorageProvider} from '../../src/services/KeyValueStore';

export type StoreEntries = Map<string, string | ArrayBuffer>;

export interface MemoryStorage extends StorageProvider {
  /** Contents by store id. */
  stores: Map<string, StoreEntries>;
  /** Called before each write. Throwing from it fails the write. */
  beforeWrite: (storeId: string) => void;
}

export function createMemoryStorage(stores = new Map<string, StoreEntries>()): MemoryStorage {
  const storage: MemoryStorage = {
    stores,
    beforeWrite: () => {},
    openStore({id}): KeyValueStore {
      const entries: StoreEntries = stores.get(id) ?? new Map<string, string | ArrayBuffer>();
      stores.set(id, entries);

      return {
        getString(key) {
          const value = entries.get(key);
          return typeof value === 'string' ? value : undefined;
        },
        getBuffer(key) {
          const value = entries.get(key);
          // MMKV returns a copy.
          return typeof value === 'string' ? undefined : value?.slice(0);
        },
        getAllKeys: () => [...entries.keys()],
        set(key, value) {
          storage.beforeWrite(id);
          entries.set(key, value);
        },
        remove(key) {
          storage.beforeWrite(id);
          entries.delete(key);
        },
        clearAll() {
          storage.beforeWrite(id);
          entries.clear();
        },
        trim: () => storage.beforeWrite(id),
      };
    },
  };
  return storage;
}
