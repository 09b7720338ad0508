import { beforeEach, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { createPastRound, putScore } from '../support/rounds.ts';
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

function scoreOverPar(strokesOverPar, values = {}) {
  return ({ par }) => ({ strokes: par + strokesOverPar, ...values });
}

async function getGame() {
  return (await golfer.api.get('/me/game').expect(200)).body;
}

it('averages the strokes on each par', async () => {
  await playRound({ score: scoreOverPar(0) });
  await playRound({ score: scoreOverPar(1) });

  expect((await getGame()).parAverages).toEqual([
    { par: 3, averageStrokes: 3.5, roundCount: 2 },
    { par: 4, averageStrokes: 4.5, roundCount: 2 },
    { par: 5, averageStrokes: 5.5, roundCount: 2 },
  ]);
});

it('counts birdies, pars, bogeys and worse', async () => {
  await playRound({ score: ({ number, par }) => ({ strokes: par - 2 + Math.min(number, 4) }) });

  expect((await getGame()).breakdown).toEqual({ birdie: 1, par: 1, bogey: 1, double_bogey: 15 });
});

it('scales a nine-hole round to 18 holes in the trend, oldest first', async () => {
  await playRound({ daysAgo: 2, score: scoreOverPar(0) });
  await playRound({ daysAgo: 5, holeCount: 9, score: scoreOverPar(1, { putts: 2 }) });

  expect((await getGame()).trend).toMatchObject([
    { toPar: 18, putts: 36, greenHitRate: 0, fairwayHitRate: null },
    { toPar: 0, putts: null },
  ]);
});

it('counts tee shots by side', async () => {
  await playRound({ score: { strokes: 5, fairway: 'left' } });

  expect((await getGame()).fairways).toEqual({ left: 14, hit: 0, right: 0, roundCount: 1 });
});

it('takes the best round from the complete rounds of 18 holes', async () => {
  await playRound({ holeCount: 9, score: scoreOverPar(0) });
  await playRound({ scoredHoleCount: 17, score: scoreOverPar(0) });
  await playRound({ score: scoreOverPar(2) });
  const { id } = await playRound({ score: scoreOverPar(1) });

  expect((await getGame()).courses).toMatchObject([
    { roundCount: 4, bestRound: { roundId: id, gross: 90 } },
  ]);
});

it("averages each hole over the golfer's own ended rounds", async () => {
  await playRound({ score: { strokes: 4 } });
  await playRound({ score: { strokes: 7 } });
  await createPastRound(server, course, await createUser(server), { score: { strokes: 9 } });
  const { rounds } = await createFlight(server, course, [golfer]);
  await putScore(golfer, rounds[0], 1, { strokes: 12, editedAt: Date.now() }).expect(200);

  const { body } = await golfer.api.get(`/me/game/courses/${course.id}`);

  expect(body[0]).toMatchObject({ holeNumber: 1, averageStrokes: 5.5, roundCount: 2 });
});
