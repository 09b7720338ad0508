import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeEach } from 'vitest';

import { suspensions } from '../../src/database/schema/index.ts';
import { HoleTimesService } from '../../src/flights/holeTimes/holeTimes.service.ts';
import { createLondonCourse } from './courses.ts';
import { createFlight } from './flights.ts';

/** 9:00 at the course. */
export const FIRST_TEE_TIME = Date.parse('2026-06-01T08:00Z');

/** In London, with par times of 14, 17, 11, 14, 14, 11, 14, 17 and 14 minutes: 126 in total. */
export function createNineHoleCourse(server) {
  return createLondonCourse(server, undefined, { holeCount: 9 });
}

/** The returned object is a new `createNineHoleCourse` in each test. */
export function useNineHoleCourse(server) {
  const course = {};
  beforeEach(async () => {
    Object.assign(course, await createNineHoleCourse(server));
  });
  return course;
}

/**
 * A flight that takes the par time on each hole, plus `extraMinutes[holeNumber]`.
 * `logOverrides[holeNumber]` changes a hole log. Other options go to `createFlight`.
 */
function createPastFlight(server, course, options) {
  const {
    extraMinutes = {},
    logOverrides = {},
    startDelayMinutes = 0,
    playedHoleCount = options.holeCount ?? course.holeCount,
    players = [],
    ...overrides
  } = options;
  let leftAt = overrides.teeTime + startDelayMinutes * MS_PER_MINUTE;
  const holeLogs = course.holes.slice(0, playedHoleCount).map(({ number, parTimeMin }) => {
    const enteredAt = leftAt;
    leftAt += (parTimeMin + (extraMinutes[number] ?? 0)) * MS_PER_MINUTE;
    return { holeNumber: number, enteredAt, leftAt, ...logOverrides[number] };
  });
  return createFlight(server, course, players, { ...overrides, holeLogs });
}

/** Without a `teeTime`, the flights play on consecutive days from 1 June, so that none waits. */
export async function createPastFlights(server, course, optionsList) {
  const flights = [];
  for (const [index, options] of optionsList.entries()) {
    const teeTime = FIRST_TEE_TIME + index * MS_PER_DAY;
    flights.push(await createPastFlight(server, course, { teeTime, ...options }));
  }
  await server.app.get(HoleTimesService).storeHoleTimes();
  return flights;
}

/** Requests June 2026 unless `query` has another range. */
export function requestStatistics(course, resource, query = {}) {
  return course.club.admin.api
    .get(`/courses/${course.id}/statistics/${resource}`)
    .query({ from: '2026-06-01', to: '2026-06-30', ...query });
}

export async function getStatistics(course, resource, query) {
  const { body } = await requestStatistics(course, resource, query).expect(200);
  return body;
}

/**
 * Ten flights: a pair on each of five days. The first takes 20 minutes on hole 1. The second starts
 * 10 minutes later and takes 18. It is due 7 minutes after the first has left, at its own minute
 * 17, so 3 of its 4 minutes over par time are waiting. It then loses 8 minutes of its own on hole 2.
 */
export function createQueuedFlights(server, course) {
  const pairs = [0, 1, 2, 3, 4].flatMap((dayIndex) => {
    const teeTime = FIRST_TEE_TIME + dayIndex * MS_PER_DAY;
    return [
      { teeTime, extraMinutes: { 1: 6 } },
      { teeTime: teeTime + 10 * MS_PER_MINUTE, extraMinutes: { 1: 4, 2: 8 } },
    ];
  });
  return createPastFlights(server, course, pairs);
}

/** Suspends play on 1 June between two offsets from `FIRST_TEE_TIME`. */
export function createPastSuspension(server, course, fromMinute, toMinute) {
  return server.database.insert(suspensions).values({
    courseId: course.id,
    reason: 'Lightning',
    startedAt: FIRST_TEE_TIME + fromMinute * MS_PER_MINUTE,
    endedAt: FIRST_TEE_TIME + toMinute * MS_PER_MINUTE,
  });
}

export const ABANDONED_ON_HOLE_3 = {
  playedHoleCount: 3,
  logOverrides: { 3: { leftAt: null } },
  progress: { status: 'abandoned' },
};
