import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCourse } from '../support/courses.ts';
import {
  createEvent,
  createEventWithFlights,
  DRAW,
  getEventResource,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
  sendStartList,
  setParticipantStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const SLOT = { localTime: '09:30', startHole: 7, shotgunLetter: 'B' };

function assignParticipants(event, ...pairs) {
  const assignments = pairs.map(([participant, flight]) => ({
    participantId: participant.id,
    flightId: flight?.id ?? null,
  }));
  return event.api.post(`${event.path}/assignments`).send({ assignments });
}

function drawFlights(event, overrides = {}) {
  return event.api.post(`${event.path}/draw`).send({ ...DRAW, ...overrides });
}

function listNames({ flights }) {
  return flights.map((flight) => flight.participants.map(({ name }) => name).join(' '));
}

async function createEventInPlay() {
  const event = await createEventWithFlights(server);
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 5 }).expect(200);
  return { ...event, golfer };
}

describe('participants', () => {
  it("recalculates the net score from the organiser's handicap", async () => {
    const event = await createEventInPlay();

    await saveParticipant(event, { ...event.ann, handicap: 36 }).expect(200);

    expect((await getEventResource(event, 'leaderboard')).rows[0]).toMatchObject({
      gross: 5,
      net: 3,
    });
  });

  it("refuses another participant's address", async () => {
    const event = await createEvent(server);
    await saveParticipant(event, { email: 'kim@example.com' });

    const { body } = await saveParticipant(event, { name: 'Lee', email: 'KIM@example.com' });

    expect(body).toMatchObject({ code: 'participant_email_taken', params: { name: 'Kim Dahl' } });
  });

  it.each([
    ['remove', (event) => event.api.delete(`${event.path}/participants/${event.ann.id}`)],
    ['unassign', (event) => assignParticipants(event, [event.ann, null])],
  ])('refuses to %s a participant with scores', async (_action, sendRequest) => {
    const { body } = await sendRequest(await createEventInPlay());

    expect(body.code).toBe('participant_has_scores');
  });

  it("refuses the ids of another event's participants and flights", async () => {
    const event = await createEventWithFlights(server);
    const other = await createEventWithFlights(server);

    await saveParticipant(event, { id: other.ann.id }).expect(404);
    await assignParticipants(event, [other.ann, event.flights[0]]).expect(404);
    await assignParticipants(event, [event.ann, other.flights[0]]).expect(404);
    await event.api.put(`${event.path}/flights/${other.flights[0].id}`).send(SLOT).expect(400);
    await event.api.delete(`${event.path}/flights/${other.flights[0].id}`);
    await event.api.delete(`${event.path}/participants/${other.ann.id}`);

    expect((await getEventResource(other, 'flights')).flights).toEqual(other.flights);
  });
});

describe('the draw', () => {
  it('replaces the flights, lowest handicaps first', async () => {
    const event = await createEventWithFlights(server);

    const { body } = await drawFlights(event, { order: 'handicap', flightSize: 2 });

    expect(listNames(body)).toEqual(['Ann Cat', 'Ben Dan']);
  });

  it('leaves out a withdrawn participant', async () => {
    const event = await createEventWithFlights(server);
    await setParticipantStatus(event, event.ben, 'withdrawn');

    expect(listNames((await drawFlights(event)).body)).toEqual(['Ann Cat Dan']);
  });

  it('is refused after play has started', async () => {
    expect((await drawFlights(await createEventInPlay())).body.code).toBe('event_started');
  });

  it.each([
    [
      { startType: 'shotgun', flightSize: 2 },
      { code: 'shotgun_full', params: { limit: 72 } },
    ],
    [{ firstLocalTime: '22:00' }, { code: 'draw_past_midnight' }],
  ])('refuses 73 players with %j', async (overrides, expectedError) => {
    const event = await createEvent(server);
    await sendStartList(
      event,
      'import',
      ['Name', ...range(73).map((index) => `Golfer ${index}`)].join('\n'),
    );

    expect((await drawFlights(event, overrides)).body).toMatchObject(expectedError);
  });
});

describe('flights', () => {
  it('adds a flight', async () => {
    const event = await createEvent(server, { date: '2030-06-01' });

    const { body } = await event.api.put(`${event.path}/flights/${randomUUID()}`).send(SLOT);

    expect(body).toMatchObject({
      flights: [{ teeTime: Date.UTC(2030, 5, 1, 8, 30), shotgunLabel: '7B' }],
      utcOffsetMinutes: 60,
    });
  });

  it('refuses a starting hole that the course lacks', async () => {
    const event = await createEvent(server, {
      course: await createCourse(server, undefined, { holeCount: 9 }),
    });

    const { status } = await event.api
      .put(`${event.path}/flights/${randomUUID()}`)
      .send({ ...SLOT, startHole: 10 });

    expect(status).toBe(400);
  });

  it("shows a changed starting hole to the flight's players", async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);

    await event.api.put(`${event.path}/flights/${event.ann.flightId}`).send(SLOT).expect(200);

    expect((await golfer.api.get(`/flights/${event.ann.flightId}`)).body.plan).toMatchObject({
      startHole: 7,
      isShotgunStart: true,
    });
  });

  it('keeps the participants of a deleted flight', async () => {
    const event = await createEventWithFlights(server);

    const { body } = await event.api.delete(`${event.path}/flights/${event.flights[0].id}`);

    expect(listNames(body)).toEqual(['Cat Dan']);
    expect(body.unassignedParticipants).toMatchObject([{ name: 'Ann' }, { name: 'Ben' }]);
  });

  it('swaps players during play and keeps their scores', async () => {
    const event = await createEventInPlay();

    const { body } = await assignParticipants(
      event,
      [event.ann, event.flights[1]],
      [event.cat, event.flights[0]],
    );

    expect(listNames(body)).toEqual(['Ben Cat', 'Ann Dan']);
    expect((await getEventResource(event, 'leaderboard')).rows[0]).toMatchObject({
      name: 'Ann',
      gross: 5,
    });
  });

  it("moves a golfer's access to the new flight", async () => {
    const event = await createEventInPlay();

    await assignParticipants(event, [event.ann, event.flights[1]]).expect(200);

    expect((await event.golfer.api.get(`/flights/${event.flights[0].id}`)).status).toBe(403);
    expect((await event.golfer.api.get(`/flights/${event.flights[1].id}`)).status).toBe(200);
  });
});

describe('a flight of five', () => {
  let event, substitute;

  beforeEach(async () => {
    event = await createEventInPlay();
    await sendStartList(event, 'import', 'Name,Time\nEd,8:00\nFay,8:00\nGus,8:00');
    ({ body: substitute } = await saveParticipant(event));
  });

  it('refuses a sixth player', async () => {
    const { body } = await assignParticipants(event, [substitute, event.flights[0]]);

    expect(body).toMatchObject({ code: 'flight_full', params: { limit: 5 } });
  });

  it('takes a substitute for a withdrawn player who has scores', async () => {
    await setParticipantStatus(event, event.ann, 'withdrawn');

    const { body } = await assignParticipants(event, [substitute, event.flights[0]]);

    expect(listNames(body)[0]).toBe('Ann Ben Ed Fay Gus Kim Dahl');
  });

  it('takes an imported substitute for a withdrawn player', async () => {
    await setParticipantStatus(event, event.ann, 'withdrawn');

    const { status } = await sendStartList(event, 'import', 'Name,Time\nKim Dahl,8:00');

    expect(status).toBe(200);
  });

  it('refuses to reinstate a replaced player', async () => {
    await setParticipantStatus(event, event.ann, 'withdrawn');
    await assignParticipants(event, [substitute, event.flights[0]]);

    const { body } = await setParticipantStatus(event, event.ann, 'active');

    expect(body.code).toBe('flight_full');
  });
});
