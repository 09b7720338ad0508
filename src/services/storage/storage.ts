import AsyncStorage from '@react-native-async-storage/async-storage';

/** Increase it, and migrate in `readStoredValue`, when the shape of a stored value changes. */
export const STORAGE_FORMAT_VERSION = 1;

interface StoredValue<Value> {
  version: number;
  state: Value;
}

/** The key of data that belongs to one user. */
export function createUserKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  // Only `writeStoredValue` writes these keys.
  return json === null ? null : (JSON.parse(json) as StoredValue<Value>).state;
}

export function writeStoredValue<Value>(key: string, state: Value): Promise<void> {
  const storedValue: StoredValue<Value> = { version: STORAGE_FORMAT_VERSION, state };
  return AsyncStorage.setItem(key, JSON.stringify(storedValue));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeUserValues(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(createUserKey(userId, ''))));
}
