import type {StoreOptions} from '../services/KeyValueStore';

/** Version of the user store's layout. A change needs a migration and a fixture of the previous version. */
export const USER_FORMAT_VERSION = 1;

/** Settings, favorites, visits and reminders: one JSON value per key, so that one bad value affects no other. */
export const USER_STORE: StoreOptions = {id: 'user', onCorruption: 'recover'};

export const USER_KEYS = {
  formatVersion: 'formatVersion',
  settingPrefix: 'setting:',
  favoritePrefix: 'favorite:',
  visitPrefix: 'visit:',
  reminderPrefix: 'reminder:',
} as const;

/** Version of a dataset slot's layout. A change needs a migration, so that an update does not need a connection. */
export const DATASET_FORMAT_VERSION = 1;

export type DatasetSlot = 'a' | 'b';

/** A refresh writes the inactive slot, then switches DATASET_STATE_KEYS.activeSlot. */
export const DATASET_SLOT_STORES: Record<DatasetSlot, StoreOptions> = {
  a: {id: 'dataset-a', onCorruption: 'discard'},
  b: {id: 'dataset-b', onCorruption: 'discard'},
};

export const DATASET_KEYS = {
  /** Written last: a slot without it is incomplete. */
  formatVersion: 'formatVersion',
  summary: 'summary',
  localeIds: 'localeIds',
  coordinates: 'coordinates',
  spatialIndex: 'spatialIndex',
  scheduleIndex: 'scheduleIndex',
  searchIndex: 'searchIndex',
  /** Followed by the localeIndex. */
  localePrefix: 'locale:',
  /** Followed by the IANA zone name. */
  timezonePrefix: 'timezone:',
} as const;

export const DATASET_STATE_STORE: StoreOptions = {id: 'dataset-state', onCorruption: 'recover'};

export const DATASET_STATE_KEYS = {
  activeSlot: 'activeSlot',
  lastSyncAt: 'lastSyncAt',
} as const;
