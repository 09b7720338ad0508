import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import { STORAGE_FORMAT_VERSION } from '@/services/storage/storage';

export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name,
    version: STORAGE_FORMAT_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    // No format version has changed the shape of these stores.
    migrate: (state) => state as State,
  };
}
