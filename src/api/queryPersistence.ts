import { MS_PER_DAY } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import {
  createUserKey,
  removeStoredValue,
  STORAGE_FORMAT_VERSION,
} from '@/services/storage/storage';
import { getSessionUserId } from '@/stores/sessionStore';

const CACHE_NAME = 'queries';
const ERROR_KEYS = ['error', 'failureReason', 'fetchFailureReason'];

/** Spread into a query's options to keep its data on the device, for a start without signal. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** For a query with an entry for each round, which would otherwise fill the device's storage. */
export const RECENT_QUERY_OPTIONS = {
  meta: { isPersisted: true, maxAgeMs: 14 * MS_PER_DAY },
  gcTime: Infinity,
};

/** For a query that is useless on the next day. */
export const TODAY_QUERY_OPTIONS = {
  meta: { isPersisted: true, maxAgeMs: MS_PER_DAY },
  gcTime: MS_PER_DAY,
};

function shouldPersistQuery({ meta, state }: Query): boolean {
  const ageMs = Date.now() - state.dataUpdatedAt;
  const isTooOld = typeof meta?.maxAgeMs === 'number' && ageMs > meta.maxAgeMs;
  return meta?.isPersisted === true && state.data !== undefined && !isTooOld;
}

/** Omits errors: an Axios error serializes its request, whose headers hold the session token. */
function serializeCache(cache: PersistedClient): string {
  return JSON.stringify(cache, (key, value: unknown) => (ERROR_KEYS.includes(key) ? null : value));
}

export function createQueryPersistOptions(
  userId: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: async (key: string, value: string): Promise<void> => {
      // Writes are throttled, so one can follow a sign-out that has already removed the cache.
      if (getSessionUserId() === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister(
      userId
        ? { storage, key: createUserKey(userId, CACHE_NAME), serialize: serializeCache }
        : { storage: null },
    ),
    buster: String(STORAGE_FORMAT_VERSION),
    maxAge: Infinity,
    // A restored query that no screen has used yet would otherwise be dropped after 5 minutes.
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: shouldPersistQuery,
    },
  };
}

export function removePersistedQueries(userId: string): Promise<void> {
  return removeStoredValue(createUserKey(userId, CACHE_NAME));
}
