import { MS_PER_SECOND } from '@fairpace/domain';
import { sortBy, unionBy } from 'es-toolkit';

import type { Flight, Suspension } from '@/api/generated';

/** The request timeout: a response can have been read this long before a change. */
const MAX_RESPONSE_AGE_MS = 10 * MS_PER_SECOND;

/** An end is never undone, so events can arrive in any order. */
export function mergeSuspensions(stored: Suspension[], received: Suspension[]): Suspension[] {
  const ended = stored.filter(({ endedAt }) => endedAt !== null);
  return sortBy(
    unionBy([...ended, ...received], stored, ({ id }) => id),
    ['startedAt'],
  );
}

/** The suspensions of `response`, plus the changes that a socket event delivered ahead of it. */
export function keepRecentSuspensions(
  stored: Suspension[],
  response: Pick<Flight, 'suspensions' | 'serverTime'>,
): Suspension[] {
  const recent = stored.filter(
    ({ startedAt, endedAt }) => response.serverTime - (endedAt ?? startedAt) <= MAX_RESPONSE_AGE_MS,
  );
  return mergeSuspensions(recent, response.suspensions);
}
