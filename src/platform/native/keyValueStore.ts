import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValuePair, KeyValueStore } from '../keyValueStore';

/** AsyncStorage rejects an empty batch, so each method returns early for one. */
export function createNativeKeyValueStore(): KeyValueStore {
  return {
    getKeys: () => AsyncStorage.getAllKeys(),
    async getItems(keys) {
      if (keys.length === 0) return [];
      const pairs = await AsyncStorage.multiGet(keys);
      return pairs.filter((pair): pair is KeyValuePair => typeof pair[1] === 'string');
    },
    async setItems(pairs) {
      if (pairs.length === 0) return;
      await AsyncStorage.multiSet(pairs);
    },
    async removeItems(keys) {
      if (keys.length === 0) return;
      await AsyncStorage.multiRemove(keys);
    },
  };
}
