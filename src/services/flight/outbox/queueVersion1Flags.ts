import type { Timestamp } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserKey } from '../../storage/storage';
import type { FlagChange } from './operations';
import type { Outbox } from './outbox';

interface Version1QueryCache {
  clientState: { mutations: { state: { variables: FlagChange; submittedAt: Timestamp } }[] };
}

/** Format version 1 kept unsent flags in the query cache. Moves them, and discards that cache. */
export async function queueVersion1Flags(userId: string, outbox: Outbox): Promise<void> {
  const key = createUserKey(userId, 'query-cache');
  const json = await AsyncStorage.getItem(key);
  if (json === null) return;
  for (const { state } of (JSON.parse(json) as Version1QueryCache).clientState.mutations) {
    const { variables, submittedAt } = state;
    await outbox.addOperation({ type: 'set_flag', flightId: null, at: submittedAt, ...variables });
  }
  await AsyncStorage.removeItem(key);
}
