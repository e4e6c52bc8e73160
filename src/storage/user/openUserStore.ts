import type {KeyValueStore, StorageProvider} from '../../services/KeyValueStore';
import {USER_FORMAT_VERSION, USER_KEYS, USER_STORE} from '../storageKeys';
import type {ZodType} from 'zod';

/** JSON values in the user store. Writes throw on failure. */
export interface UserStore {
  /** Returns undefined when the value is absent or does not match schema. An unreadable value stays in the store. */
  readValue<Value>(key: string, schema: ZodType<Value>): Value | undefined;
  /** Returns every readable value whose key starts with keyPrefix. */
  readValues<Value>(keyPrefix: string, schema: ZodType<Value>): Value[];
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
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

export function openUserStore(storage: StorageProvider): UserStore {
  const store = storage.openStore(USER_STORE);

  return {
    readValue: (key, schema) => readValue(store, key, schema),

    readValues: (keyPrefix, schema) =>
      store
        .getAllKeys()
        .filter(key => key.startsWith(keyPrefix))
        .map(key => readValue(store, key, schema))
        .filter(value => value !== undefined),

    writeValue(key, value) {
      if (store.getString(USER_KEYS.formatVersion) === undefined) {
        store.set(USER_KEYS.formatVersion, String(USER_FORMAT_VERSION));
      }
      store.set(key, JSON.stringify(value));
    },

    removeValue: key => store.remove(key),
  };
}
