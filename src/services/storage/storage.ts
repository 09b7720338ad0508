import AsyncStorage from '@react-native-async-storage/async-storage';
import { uniq } from 'es-toolkit';

import { migrateVersion1 } from './migrateVersion1';

/** Increase it, and migrate in `parseValue`, when the shape of a stored value changes. */
export const STORAGE_FORMAT_VERSION = 2;

const USER_KEY_PREFIX = 'user:';

interface StoredValue<Value> {
  version: number;
  state: Value;
}

/** The key of data that belongs to one user. */
export function createUserKey(userId: string, name: string): string {
  return `${USER_KEY_PREFIX}${userId}:${name}`;
}

function serializeValue<Value>(state: Value): string {
  const storedValue: StoredValue<Value> = { version: STORAGE_FORMAT_VERSION, state };
  return JSON.stringify(storedValue);
}

function parseValue<Value>(key: string, json: string | null): Value | null {
  if (json === null) return null;
  // Only `serializeValue` produces these values.
  const { version, state } = JSON.parse(json) as StoredValue<Value>;
  return version === 1 ? (migrateVersion1(key, state) as Value) : state;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  return parseValue<Value>(key, await AsyncStorage.getItem(key));
}

/** The values whose keys start with `prefix`, by the rest of their keys. */
export async function readStoredValues<Values extends object>(prefix: string): Promise<Values> {
  const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
  // The caller wrote these values with the property names and types of `Values`.
  return Object.fromEntries(
    pairs.map(([key, json]) => [key.slice(prefix.length), parseValue(key, json)]),
  ) as Values;
}

export function writeStoredValue<Value>(key: string, state: Value): Promise<void> {
  return AsyncStorage.setItem(key, serializeValue(state));
}

export function writeStoredValues(valuesByKey: Record<string, unknown>): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(valuesByKey).map(([key, state]) => [key, serializeValue(state)]),
  );
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  // AsyncStorage throws on an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function removeUserValues(userId: string): Promise<void> {
  await removeStoredValues(await listKeys(createUserKey(userId, '')));
}

/** The users who have a value on this device. */
export async function listStoredUserIds(): Promise<string[]> {
  const keys = await listKeys(USER_KEY_PREFIX);
  return uniq(keys.flatMap((key) => key.slice(USER_KEY_PREFIX.length).split(':', 1)));
}
