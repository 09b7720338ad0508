import { MS_PER_MINUTE } from '@fairpace/domain';
import { meanBy, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createPaceCourse, observeDay } from './observeDay.ts';
import { simulateDay } from './simulateDay.ts';
import { STANDARD_HOLES } from './standardHoles.ts';
import { createOneTeeStarts } from './starts.ts';

function simulateSlowFlightAndFollower(slowOverrides = {}, seed = 1) {
  const starts = [
    { teeTime: 0, startHole: 1, paceFactor: 1.25, ...slowOverrides },
    { teeTime: 10 * MS_PER_MINUTE, startHole: 1, paceFactor: 1 },
  ];
  return simulateDay({ seed, holes: STANDARD_HOLES, starts });
}

describe('simulateDay', () => {
  it('repeats a day for the same seed only', () => {
    const flights = simulateSlowFlightAndFollower({}, 7);

    expect(simulateSlowFlightAndFollower({}, 7)).toEqual(flights);
    expect(simulateSlowFlightAndFollower({}, 8)).not.toEqual(flights);
  });

  it('makes only the flight behind a slow flight wait', () => {
    const [slowMinutes, followerMinutes] = simulateSlowFlightAndFollower().map(({ playedHoles }) =>
      sumBy(playedHoles, (hole) => hole.trueWaitMinutes),
    );

    expect(slowMinutes).toBe(0);
    expect(followerMinutes).toBeGreaterThan(30);
  });

  it('never has two flights on one green', () => {
    const [slow, follower] = simulateSlowFlightAndFollower();

    const sharedGreens = follower.playedHoles.filter(
      ({ stages }, index) =>
        stages.at(-1).arrivedAt < slow.playedHoles[index].stages.at(-1).endedAt,
    );

    expect(sharedGreens).toEqual([]);
  });

  it('lets the follower play through on the given hole', () => {
    const [slow, follower] = simulateSlowFlightAndFollower({ playThroughHoleNumber: 7 });

    const firstHoleInFront = follower.playedHoles.find(
      ({ leftAt }, index) => leftAt < slow.playedHoles[index].leftAt,
    );

    expect(firstHoleInFront.hole.number).toBe(7);
  });

  it('adds the extra minutes of a slow hole', () => {
    const [hole] = STANDARD_HOLES;
    const holes = [hole, { ...hole, number: 2, extraMinutes: 2 }];
    const starts = createOneTeeStarts({ firstTeeTime: 0, intervalMinutes: 60, flightCount: 200 });

    const flights = simulateDay({ seed: 1, holes, starts });

    const extraMs = meanBy(
      flights,
      ({ playedHoles: [normal, slow] }) =>
        slow.leftAt - slow.enteredAt - (normal.leftAt - normal.enteredAt),
    );
    expect(extraMs / MS_PER_MINUTE).toBeCloseTo(2, 0);
  });
});

describe('observeDay', () => {
  it('reveals no hole log time after now', () => {
    const flights = simulateSlowFlightAndFollower();

    const snapshot = observeDay(flights, createPaceCourse(STANDARD_HOLES), 5 * MS_PER_MINUTE);

    expect(snapshot.flights).toMatchObject([
      { status: 'playing', holeLogs: [{ holeNumber: 1, enteredAt: 0, leftAt: null }] },
    ]);
  });
});
