/** react-native-keychain 11: one generic password per service, and `false` for a missing one. */
export const keychainItems = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export async function setGenericPassword(username, password, options) {
  keychainItems.set(options.service, { username, password, ...options });
  return { service: options.service, storage: options.storage };
}

export async function getGenericPassword({ service }) {
  return keychainItems.get(service) ?? false;
}

export async function resetGenericPassword({ service }) {
  keychainItems.delete(service);
  return true;
}
