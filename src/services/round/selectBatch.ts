import {
  MAX_FIX_AGE_MS,
  MAX_FIXES_PER_REQUEST,
  MS_PER_MINUTE,
  type Timestamp,
} from '@fairpace/domain';
import { takeWhile } from 'es-toolkit';

import type { Batch, Operation, OutboxEntry } from './operations';

/** Staff wait for these, so they go first. */
const MESSAGE_TYPES: Operation['type'][] = [
  'reply',
  'acknowledge_message',
  'acknowledge_suspension',
];

/** Allows for a fix that expires on its way to the server. */
const EXPIRY_MARGIN_MS = MS_PER_MINUTE;

/** True when the server reaches the same result whenever the operation arrives. */
export function isOrderIndependent({ type }: Operation): boolean {
  return type === 'score' || type === 'confirm_card' || MESSAGE_TYPES.includes(type);
}

/** Entries with the same key must reach the server in their recorded order. */
export function getOrderingKey(entry: OutboxEntry): string {
  return isOrderIndependent(entry) ? `entry:${entry.sequence}` : (entry.flightId ?? 'staff');
}

/** The entries of the next request, or null when `entries` is empty. */
export function selectBatch(entries: OutboxEntry[], now: Timestamp): Batch | null {
  const first = entries.find(({ type }) => MESSAGE_TYPES.includes(type)) ?? entries[0];
  if (!first) return null;
  if (first.type !== 'fix') return [first];

  // One expired fix makes the server reject its whole request.
  const isExpired = ({ at }: OutboxEntry): boolean => now - at > MAX_FIX_AGE_MS - EXPIRY_MARGIN_MS;
  const followingFixes = takeWhile(
    entries.slice(1, MAX_FIXES_PER_REQUEST),
    (entry) =>
      entry.type === 'fix' &&
      entry.flightId === first.flightId &&
      isExpired(entry) === isExpired(first),
  );
  return [first, ...followingFixes];
}
