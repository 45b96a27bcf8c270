import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStore, SecureStore } from '@/types/coreAdapters';

const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeyValueStore(): KeyValueStore {
  return createAsyncStorage('quadrat');
}

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
