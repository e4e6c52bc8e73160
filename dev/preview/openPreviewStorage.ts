import {clear, entries, setMany} from 'idb-keyval';
import {z} from 'zod';
import {DATASET_STATE_STORE, USER_STORE} from '../../src/storage/storageKeys';
import {createMemoryStorage, type MemoryStorage, type StoreEntries} from '../fakes/createMemoryStorage';

function loadUserEntries(): StoreEntries {
  const entriesSchema = z.array(z.tuple([z.string(), z.string()]));
  return new Map(entriesSchema.parse(JSON.parse(localStorage.getItem(USER_STORE.id) ?? '[]')));
}

/**
 * Returns memory storage that survives a reload. The dataset is too large for localStorage and goes to IndexedDB.
 * The user store goes to localStorage, whose writes are synchronous, so a reload straight after a change keeps it.
 */
export async function openPreviewStorage(isFull: boolean): Promise<MemoryStorage> {
  const userEntries = loadUserEntries();
  const storage = createMemoryStorage(
    new Map([...(await entries<string, StoreEntries>()), [USER_STORE.id, userEntries]]),
  );
  const changedStoreIds = new Set<string>();

  const flushChanges = () => {
    void setMany([...changedStoreIds].map(storeId => [storeId, storage.stores.get(storeId)]));
    changedStoreIds.clear();
  };

  storage.beforeWrite = storeId => {
    if (isFull) {
      throw new Error(`No space left for store "${storeId}"`);
    }
    if (storeId === USER_STORE.id) {
      queueMicrotask(() => localStorage.setItem(USER_STORE.id, JSON.stringify([...userEntries])));
      return;
    }
    changedStoreIds.add(storeId);
    // Every refresh ends with a write to the state store, so a dataset is copied once rather than per batch.
    if (storeId === DATASET_STATE_STORE.id) {
      queueMicrotask(flushChanges);
    }
  };
  return storage;
}

export async function clearPreviewStorage(): Promise<void> {
  localStorage.clear();
  await clear();
}
