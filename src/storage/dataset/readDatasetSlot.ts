import KDBush from 'kdbush';
import type {Locale, OffsetTable} from '../../domain/dataset/datasetSchema';
import type {DatasetSummary, LocaleDirectory} from '../../domain/dataset/LocaleDirectory';
import type {ScheduleIndex} from '../../domain/schedule/scheduleIndex';
import type {SearchIndex} from '../../domain/search/buildSearchIndex';
import type {KeyValueStore} from '../../services/KeyValueStore';
import {DATASET_FORMAT_VERSION, DATASET_KEYS} from '../storageKeys';

function memoize<Value, Key = void>(load: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = load(key);
    cache.set(key, value);
    return value;
  };
}

/** Marks the slot incomplete, so that the next refresh downloads the dataset again, and returns the error to throw. */
function invalidateSlot(store: KeyValueStore, key: string, cause?: unknown): Error {
  store.remove(DATASET_KEYS.formatVersion);
  return new Error(`Dataset entry "${key}" is missing or unreadable`, {cause});
}

/** Entries are not validated again: they passed the schema before the write, and the store checksums its file. */
function readJson<Value>(store: KeyValueStore, key: string): Value {
  try {
    return JSON.parse(store.getString(key) ?? '') as Value;
  } catch (error) {
    throw invalidateSlot(store, key, error);
  }
}

function readBuffer(store: KeyValueStore, key: string): ArrayBuffer {
  const buffer = store.getBuffer(key);
  if (!buffer) {
    throw invalidateSlot(store, key);
  }
  return buffer;
}

function readOffsetTable(store: KeyValueStore, timezone: string): OffsetTable | undefined {
  const key = DATASET_KEYS.timezonePrefix + timezone;
  return store.getString(key) === undefined ? undefined : readJson<OffsetTable>(store, key);
}

export function isSlotComplete(store: KeyValueStore): boolean {
  return store.getString(DATASET_KEYS.formatVersion) === String(DATASET_FORMAT_VERSION);
}

/** Opens the dataset in store. Returns undefined when the slot is incomplete, and throws when it is unreadable. */
export function readDatasetSlot(store: KeyValueStore): LocaleDirectory | undefined {
  if (!isSlotComplete(store)) {
    return undefined;
  }

  const summary = readJson<DatasetSummary>(store, DATASET_KEYS.summary);
  const spatialIndex = KDBush.from(readBuffer(store, DATASET_KEYS.spatialIndex));
  const getCoordinates = memoize(() => new Float64Array(readBuffer(store, DATASET_KEYS.coordinates)));
  const getLocale = memoize((index: number) => readJson<Locale>(store, `${DATASET_KEYS.localePrefix}${index}`));
  const getIndexesById = memoize(
    () => new Map(readJson<string[]>(store, DATASET_KEYS.localeIds).map((id, localeIndex) => [id, localeIndex])),
  );

  return {
    summary,
    timezoneRules: {get: memoize((timezone: string) => readOffsetTable(store, timezone))},
    getLocale,
    findLocaleById(localeId) {
      const localeIndex = getIndexesById().get(localeId);
      return localeIndex === undefined ? undefined : getLocale(localeIndex);
    },
    getPosition(localeIndex) {
      const coordinates = getCoordinates();
      const lat = coordinates[localeIndex * 2];
      const lon = coordinates[localeIndex * 2 + 1];
      if (lat === undefined || lon === undefined) {
        throw new RangeError(`localeIndex must be below ${summary.localeCount}, received ${localeIndex}`);
      }
      return {lat, lon};
    },
    getSpatialIndex: () => spatialIndex,
    getScheduleIndex: memoize(() => readJson<ScheduleIndex>(store, DATASET_KEYS.scheduleIndex)),
    getSearchIndex: memoize(() => readJson<SearchIndex>(store, DATASET_KEYS.searchIndex)),
  };
}
