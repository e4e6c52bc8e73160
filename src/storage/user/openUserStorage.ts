import type {ZodType} from 'zod';
import {
  favoriteSchema,
  reminderSchema,
  visitSchema,
  type Favorite,
  type Reminder,
  type Visit,
} from '../../domain/saved/savedRecords';
import {settingsSchema, type Settings} from '../../domain/settings/settingsSchema';
import type {KeyValueStore, StorageProvider} from '../../services/KeyValueStore';
import {USER_FORMAT_VERSION, USER_KEYS, USER_STORE} from '../storageKeys';

export interface RecordCollection<SavedRecord> {
  /** Skips an unreadable record and leaves it in the store. */
  readAll(): SavedRecord[];
  writeRecord(id: string, record: SavedRecord): void;
  removeRecord(id: string): void;
}

/** Everything the user has stored. Writes are immediate and throw on failure. */
export interface UserStorage {
  favorites: RecordCollection<Favorite>;
  visits: RecordCollection<Visit>;
  reminders: RecordCollection<Reminder>;
  /** Takes each absent or unreadable setting from defaults. */
  readSettings(defaults: Settings): Settings;
  writeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void;
}

function readValue<Value>(store: KeyValueStore, key: string, schema: ZodType<Value>): Value | undefined {
  const json = store.getString(key);
  if (json === undefined) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Skipped unreadable user store entry "${key}"`, error);
    return undefined;
  }
}

function writeValue(store: KeyValueStore, key: string, value: unknown): void {
  if (store.getString(USER_KEYS.formatVersion) === undefined) {
    store.set(USER_KEYS.formatVersion, String(USER_FORMAT_VERSION));
  }
  store.set(key, JSON.stringify(value));
}

function createCollection<SavedRecord>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: ZodType<SavedRecord>,
): RecordCollection<SavedRecord> {
  return {
    readAll: () =>
      store
        .getAllKeys()
        .filter(key => key.startsWith(keyPrefix))
        .map(key => readValue(store, key, schema))
        .filter(record => record !== undefined),
    writeRecord: (id, record) => writeValue(store, keyPrefix + id, schema.parse(record)),
    removeRecord: id => store.remove(keyPrefix + id),
  };
}

export function openUserStorage(storage: StorageProvider): UserStorage {
  const store = storage.openStore(USER_STORE);

  return {
    favorites: createCollection(store, USER_KEYS.favoritePrefix, favoriteSchema),
    visits: createCollection(store, USER_KEYS.visitPrefix, visitSchema),
    reminders: createCollection(store, USER_KEYS.reminderPrefix, reminderSchema),

    readSettings(defaults) {
      const readSetting = (name: keyof Settings) =>
        readValue<unknown>(store, USER_KEYS.settingPrefix + name, settingsSchema.shape[name]) ?? defaults[name];
      const names = settingsSchema.keyof().options;
      return settingsSchema.parse(Object.fromEntries(names.map(name => [name, readSetting(name)])));
    },

    writeSetting: (name, value) => writeValue(store, USER_KEYS.settingPrefix + name, value),
  };
}
