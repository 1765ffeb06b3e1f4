import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecureStorage } from '../storage';

// The default, WHEN_UNLOCKED, fails in a background task that runs while the phone is locked.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const keyValueStorage: KeyValueStorage = {
  ...AsyncStorage,
  // AsyncStorage throws on an empty array.
  async multiSet(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
};
