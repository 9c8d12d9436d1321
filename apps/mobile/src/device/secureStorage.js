import * as SecureStore from 'expo-secure-store';

// With the default, WHEN_UNLOCKED, the background task could not read the token on a locked iPhone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  getItem: key => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
