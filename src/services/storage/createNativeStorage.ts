import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './storage';

export function createNativeStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(keyPrefix + key),
    setItem: (key, value) => AsyncStorage.setItem(keyPrefix + key, value),
  };
}
