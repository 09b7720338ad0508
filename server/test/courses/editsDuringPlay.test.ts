import { joinNines, removeTeeSet, setHoleCount } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { flights } from '../../src/database/schema/index.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse, editCourse, editHole, saveCondition } from '../support/courses.ts';
import {
  createEvent,
  createEventWithFlights,
  joinAsParticipant,
  listLeaderboardRows,
  saveParticipant,
  scoreParticipant,
  setEventStatus,
} from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function raiseFirstPar(course) {
  const { status } = await editHole(course, 1, { par: 5 });
  expect(status).toBe(200);
}

it("keeps the pars of a guest's round that a user takes over after an edit", async () => {
  const [course, user] = [await createCourse(server), await createUser(server)];
  const { code, rounds } = await createFlight(server, course, ['Pat Reyes'], {
    holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
  });
  await raiseFirstPar(course);

  await user.api.post('/flights/join').send({ code, guestRoundId: rounds[0].id }).expect(200);

  const { body } = await user.api.get(`/rounds/${rounds[0].id}/scores`);
  expect(body.holes[0].par).toBe(4);
});

it("calculates a scored round's playing handicap from the pars that it was played with", async () => {
  const event = await createEventWithFlights(server, {
    teeSetId: 'white',
    handicapAllowancePercent: 85,
  });
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 4 }).expect(200);
  await raiseFirstPar(event.course);

  const { body } = await saveParticipant(event, { ...event.ann, handicap: 27.7 });

  expect(body.playingHandicap).toBe(26);
});

it("refuses to remove the tee set of an open event's participant", async () => {
  const event = await createEvent(server);
  await saveParticipant(event, { teeSetId: 'white' }).expect(200);

  const { body } = await editCourse(event.course, (draft) => removeTeeSet(draft, 'white'));

  expect(body).toMatchObject({ code: 'course_in_play', params: { field: 'teeSets' } });
});

/** Scores 4 on every hole of the participant's card, and `extraStrokes` more on its first. */
async function playRound(event, participant, extraStrokes = 0) {
  const golfer = await joinAsParticipant(server, event, participant);
  const { body } = await golfer.api.get(`/rounds/${participant.roundId}/scores`);
  for (const [index, { number }] of body.holes.entries()) {
    const strokes = index === 0 ? 4 + extraStrokes : 4;
    await scoreParticipant(golfer, participant, number, { strokes }).expect(200);
  }
}

async function listPositions(event) {
  return (await listLeaderboardRows(event)).map(({ name, position }) => [name, position]);
}

describe("an event's positions", () => {
  it('keep a 73 behind a 72 when two pars change during play', async () => {
    const event = await createEventWithFlights(server);
    await playRound(event, event.ann);
    await editHole(event.course, 1, { par: 5 });
    await editHole(event.course, 4, { par: 5 });

    await saveParticipant(event, { id: event.cat.id, name: 'Cat', handicap: 5 }).expect(200);
    await playRound(event, event.cat, 1);

    expect((await listPositions(event)).slice(0, 2)).toEqual([
      ['Ann', 1],
      ['Cat', 2],
    ]);
  });

  it.each([
    ['the hole count changes', (draft) => setHoleCount(draft, 9)],
    [
      'the first nine is repeated',
      (course) => joinNines({ course, nineIndex: 0 }, { course, nineIndex: 0 }),
    ],
  ])('stay as they closed when %s', async (_name, edit) => {
    const event = await createEventWithFlights(server);
    await playRound(event, event.ann);
    await setEventStatus(event, 'closed').expect(200);
    const closedRows = await listLeaderboardRows(event);
    await server.database
      .update(flights)
      .set({ status: 'finished', playDate: '2026-06-01' })
      .where(eq(flights.eventId, event.id));

    expect((await editCourse(event.course, edit)).status).toBe(200);

    expect(await listLeaderboardRows(event)).toEqual(closedRows);
  });

  it('rank a card without the hole that closed before play', async () => {
    const event = await createEventWithFlights(server);
    await saveCondition(event.course, 2).expect(200);
    await playRound(event, event.ann);

    await setEventStatus(event, 'closed').expect(200);

    expect((await listLeaderboardRows(event))[0]).toMatchObject({
      name: 'Ann',
      position: 1,
      thru: 17,
    });
  });
});
