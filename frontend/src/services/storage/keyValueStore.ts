/** The part of async-storage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** async-storage binds one SQLite variable per key, and older Android allows 999. */
export const MAX_KEYS_PER_CALL = 900;
