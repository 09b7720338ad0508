import { calculateCoursePace } from '../src/pace/index.ts';
import { MS_PER_MINUTE } from '../src/time.ts';

const FIRST_TEE_TIME = Date.UTC(2027, 5, 12, 7);

export function toTimestamp(minute) {
  return FIRST_TEE_TIME + minute * MS_PER_MINUTE;
}

/**
 * Eighteen holes of 12 minutes at a 10-minute interval. Hole 3 is the only par 3. `nineIds` name
 * the two nines, so equal ids repeat one.
 */
export function buildCourse({ nineIds = ['front', 'back'], ...overrides } = {}) {
  return {
    holes: Array.from({ length: 18 }, (_, index) => ({
      id: `${nineIds[Math.floor(index / 9)]} ${(index % 9) + 1}`,
      number: index + 1,
      par: index === 2 ? 3 : 4,
      parTimeMin: 12,
      history: null,
    })),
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
    placement: 'gps',
    isRemoved: false,
    booking: null,
    course: buildCourse(),
    playDate: '2027-06-12',
    teeTime: toTimestamp(entryMinutes[0] ?? 0),
    closedHoleNumbers: [],
    startHole: 1,
    holeCount: 18,
    holeLogs: buildHoleLogs(entryMinutes, { startHole: overrides.startHole, overridesByHole }),
    ...overrides,
  };
}

export function repeatMinutes(minutes, holeCount) {
  return new Array(holeCount).fill(minutes);
}

/** The entry minutes of a flight that starts at `startMinute` and takes `holeMinutes` on its holes. */
export function listEntryMinutes(startMinute, holeMinutes) {
  return holeMinutes.reduce(
    (entries, minutes) => [...entries, entries.at(-1) + minutes],
    [startMinute],
  );
}

/** A flight whose completed holes have stage times: by default 4 minutes a green and 1.2 m/s. */
export function buildStagedFlight(id, startMinute, holeMinutes, { stages, ...overrides } = {}) {
  const stageTimes = {
    greenSeconds: 240,
    greensideSeconds: 300,
    movingMeters: 240,
    movingSeconds: 200,
    ...stages,
  };
  const overridesByHole = Object.fromEntries(
    holeMinutes.map((_, index) => [index + 1, { stageTimes }]),
  );
  return buildFlight(id, listEntryMinutes(startMinute, holeMinutes), {
    overridesByHole,
    ...overrides,
  });
}

/** A group on the tee sheet that no phone shows. */
export function buildBooking(id, teeMinute, overrides = {}) {
  return buildFlight(id, [], {
    status: 'waiting',
    placement: 'staff',
    booking: 'tee_sheet',
    teeTime: toTimestamp(teeMinute),
    lastFix: null,
    ...overrides,
  });
}

export function buildSighting(groupId, holeNumber, minute) {
  return { id: `${groupId} at ${minute}`, groupId, holeNumber, at: toTimestamp(minute) };
}

export function buildSuspension(startMinute, endMinute = null) {
  return {
    startedAt: toTimestamp(startMinute),
    endedAt: endMinute === null ? null : toTimestamp(endMinute),
  };
}

/** A flight without a `lastFix` property gets a fix at `minute`. `course` applies to all flights. */
export function buildSnapshot(flights, minute, { course, suspensions = [], sightings = [] } = {}) {
  const now = toTimestamp(minute);
  return {
    suspensions,
    sightings,
    now,
    flights: flights.map((flight) => ({
      lastFix: { at: now },
      ...flight,
      course: course ?? flight.course,
    })),
  };
}

export function calculateDayPace(flights, minute, options) {
  return calculateCoursePace(buildSnapshot(flights, minute, options));
}

/** Each flight's pace, estimate and blocker, by flight id. */
export function calculatePaceById(flights, minute, options) {
  return Object.fromEntries(
    calculateDayPace(flights, minute, options).flights.map(({ flight, pace, ...entry }) => [
      flight.id,
      { ...pace, ...entry },
    ]),
  );
}
