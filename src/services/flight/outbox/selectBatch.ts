import {
  MAX_FIX_AGE_MS,
  MAX_FIXES_PER_REQUEST,
  MS_PER_MINUTE,
  type Timestamp,
} from '@fairpace/domain';
import { takeWhile } from 'es-toolkit';

import type { Batch, Operation, QueuedOperation } from './operations';

/** Staff wait for these, so they go first. */
const MESSAGE_TYPES: Operation['type'][] = [
  'call_for_help',
  'cancel_help_call',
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

/** Operations with the same key must reach the server in their recorded order. */
export function getOrderingKey(operation: QueuedOperation): string {
  return isOrderIndependent(operation)
    ? `operation:${operation.sequence}`
    : (operation.flightId ?? 'staff');
}

/** The operations of the next request, or null when `operations` is empty. */
export function selectBatch(queuedOperations: QueuedOperation[], now: Timestamp): Batch | null {
  const first =
    queuedOperations.find(({ type }) => type === 'call_for_help') ??
    queuedOperations.find(({ type }) => MESSAGE_TYPES.includes(type)) ??
    queuedOperations[0];
  if (!first) return null;
  if (first.type !== 'fix') return [first];

  // One expired fix makes the server reject its whole request.
  const isExpired = ({ at }: QueuedOperation): boolean =>
    now - at > MAX_FIX_AGE_MS - EXPIRY_MARGIN_MS;
  const followingFixes = takeWhile(
    queuedOperations.slice(1, MAX_FIXES_PER_REQUEST),
    (operation) =>
      operation.type === 'fix' &&
      operation.flightId === first.flightId &&
      isExpired(operation) === isExpired(first),
  );
  return [first, ...followingFixes];
}
