import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE, setCardRating, setCardValues } from '@fairpace/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse, editCourse, editHole, saveCondition } from '../support/courses.ts';
import { createFlight, getFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course;
let golfer;

beforeEach(async () => {
  course = await createCourse(server);
  golfer = await createUser(server);
});

function createPlayingFlight(holeNumbers = [1]) {
  const holeLogs = holeNumbers.map((holeNumber, index) => ({
    holeNumber,
    enteredAt: Date.now() - (holeNumbers.length - index) * MS_PER_MINUTE,
  }));
  return createFlight(server, course, [golfer], { holeLogs });
}

async function listCards(flight) {
  return (await golfer.api.get(`/flights/${flight.id}/scorecard`).expect(200)).body.players;
}

function addGuest(flight, values) {
  return golfer.api
    .post(`/flights/${flight.id}/guests`)
    .send({ roundId: randomUUID(), name: 'Mia', ...values })
    .expect(200);
}

async function setHole(flight, holeNumber) {
  await golfer.api
    .post(`/flights/${flight.id}/commands`)
    .send({ type: 'set_hole', holeNumber })
    .expect(200);
  return (await getFlight(golfer, flight)).progress.holeLogs;
}

describe('a corrected par', () => {
  it('reaches a flight that has not started', async () => {
    const flight = await createFlight(server, course, [golfer], {
      teeTime: Date.now() + 20 * 60 * MS_PER_MINUTE,
    });

    await editHole(course, 1, { par: 3 });

    expect((await listCards(flight))[0].holes[0].par).toBe(3);
  });

  it('leaves a started flight its card, also for a player who joins later', async () => {
    const flight = await createPlayingFlight();

    await editHole(course, 1, { par: 3 });
    await addGuest(flight);

    expect((await listCards(flight)).map(({ holes }) => holes[0].par)).toEqual([4, 4]);
  });
});

it("gives a woman the pars and rating of the women's card", async () => {
  const key = { teeSetId: 'white', gender: 'women' };
  await editCourse(course, (draft) =>
    setCardRating(setCardValues(draft, key, 'par', [5]), key, null, {
      courseRating: 73.3,
      slope: 132,
    }),
  );
  const flight = await createFlight(server, course, [golfer]);

  await addGuest(flight, { handicap: 20, ...key });

  const [, card] = await listCards(flight);
  expect([card.holes[0].par, card.playingHandicap]).toEqual([5, 24]);
});

it("takes a golfer's card from their profile", async () => {
  await editCourse(course, (draft) =>
    setCardValues(draft, { teeSetId: 'white', gender: 'women' }, 'par', [5]),
  );
  await golfer.api
    .put('/me/profile')
    .send({ displayName: 'Mia', handicap: 20, gender: 'women' })
    .expect(200);

  const { body: flight } = await golfer.api
    .post('/flights')
    .send({ id: randomUUID(), courseId: course.id, teeSetId: 'white' });

  expect((await listCards(flight))[0].holes[0].par).toBe(5);
});

describe('a closed hole', () => {
  it('is passed over by the hole logs', async () => {
    await saveCondition(course, 2).expect(200);

    const holeLogs = await setHole(await createPlayingFlight(), 3);

    expect(holeLogs.map(({ holeNumber }) => holeNumber)).toEqual([1, 3]);
  });

  it('leaves the card of a flight that has not reached it', async () => {
    const flight = await createPlayingFlight();

    await saveCondition(course, 2).expect(200);

    expect((await listCards(flight))[0].holes.slice(0, 2)).toMatchObject([
      { number: 1 },
      { number: 3 },
    ]);
  });

  it('stays on the card of a flight that has reached it', async () => {
    const flight = await createPlayingFlight([1, 2]);

    await saveCondition(course, 2).expect(200);

    expect((await listCards(flight))[0].holes).toHaveLength(18);
  });

  it('returns to the card when it is opened again', async () => {
    const { body } = await saveCondition(course, 2);
    const flight = await createPlayingFlight();

    await course.club.admin.api.delete(`/courses/${course.id}/conditions/${body.id}`).expect(204);

    expect((await listCards(flight))[0].holes).toHaveLength(18);
  });
});

it.each([
  [{}, 14],
  [{ groupSize: 2 }, 10.5],
  [{ groupSize: 3, usesCarts: true }, 7],
])('logs a par time by the group %j', async (group, expectedMinutes) => {
  const parTimeFactors = {
    walking: { twoBall: 0.75, threeBall: 0.9, fourBall: 1 },
    carts: { twoBall: 0.6, threeBall: 0.5, fourBall: 0.9 },
  };
  await editCourse(course, (draft) => ({ ...draft, parTimeFactors }));
  const { body: flight } = await golfer.api
    .post('/flights')
    .send({ id: randomUUID(), courseId: course.id, ...group });

  await golfer.api.post(`/flights/${flight.id}/commands`).send({ type: 'tee_off' }).expect(200);

  expect((await getFlight(golfer, flight)).progress.holeLogs[0].parTimeMin).toBe(expectedMinutes);
});
