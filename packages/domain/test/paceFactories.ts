import { calculateCoursePace } from '../src/pace/index.ts';
import { MS_PER_MINUTE } from '../src/time.ts';

const FIRST_TEE_TIME = Date.UTC(2027, 5, 12, 7);

export function toTimestamp(minute) {
  return FIRST_TEE_TIME + minute * MS_PER_MINUTE;
}

/** Eighteen holes of 12 minutes at a 10-minute interval. Hole 3 is the only par 3. */
export function buildCourse(overrides = {}) {
  return {
    holes: Array.from({ length: 18 }, (_, index) => ({
      number: index + 1,
      par: index === 2 ? 3 : 4,
      playingMinutes: 12,
    })),
    physicalHoleCount: 18,
    teeIntervalMin: 10,
    halfwayBreak: null,
    ...overrides,
  };
}

/** One log with a 12-minute par time for each entry minute. The last log is open. */
export function buildHoleLogs(entryMinutes, { startHole = 1, overridesByHole = {} } = {}) {
  return entryMinutes.map((minute, index) => {
    const holeNumber = ((startHole - 1 + index) % 18) + 1;
    return {
      holeNumber,
      enteredAt: toTimestamp(minute),
      leftAt: index + 1 < entryMinutes.length ? toTimestamp(entryMinutes[index + 1]) : null,
      parTimeMin: 12,
      source: 'gps',
      isEstimated: false,
      breakEndsAt: null,
      ...overridesByHole[holeNumber],
    };
  });
}

export function buildFlight(id, entryMinutes, { overridesByHole, ...overrides } = {}) {
  return {
    id,
    status: 'playing',
    playDate: '2027-06-12',
    startHole: 1,
    holeCount: 18,
    holeLogs: buildHoleLogs(entryMinutes, { startHole: overrides.startHole, overridesByHole }),
    ...overrides,
  };
}

export function buildSuspension(startMinute, endMinute = null) {
  return {
    startedAt: toTimestamp(startMinute),
    endedAt: endMinute === null ? null : toTimestamp(endMinute),
  };
}

/** A flight without a `lastFix` property gets a fix at `minute`. */
export function buildSnapshot(flights, minute, { course = buildCourse(), suspensions = [] } = {}) {
  const now = toTimestamp(minute);
  return {
    course,
    suspensions,
    now,
    flights: flights.map((flight) => ({ lastFix: { at: now }, ...flight })),
  };
}

/** Each flight's pace and `blockingFlightId`, by flight id. */
export function calculatePaceById(flights, minute, options) {
  return Object.fromEntries(
    calculateCoursePace(buildSnapshot(flights, minute, options)).map(
      ({ flight, pace, blockingFlightId }) => [flight.id, { ...pace, blockingFlightId }],
    ),
  );
}
