/** Synchronous persistent storage. Writes throw on failure. There are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getBuffer(key: string): ArrayBuffer | undefined;
  getAllKeys(): string[];
  set(key: string, value: string | ArrayBuffer): void;
  remove(key: string): void;
  clearAll(): void;
  /** Releases the disk space that the store reserved for growth. */
  trim(): void;
}

export interface StoreOptions {
  id: string;
  /** What a corrupt store keeps: every entry that is still readable, or nothing. */
  onCorruption: 'recover' | 'discard';
}

export interface StorageProvider {
  /** Stores that are opened with the same id share their contents. */
  openStore(options: StoreOptions): KeyValueStore;
}
