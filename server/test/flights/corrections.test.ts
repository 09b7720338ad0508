import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { FlightsService } from '../../src/flights/scheduling/flights.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFix, getFlight, postCommand, postFixes } from '../support/flights.ts';
import { putScore } from '../support/rounds.ts';
import { useTestServer } from '../support/testServer.ts';
import {
  createPair,
  createTrack,
  getHoleLogs,
  listHoleEntries,
  toTimestamp,
} from '../support/tracks.ts';

const server = useTestServer();
let course, golfer, partner, flight;

beforeAll(async () => {
  course = await createCourse(server);
});

beforeEach(async () => {
  ({ golfer, partner, flight } = await createPair(server, course));
});

function undoCommand(user, commandId) {
  return user.api.delete(`/flights/${flight.id}/commands/${commandId}`);
}

function changePlan(user, changes) {
  return user.api.patch(`/flights/${flight.id}/plan`).send(changes);
}

describe('undo', () => {
  const MISTAKE = { id: randomUUID(), type: 'set_hole', holeNumber: 2, at: toTimestamp(61.1) };

  it('restores the holes that a wrong correction dropped, with the fixes since', async () => {
    const track = createTrack(course, range(1, 8));
    await postFixes(golfer, flight, track.slice(0, 123));
    await postCommand(golfer, flight, MISTAKE);
    await postFixes(golfer, flight, track.slice(123));

    await undoCommand(course.club.admin, MISTAKE.id).expect(200);

    expect(await listHoleEntries(golfer, flight)).toEqual(
      range(7).map((index) => [index + 1, index * 12, true]),
    );
  });

  it('is not reversed by a repeat of the command or of the undo', async () => {
    await postCommand(golfer, flight, MISTAKE);
    await undoCommand(partner, MISTAKE.id);

    await postCommand(golfer, flight, MISTAKE).expect(200);
    await undoCommand(partner, MISTAKE.id).expect(200);

    expect(await getHoleLogs(golfer, flight)).toEqual([]);
  });

  it('offers the command before the undone one next', async () => {
    await postCommand(course.club.admin, flight, { type: 'tee_off', at: toTimestamp(0) });
    await postCommand(golfer, flight, MISTAKE);

    const { body } = await undoCommand(golfer, MISTAKE.id);

    expect(body.lastCommand).toMatchObject({ type: 'tee_off', authorRole: 'staff' });
  });

  it('rejects an unknown command', async () => {
    await undoCommand(golfer, randomUUID()).expect(404);
  });
});

describe('the starting hole', () => {
  it('gives measured holes to a flight that played from the tenth', async () => {
    await postCommand(golfer, flight, { type: 'tee_off', at: toTimestamp(0) });
    const track = createTrack(course, [10, 11, 12]).map((fix) => ({
      ...fix,
      at: fix.at - 108 * MS_PER_MINUTE + 1,
    }));
    await postFixes(golfer, flight, track);

    await changePlan(course.club.admin, { startHole: 10 }).expect(200);

    expect(await listHoleEntries(golfer, flight)).toEqual([
      [10, 0, true],
      [11, 12, true],
      [12, 24, true],
    ]);
  });

  it('moves a hole change that was counted from the wrong start', async () => {
    await postCommand(golfer, flight, { type: 'set_hole', holeNumber: 2, at: toTimestamp(12) });

    await changePlan(golfer, { startHole: 10 });

    expect(await getHoleLogs(golfer, flight)).toMatchObject([
      { holeNumber: 10 },
      { holeNumber: 11 },
    ]);
  });

  describe.each([9, 18])('with scores on a round of %d holes', (holeCount) => {
    async function listPlayers() {
      return (await golfer.api.get(`/flights/${flight.id}/scorecard`)).body.players;
    }

    async function listStrokes() {
      return (await listPlayers()).map(({ entries }) =>
        Object.fromEntries(
          entries
            .filter(({ strokes }) => strokes)
            .map((entry) => [entry.holeNumber, entry.strokes]),
        ),
      );
    }

    beforeEach(async () => {
      ({ golfer, flight } = await createPair(server, course, { holeCount }));
      const [own, other] = await listPlayers();
      await putScore(golfer, { id: own.roundId }, 1, { strokes: 5 }).expect(200);
      await putScore(golfer, { id: own.roundId }, 2, { strokes: 3 }).expect(200);
      await putScore(golfer, { id: other.roundId }, 1, { strokes: 7 }).expect(200);
    });

    it("moves every player's scores to the holes that were played", async () => {
      await changePlan(course.club.admin, { startHole: 10 }).expect(200);

      expect(await listStrokes()).toEqual([{ 10: 5, 11: 3 }, { 10: 7 }]);
    });

    async function sendQueuedScore(holeNumber, strokes, editedAt = Date.now() - MS_PER_MINUTE) {
      const [, other] = await listPlayers();
      const edit = { strokes, firstHoleNumber: 1, editedAt };
      await putScore(golfer, { id: other.roundId }, holeNumber, edit).expect(200);
    }

    it('moves the scores that were still in an outbox', async () => {
      await changePlan(golfer, { startHole: 10 });

      await sendQueuedScore(2, 4);
      await sendQueuedScore(3, 6);

      expect((await listStrokes())[1]).toEqual({ 10: 7, 11: 4, 12: 6 });
    });

    it('applies a correction from an outbox to the moved score', async () => {
      const editedAt = Date.now() + 1;
      await changePlan(golfer, { startHole: 10 });

      await sendQueuedScore(1, 6, editedAt);

      expect((await listStrokes())[1]).toEqual({ 10: 6 });
    });

    it("keeps a partner's newer score over one from an outbox", async () => {
      await changePlan(golfer, { startHole: 10 });

      await sendQueuedScore(1, 6);

      expect((await listStrokes())[1]).toEqual({ 10: 7 });
    });

    it('keeps a hole clear that a partner cleared after a score from an outbox', async () => {
      const [, other] = await listPlayers();
      await putScore(golfer, { id: other.roundId }, 3, { strokes: null }).expect(200);
      await changePlan(golfer, { startHole: 10 });

      await sendQueuedScore(3, 6);

      expect((await listStrokes())[1]).toEqual({ 10: 7 });
    });

    it('applies a correction from an outbox after the start was changed back', async () => {
      const editedAt = Date.now() + 1;
      await changePlan(golfer, { startHole: 10 });
      await changePlan(golfer, { startHole: 1 });

      await sendQueuedScore(1, 6, editedAt);

      expect((await listStrokes())[1]).toEqual({ 1: 6 });
    });

    it('moves them back with the starting hole', async () => {
      await changePlan(golfer, { startHole: 10 });

      await changePlan(golfer, { startHole: 1 }).expect(200);

      expect(await listStrokes()).toEqual([{ 1: 5, 2: 3 }, { 1: 7 }]);
    });
  });

  it.each([9, 18])('starts the card of a round of %d holes there', async (holeCount) => {
    ({ golfer, flight } = await createPair(server, course, { holeCount }));

    await changePlan(golfer, { startHole: 10 });

    const { body } = await golfer.api.get(`/flights/${flight.id}/scorecard`);
    const numbers = body.players[0].holes.map(({ number }) => number);
    expect(numbers).toEqual([...range(10, 19), ...range(1, 10)].slice(0, holeCount));
  });

  it('is not for a player of an event to change', async () => {
    const event = await createEvent(server, { course, status: 'live' });
    ({ golfer, flight } = await createPair(server, course, { eventId: event.id }));

    const { body } = await changePlan(golfer, { startHole: 10 });

    expect(body.code).toBe('flight_belongs_to_event');
  });
});

describe('the tee time', () => {
  it('refuses a tee-off 13 hours before it', async () => {
    await changePlan(golfer, { teeTime: Date.now() + 13 * MS_PER_HOUR }).expect(200);

    const { body } = await postCommand(golfer, flight, { type: 'tee_off' });

    expect(body).toMatchObject({ code: 'tee_off_too_early', params: { limitHours: 2 } });
  });

  it('cannot change once the flight has left its first tee', async () => {
    await postFixes(golfer, flight, createTrack(course, [1]));

    const { body } = await changePlan(golfer, { teeTime: Date.now() });

    expect(body.code).toBe('flight_started');
  });

  it('can change after "Back to waiting"', async () => {
    await postCommand(golfer, flight, { type: 'tee_off' });
    await postCommand(golfer, flight, { type: 'return_to_waiting' });
    const teeTime = Date.now() + MS_PER_HOUR;

    const { body } = await changePlan(golfer, { teeTime });

    expect(body).toMatchObject({ plan: { teeTime }, progress: { status: 'waiting' } });
  });

  it('is delayed for a flight that stands 36 m from the tee just after it', async () => {
    const ownCourse = await createCourse(server);
    const teeTime = Date.now() - MS_PER_MINUTE;
    ({ golfer, flight } = await createPair(server, ownCourse, { teeTime }));
    await postFixes(golfer, flight, [createFix(movePoint(ownCourse.holes[0].tee, 36, 270))]);

    await server.app.get(FlightsService).delayWaitingFlights({ courseId: ownCourse.id }, 30);

    expect(await getFlight(golfer, flight)).toMatchObject({
      plan: { teeTime: teeTime + 30 * MS_PER_MINUTE },
      progress: { status: 'waiting', holeLogs: [] },
    });
  });
});

it('keeps the card of a flight that staff removed', async () => {
  await course.club.admin.api.put(`/flights/${flight.id}/removal`).expect(200);

  expect(await getFlight(golfer, flight)).toMatchObject({
    removalReason: 'removed',
    players: [{}, {}],
  });
});

it('refuses the eleventh flight that an account creates for one day', async () => {
  const user = await createUser(server);
  const postFlight = (id) => user.api.post('/flights').send({ id, courseId: course.id });
  for (const id of range(10).map(() => randomUUID())) {
    await postFlight(id).expect(200);
    await postCommand(user, { id }, { type: 'finish' });
  }

  const { body } = await postFlight(randomUUID());

  expect(body).toMatchObject({ code: 'flight_limit_reached', params: { limit: 10 } });
});
