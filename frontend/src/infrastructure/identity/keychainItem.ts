import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

interface KeychainItem<T> {
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value in the iOS keychain or under an Android Keystore key. */
export function createKeychainItem<T>(name: string): KeychainItem<T> {
  const service = `app.readingfocus.${name}`;
  return {
    async load() {
      const item = await getGenericPassword({ service });
      return item ? (JSON.parse(item.password) as T) : null;
    },
    async save(value) {
      await setGenericPassword(name, JSON.stringify(value), {
        service,
        // Readable by a sync that outlasts the screen lock, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
