import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { ScoresService } from '../../src/rounds/scores/scores.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight, getFlight } from '../support/flights.ts';
import { listScoreEntries, putScore } from '../support/rounds.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course;
beforeAll(async () => {
  course = await createCourse(server);
});

async function createCard(overrides) {
  const golfer = await createUser(server);
  const partner = await createUser(server, { displayName: 'Robin Hale' });
  const flight = await createFlight(server, course, [golfer, partner, 'Kim'], overrides);
  return { golfer, partner, flight, round: flight.rounds[0] };
}

function createFinishedCard(finishedAt) {
  return createCard({
    holeLogs: [{ holeNumber: 1, enteredAt: finishedAt - MS_PER_HOUR, leftAt: finishedAt }],
  });
}

describe('the shared card', () => {
  it("shows a score that a player enters in another's column", async () => {
    const { golfer, partner, flight } = await createCard();

    await putScore(partner, flight.rounds[2], 3, { strokes: 5, putts: 2 }).expect(200);

    const { body } = await golfer.api.get(`/flights/${flight.id}/scorecard`);
    expect(body.players).toMatchObject([
      { name: 'Alex Moreau', playingHandicap: 12, entries: [] },
      { name: 'Robin Hale', entries: [] },
      { name: 'Kim', entries: [{ holeNumber: 3, status: 'holed', strokes: 5, putts: 2 }] },
    ]);
  });

  it("sends the saved entry to the flight's other phones", async () => {
    const { golfer, partner, flight, round } = await createCard();
    const socket = await connectSocket(server, partner);

    await putScore(golfer, round, 1, { strokes: 4 });

    expect(await socket.waitForEvent('scorecard:update')).toMatchObject({
      flightId: flight.id,
      savedEntry: { roundId: round.id, entry: { holeNumber: 1, strokes: 4 } },
    });
  });

  it('refuses a golfer of another flight', async () => {
    const { round } = await createCard();
    const { golfer: otherGolfer } = await createCard();

    expect((await putScore(otherGolfer, round, 1, { strokes: 4 })).status).toBe(403);
  });

  it('accepts the own score of a player who has left', async () => {
    const { golfer, flight, round } = await createCard({
      holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
    });
    await golfer.api.post(`/flights/${flight.id}/leave`).expect(204);

    expect((await putScore(golfer, round, 1, { strokes: 4 })).status).toBe(200);
  });

  it.each([
    [{ strokes: 16 }, 'strokes'],
    [{ strokes: 3, putts: 4 }, 'putts'],
    [{ strokes: 9, penalties: 6 }, 'penalties'],
    [{ strokes: 4, editedAt: -1 }, 'editedAt'],
    [{}, 'strokes'],
  ])('rejects %j', async (edit, path) => {
    const { golfer, round } = await createCard();

    const { body } = await putScore(golfer, round, 1, edit);

    expect(body).toMatchObject({ code: 'invalid_input', params: { path } });
  });

  it('rejects a hole that the round does not play', async () => {
    const { golfer, round } = await createCard({ holeCount: 9 });

    expect((await putScore(golfer, round, 10, { strokes: 4 })).body.code).toBe('hole_not_in_round');
  });
});

describe('merging', () => {
  it('keeps a newer edit when an older offline edit arrives', async () => {
    const { golfer, partner, round } = await createCard();
    await putScore(partner, round, 1, { strokes: 4 });

    const { body } = await putScore(golfer, round, 1, {
      strokes: 7,
      putts: 2,
      editedAt: Date.now() - MS_PER_MINUTE,
    });

    expect(body.entry).toMatchObject({ strokes: 4, putts: 2 });
  });

  it('loses no field of concurrent writes', async () => {
    const { golfer, round } = await createCard();
    const edits = [{ strokes: 6 }, { putts: 2 }, { fairway: 'left' }, { penalties: 1 }];

    await Promise.all(edits.map((edit) => putScore(golfer, round, 1, edit).expect(200)));

    expect(await listScoreEntries(golfer, round)).toMatchObject([
      { strokes: 6, putts: 2, fairway: 'left', penalties: 1 },
    ]);
  });

  it('clamps a future time, so that a later edit still wins', async () => {
    const { golfer, partner, round } = await createCard();
    await putScore(partner, round, 1, { strokes: 9, editedAt: Date.now() + MS_PER_DAY }).expect(
      200,
    );

    const { body } = await putScore(golfer, round, 1, { strokes: 4 });

    expect(body.entry.strokes).toBe(4);
  });

  it('keeps an entry cleared when the earlier request is repeated', async () => {
    const { golfer, round } = await createCard();
    const edit = { strokes: 'picked_up', editedAt: Date.now() - 1 };
    await putScore(golfer, round, 1, edit).expect(200);
    await putScore(golfer, round, 1, {
      strokes: null,
      putts: null,
      fairway: null,
      penalties: null,
    });

    const { body } = await putScore(golfer, round, 1, edit);

    expect(body.entry.status).toBe('unscored');
  });
});

describe('the editing window', () => {
  it('accepts an edit 23 hours after the finish', async () => {
    const { golfer, round } = await createFinishedCard(Date.now() - 23 * MS_PER_HOUR);

    expect((await putScore(golfer, round, 1, { strokes: 4 })).status).toBe(200);
  });

  it('refuses an edit 25 hours after the finish', async () => {
    const { golfer, round } = await createFinishedCard(Date.now() - 25 * MS_PER_HOUR);

    expect((await putScore(golfer, round, 1, { strokes: 4 })).body.code).toBe('card_closed');
  });

  it.each([
    [7, 200],
    [32, 409],
  ])(
    'answers an offline edit that arrives after %d days with %d',
    async (delayDays, expectedStatus) => {
      const finishedAt = Date.now() - delayDays * MS_PER_DAY;
      const { golfer, round } = await createFinishedCard(finishedAt);

      const response = await putScore(golfer, round, 1, { strokes: 4, editedAt: finishedAt });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe("the flight's status", () => {
  it('starts from the tee time on the first score', async () => {
    const teeTime = Date.now() - 10 * MS_PER_MINUTE;
    const { golfer, flight, round } = await createCard({ teeTime });

    await putScore(golfer, round, 1, { strokes: 4 });

    expect((await getFlight(golfer, flight)).progress).toMatchObject({
      status: 'playing',
      holeLogs: [{ enteredAt: teeTime }, { holeNumber: 2 }],
    });
  });

  it('resumes on a score after abandonment', async () => {
    const { golfer, flight, round } = await createCard({
      holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
      progress: { status: 'abandoned' },
    });

    await putScore(golfer, round, 1, { strokes: 4 });

    expect((await getFlight(golfer, flight)).progress.status).toBe('playing');
  });

  it('stays finished on a later score', async () => {
    const { golfer, flight, round } = await createFinishedCard(Date.now());

    await putScore(golfer, round, 1, { strokes: 4 }).expect(200);

    expect((await getFlight(golfer, flight)).progress.status).toBe('finished');
  });
});

describe('recordSkippedHole', () => {
  it('marks only the players without a score', async () => {
    const { golfer, flight, round } = await createCard();
    await putScore(golfer, round, 2, { strokes: 4 });

    await server.app
      .get(ScoresService)
      .recordSkippedHole({ flightId: flight.id, holeNumber: 2, at: Date.now() });

    const { body } = await golfer.api.get(`/flights/${flight.id}/scorecard`);
    expect(body.players.map(({ entries }) => entries[0].status)).toEqual([
      'holed',
      'skipped',
      'skipped',
    ]);
  });
});
