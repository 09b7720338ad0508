import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { suspensions } from '../../src/database/schema/index.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight, setHoleLogs } from '../support/flights.ts';
import { createPastRound } from '../support/rounds.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course;
let golfer;
beforeEach(async () => {
  course = await createCourse(server);
  golfer = await createUser(server);
});

function playRound(options) {
  return createPastRound(server, course, golfer, options);
}

async function getBody(path) {
  return (await golfer.api.get(path).expect(200)).body;
}

describe('past rounds', () => {
  it('is empty for a new golfer', async () => {
    expect(await getBody('/me/rounds')).toEqual({ rounds: [], nextCursor: null });
  });

  it('gives the score, fairways and time of a round', async () => {
    await playRound({ holeMinutes: 15, score: { strokes: 5, fairway: 'hit' } });

    expect((await getBody('/me/rounds')).rounds).toMatchObject([
      {
        courseName: 'Heron Lakes',
        teeSetName: 'Yellow',
        totals: { gross: 90, toPar: 18, fairwayPoints: 14, recordedFairwayCount: 14 },
        time: { totalMinutes: 270, deltaMin: 18, paceStatus: 'behind' },
        isPersonalBest: false,
      },
    ]);
  });

  it('pages from the newest round', async () => {
    const [oldest, newest, middle] = [
      await playRound({ daysAgo: 9 }),
      await playRound({ daysAgo: 3 }),
      await playRound({ daysAgo: 6 }),
    ];

    const firstPage = await getBody('/me/rounds?limit=2');
    const lastPage = await getBody(`/me/rounds?limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.rounds).toMatchObject([{ id: newest.id }, { id: middle.id }]);
    expect(lastPage).toMatchObject({ rounds: [{ id: oldest.id }], nextCursor: null });
  });

  it.each(['playing', 'abandoned'])("leaves out today's %s round", async (status) => {
    await createFlight(server, course, [golfer], {
      holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
      progress: { status },
    });

    expect((await getBody('/me/rounds')).rounds).toEqual([]);
  });

  it('leaves out a round that never started', async () => {
    await createFlight(server, course, [golfer], {
      teeTime: Date.now() - 3 * MS_PER_DAY,
      progress: { status: 'abandoned' },
    });

    expect((await getBody('/me/rounds')).rounds).toEqual([]);
  });

  it('finds the best among complete rounds of the same holes', async () => {
    await playRound({ daysAgo: 2, score: { strokes: 3 }, scoredHoleCount: 17 });
    await playRound({ daysAgo: 3, score: { strokes: 3 }, holeCount: 9 });
    await playRound({ daysAgo: 4, score: { strokes: 5 } });
    await playRound({ daysAgo: 5, score: { strokes: 6 } });
    await createPastRound(server, await createCourse(server), golfer, {
      daysAgo: 6,
      score: { strokes: 4 },
    });

    const { rounds } = await getBody('/me/rounds?limit=3');

    expect(rounds.map((round) => round.isPersonalBest)).toEqual([false, false, true]);
  });

  it('makes the earliest of equal rounds the best', async () => {
    for (const daysAgo of [2, 3, 4]) await playRound({ daysAgo, score: { strokes: 5 } });

    const { rounds } = await getBody('/me/rounds');

    expect(rounds.map((round) => round.isPersonalBest)).toEqual([false, false, true]);
  });

  it.each([
    { strokes: 5, expected: [false, false, true] },
    { strokes: 12, expected: [true, false, false] },
  ])('compares net double bogeys with $strokes strokes a hole', async ({ strokes, expected }) => {
    await playRound({ daysAgo: 2, score: { strokes: 'picked_up' } });
    for (const daysAgo of [3, 4]) await playRound({ daysAgo, score: { strokes } });

    const { rounds } = await getBody('/me/rounds');

    expect(rounds.map((round) => round.isPersonalBest)).toEqual(expected);
  });
});

describe('the round summary', () => {
  it('gives the net score, greens and putts', async () => {
    const round = await playRound({ score: { strokes: 5, putts: 2 } });

    expect((await getBody(`/rounds/${round.id}`)).totals).toMatchObject({
      net: 78,
      greenInRegulationCount: 4,
      recordedGreenCount: 18,
      putts: 36,
    });
  });

  it('leaves a suspension out of the times', async () => {
    const { id, teeTime } = await playRound();
    await server.database.insert(suspensions).values({
      courseId: course.id,
      reason: 'Lightning',
      startedAt: teeTime,
      endedAt: teeTime + 4 * MS_PER_MINUTE,
    });

    const { time } = await getBody(`/rounds/${id}`);

    expect(time).toMatchObject({ totalMinutes: 248, deltaMin: -4 });
    expect(time.holes.slice(0, 3).map((hole) => hole.overParMinutes)).toEqual([-4, -3, 3]);
  });

  it('gives the time spent waiting for the flight ahead', async () => {
    const getTime = (minutes) => Date.UTC(2026, 5, 6, 9, minutes);
    await createFlight(server, course, ['Kim'], {
      holeLogs: [{ holeNumber: 1, enteredAt: getTime(0), leftAt: getTime(23) }],
    });
    const { rounds } = await createFlight(server, course, [golfer], {
      holeLogs: [{ holeNumber: 1, enteredAt: getTime(10), leftAt: getTime(30) }],
    });

    expect((await getBody(`/rounds/${rounds[0].id}`)).waitMinutes).toBe(6);
  });

  it('stops the clock of a player who left the flight', async () => {
    const firstLog = { holeNumber: 1, enteredAt: Date.now() - 20 * MS_PER_MINUTE };
    const flight = await createFlight(server, course, [golfer, await createUser(server)], {
      holeLogs: [firstLog],
    });
    await golfer.api.post(`/flights/${flight.id}/leave`).expect(204);
    const enteredAt = Date.now() + 5 * MS_PER_MINUTE;
    await setHoleLogs(server, flight, [
      firstLog,
      { holeNumber: 2, enteredAt, leftAt: enteredAt + 15 * MS_PER_MINUTE },
    ]);

    const { time } = await getBody(`/rounds/${flight.rounds[0].id}`);

    expect(time).toMatchObject({
      totalMinutes: expect.closeTo(20, 0),
      holes: [{ holeNumber: 1, overParMinutes: null }],
    });
  });

  it('compares fairway points with earlier rounds only', async () => {
    await playRound({
      daysAgo: 9,
      score: (hole) => ({ strokes: 5, fairway: hole.number <= 9 ? 'hit' : 'left' }),
    });
    const round = await playRound({ daysAgo: 6, score: { strokes: 5, fairway: 'hit' } });
    await playRound({ daysAgo: 3, score: { strokes: 5, fairway: 'hit' } });

    expect((await getBody(`/rounds/${round.id}`)).averageFairwayPoints).toBe(7);
  });

  it('is refused to a playing partner', async () => {
    const partner = await createUser(server);
    const { rounds } = await createFlight(server, course, [golfer, partner]);

    expect((await partner.api.get(`/rounds/${rounds[0].id}`)).status).toBe(403);
  });
});

describe('statistics', () => {
  it('has no values for a new golfer', async () => {
    expect(await getBody('/me/statistics')).toEqual({
      holeCount: 18,
      averageScore: null,
      averageTotalMinutes: null,
      fairwayHitRate: null,
      fairwayInsight: null,
    });
  });

  it('averages the scores of complete 18-hole rounds', async () => {
    await playRound({ score: { strokes: 5 } });
    await playRound({ score: { strokes: 4 } });
    await playRound({ holeCount: 9 });
    await playRound({ scoredHoleCount: 3 });

    expect(await getBody('/me/statistics')).toMatchObject({
      holeCount: 18,
      averageScore: 81,
      averageTotalMinutes: 252,
    });
  });

  it('averages nine holes for a golfer who plays only nine', async () => {
    await playRound({ holeCount: 9 });

    expect(await getBody('/me/statistics')).toMatchObject({
      holeCount: 9,
      averageScore: 45,
      averageTotalMinutes: 126,
    });
  });

  it('gives the fairway insight from recorded fairways across rounds', async () => {
    await playRound({ score: { strokes: 5, fairway: 'hit' } });
    await playRound({ score: { strokes: 6, fairway: 'right' } });
    await playRound({ score: { strokes: 9 } });

    expect(await getBody('/me/statistics')).toMatchObject({
      fairwayHitRate: 0.5,
      fairwayInsight: { strokesSavedPerHole: expect.closeTo(1), usualMissSide: 'right' },
    });
  });
});
