import { range } from 'es-toolkit';

import { completeHole, createHoleDraft } from '../src/course/index.ts';
import { movePoint } from '../src/geometry/index.ts';
import { applyFlightInputs, createFlightProgress } from '../src/progress/index.ts';

// A position is [metres east, metres north] of the first tee. A time is seconds after the tee time.

const ORIGIN = { lat: 52, lng: -1 };
const TEE_TIME = Date.UTC(2027, 5, 12, 9);

export function toPoint([east, north]) {
  return movePoint(movePoint(ORIGIN, east, 90), north, 0);
}

export function toTimestamp(seconds) {
  return TEE_TIME + seconds * 1000;
}

/** A straight hole with a par time of 14 minutes and a green of radius 14 m. */
export function createHole(number, tee, green, overrides = {}) {
  return completeHole({
    ...createHoleDraft(number),
    par: 4,
    strokeIndex: number,
    tee: toPoint(tee),
    greenCentre: toPoint(green),
    ...overrides,
  });
}

/**
 * The position `meters` down a hole of the default course. Its holes are 300 m long and 80 m
 * apart; odd holes run north and even holes run south.
 */
export function getPosition(holeNumber, meters) {
  return [(holeNumber - 1) * 80, holeNumber % 2 === 1 ? meters : 300 - meters];
}

export function getTee(holeNumber) {
  return getPosition(holeNumber, 0);
}

export function getGreen(holeNumber) {
  return getPosition(holeNumber, 300);
}

/** 18 holes. With a `physicalHoleCount` of 9, holes 10 to 18 repeat holes 1 to 9. */
export function createHoles(physicalHoleCount = 18) {
  return range(18).map((index) => {
    const physicalNumber = (index % physicalHoleCount) + 1;
    return createHole(index + 1, getTee(physicalNumber), getGreen(physicalNumber));
  });
}

export function createContext({ plan, ...overrides } = {}) {
  return {
    plan: {
      teeTime: TEE_TIME,
      startHole: 1,
      holeCount: 18,
      teeSetId: null,
      isShotgunStart: false,
      ...plan,
    },
    holes: createHoles(),
    halfwayBreak: null,
    suspensions: [],
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

/** The second tee is 16 m from the edge of the first green. */
export function createTightContext() {
  return createContext({
    holes: [
      createHole(1, [0, 0], [0, 300]),
      createHole(2, [30, 300], [330, 300]),
      createHole(3, [330, 330], [330, 630]),
    ],
  });
}

export function createSuspension(startSeconds, endSeconds) {
  return {
    startedAt: toTimestamp(startSeconds),
    endedAt: endSeconds === undefined ? null : toTimestamp(endSeconds),
  };
}

export function createFix(seconds, position) {
  return { type: 'fix', ...toPoint(position), at: toTimestamp(seconds), accuracyMeters: 5 };
}

export function createInput(type, seconds, holeNumber) {
  return { type, at: toTimestamp(seconds), ...(holeNumber && { holeNumber }) };
}

/** A fix every 15 s on the straight line between two positions, including both ends. */
export function createWalk([startSeconds, endSeconds], from, to) {
  return range(startSeconds, endSeconds + 1, 15).map((seconds) => {
    const ratio = (seconds - startSeconds) / (endSeconds - startSeconds);
    return createFix(
      seconds,
      from.map((value, axis) => value + (to[axis] - value) * ratio),
    );
  });
}

/** A fix every 15 s at one position, including both ends. */
export function createStay(period, position) {
  return createWalk(period, position, position);
}

/** 300 s from the tee to the centre of the green. */
export function createHoleWalk(holeNumber, startSeconds = 0) {
  return createWalk([startSeconds, startSeconds + 300], getTee(holeNumber), getGreen(holeNumber));
}

/** Plays `holeNumbers` of the default course, and reaches a tee every 330 s. */
export function createRound(holeNumbers) {
  return holeNumbers.flatMap((holeNumber, index) => createHoleWalk(holeNumber, index * 330));
}

export function reduceInputs(inputs, context = createContext()) {
  return applyFlightInputs(createFlightProgress(), inputs.flat(), context);
}

/** Each hole log as [hole number, entry in seconds]. */
export function listEntries({ holeLogs }) {
  return holeLogs.map((holeLog) => [holeLog.holeNumber, (holeLog.enteredAt - TEE_TIME) / 1000]);
}

export function getHoleNumber({ holeLogs }) {
  return holeLogs.at(-1)?.holeNumber;
}
