import type {Dataset} from '../../domain/dataset/datasetSchema';
import type {LocaleDirectory} from '../../domain/dataset/LocaleDirectory';
import type {KeyValueStore, StorageProvider} from '../../services/KeyValueStore';
import {DATASET_SLOT_STORES, DATASET_STATE_KEYS, DATASET_STATE_STORE, type DatasetSlot} from '../storageKeys';
import {isSlotComplete, readDatasetSlot} from './readDatasetSlot';
import {writeDatasetSlot, type DatasetRelease} from './writeDatasetSlot';

export interface DatasetStorage {
  /** Returns undefined when no readable dataset is stored. */
  getDirectory(): LocaleDirectory | undefined;
  /** Returns undefined after a fallback to the older slot, and once an entry has proved unreadable. */
  getIntactDirectory(): LocaleDirectory | undefined;
  /** Atomic: after a failure or a process exit, the previous dataset is still the active one. */
  replaceDataset(dataset: Dataset, release: DatasetRelease): Promise<LocaleDirectory>;
  /** Returns when the host last confirmed that the stored dataset is current. */
  getLastSyncMs(): number | undefined;
  setLastSyncMs(timestampMs: number): void;
}

interface ActiveDataset {
  slot: DatasetSlot;
  store: KeyValueStore;
  directory: LocaleDirectory;
}

const getOtherSlot = (slot: DatasetSlot): DatasetSlot => (slot === 'a' ? 'b' : 'a');

function openSlot(storage: StorageProvider, slot: DatasetSlot): ActiveDataset | undefined {
  try {
    const store = storage.openStore(DATASET_SLOT_STORES[slot]);
    const directory = readDatasetSlot(store);
    return directory && {slot, store, directory};
  } catch (error) {
    console.warn(`Dataset slot "${slot}" is unreadable`, error);
    return undefined;
  }
}

export function openDatasetStorage(storage: StorageProvider): DatasetStorage {
  const stateStore = storage.openStore(DATASET_STATE_STORE);
  const getLatestSlot = () => (stateStore.getString(DATASET_STATE_KEYS.activeSlot) === 'b' ? 'b' : 'a');
  let active = openSlot(storage, getLatestSlot()) ?? openSlot(storage, getOtherSlot(getLatestSlot()));

  return {
    getDirectory: () => active?.directory,

    getIntactDirectory: () =>
      active?.slot === getLatestSlot() && isSlotComplete(active.store) ? active.directory : undefined,

    async replaceDataset(dataset, release) {
      const slot = active ? getOtherSlot(active.slot) : getLatestSlot();
      await writeDatasetSlot(storage.openStore(DATASET_SLOT_STORES[slot]), dataset, release);

      const replacement = openSlot(storage, slot);
      if (!replacement) {
        throw new Error(`Dataset version "${release.version}" could not be read back from slot "${slot}"`);
      }
      stateStore.set(DATASET_STATE_KEYS.activeSlot, slot);
      active = replacement;
      return replacement.directory;
    },

    getLastSyncMs() {
      // After a fallback to the other slot, the stored time belongs to a newer dataset than the active one.
      if (active?.slot !== getLatestSlot()) {
        return undefined;
      }
      const lastSyncMs = Date.parse(stateStore.getString(DATASET_STATE_KEYS.lastSyncAt) ?? '');
      return Number.isNaN(lastSyncMs) ? undefined : lastSyncMs;
    },

    setLastSyncMs: timestampMs => stateStore.set(DATASET_STATE_KEYS.lastSyncAt, new Date(timestampMs).toISOString()),
  };
}
