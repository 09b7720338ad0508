import { MS_PER_MINUTE } from '@fairpace/domain';
import { afterEach, beforeEach, vi } from 'vitest';

import { bookings } from '../../src/database/schema/index.ts';
import { createFlight } from './flights.ts';

/** 10:00 in London. Far ahead, because PostgreSQL checks a session's expiry on the real clock. */
export const NOW = Date.UTC(2127, 5, 12, 9);

/** Stops `Date.now()` at `NOW` in every test, so that pace figures are exact. */
export function useFixedClock() {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: NOW });
  });
  afterEach(() => {
    vi.useRealTimers();
  });
}

export function getTimeAgo(minutes) {
  return Date.now() - minutes * MS_PER_MINUTE;
}

/** Logs from hole 1 on, for `setHoleLogs`. */
export function buildHoleLogs(entryMinutesAgo) {
  return entryMinutesAgo.map((minutes, index) => ({
    holeNumber: index + 1,
    enteredAt: getTimeAgo(minutes),
  }));
}

/** A playing flight with a current position. */
export function createPlayingFlight(server, course, players, entryMinutesAgo, overrides = {}) {
  return createFlight(server, course, players, {
    holeLogs: buildHoleLogs(entryMinutesAgo),
    progress: { lastFix: { ...course.holes[entryMinutesAgo.length - 1].tee, at: Date.now() } },
    ...overrides,
  });
}

/** Puts `flight` on the tee sheet, which shows that no unlisted group is ahead of it. */
export async function addBooking(server, flight) {
  await server.database.insert(bookings).values({ flightId: flight.id });
  return flight;
}
