import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import {
  createEvent,
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
  setParticipantStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function joinEvent(golfer, request) {
  return golfer.api.post('/event-entries').send(request);
}

function lookUpCode(golfer, code) {
  return golfer.api.post('/codes/lookup').send({ code });
}

async function createListedGolfer(event, participant, overrides = {}) {
  const golfer = await createUser(server, overrides);
  await saveParticipant(event, { ...participant, email: golfer.email }).expect(200);
  return golfer;
}

describe('the event code', () => {
  it('leads a verified address to its flight, also when repeated', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await createListedGolfer(event, event.cat);
    await joinEvent(golfer, { code: event.code.toLowerCase() }).expect(200);

    const { body } = await joinEvent(golfer, { code: event.code });

    expect(body.id).toBe(event.flights[1].id);
  });

  it.each([
    [null, 'women'],
    ['men', 'men'],
  ])('gives a woman who is listed with gender %s the %s card', async (gender, expectedGender) => {
    const event = await createEventWithFlights(server);
    const golfer = await createListedGolfer(event, { ...event.cat, gender }, { gender: 'women' });

    await joinEvent(golfer, { code: event.code }).expect(200);

    const { flights } = await getEventResource(event, 'flights');
    expect(flights[1].participants.find(({ id }) => id === event.cat.id).gender).toBe(
      expectedGender,
    );
  });

  it('reveals nothing to an unverified address', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await createListedGolfer(event, event.cat, { emailVerifiedAt: null });

    expect((await lookUpCode(golfer, event.code)).body).toMatchObject({
      ownParticipantId: null,
      flight: null,
    });
    expect((await joinEvent(golfer, { code: event.code })).body.code).toBe('not_on_start_list');
  });

  it('does not allow picking a name', async () => {
    const event = await createEventWithFlights(server);

    const { status } = await joinEvent(await createUser(server), {
      code: event.code,
      participantId: event.ann.id,
    });

    expect(status).toBe(404);
  });

  it('reports a participant without a flight', async () => {
    const event = await createEvent(server);
    const golfer = await createListedGolfer(event, {});

    expect((await joinEvent(golfer, { code: event.code })).body.code).toBe(
      'participant_without_flight',
    );
  });

  it('is refused while the event is a draft', async () => {
    const event = await createEventWithFlights(server, { status: 'draft' });
    const golfer = await createListedGolfer(event, event.cat);

    expect((await joinEvent(golfer, { code: event.code })).body).toMatchObject({
      code: 'event_not_live',
      params: { status: 'draft' },
    });
  });

  it('is refused after ten failed guesses', async () => {
    const event = await createEvent(server);
    const golfer = await createUser(server);
    await Promise.all(range(10).map((index) => lookUpCode(golfer, `00000${index}`).expect(404)));

    expect((await lookUpCode(golfer, event.code)).body.code).toBe('rate_limited');
  });
});

describe('a flight code', () => {
  it("lists only that flight's names", async () => {
    const event = await createEventWithFlights(server);
    await joinAsParticipant(server, event, event.ann);

    const { body } = await lookUpCode(await createUser(server), event.flights[0].code);

    expect(body.flight.participants).toEqual([
      { id: event.ann.id, name: 'Ann', isClaimed: true, status: 'active' },
      { id: event.ben.id, name: 'Ben', isClaimed: false, status: 'active' },
    ]);
  });

  it('counts no withdrawn participant as a player', async () => {
    const event = await createEventWithFlights(server);
    await setParticipantStatus(event, event.ben, 'withdrawn');

    const { body } = await lookUpCode(await createUser(server), event.flights[0].code);

    expect(body.flight.playerCount).toBe(1);
  });

  it('gives a name to one of two golfers who pick it at once', async () => {
    const event = await createEventWithFlights(server);
    const golfers = [await createUser(server), await createUser(server)];
    const request = { code: event.flights[0].code, participantId: event.ann.id };

    const responses = await Promise.all(golfers.map((golfer) => joinEvent(golfer, request)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("keeps the order of the card's columns when a golfer picks a name", async () => {
    const event = await createEventWithFlights(server);

    const golfer = await joinAsParticipant(server, event, event.ann);

    const { body } = await golfer.api.get(`/flights/${event.ann.flightId}/scorecard`);
    expect(body.players.map((player) => player.name)).toEqual(['Ann', 'Ben']);
  });

  it('refuses a second name for a golfer whose card has a score', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    await scoreParticipant(golfer, event.ann, 1, { strokes: 4 });

    const { body } = await joinEvent(golfer, {
      code: event.flights[1].code,
      participantId: event.cat.id,
    });

    expect(body).toMatchObject({ code: 'already_in_event', params: { name: 'Ann' } });
  });

  it('passes a released name and its scores to another golfer', async () => {
    const event = await createEventWithFlights(server);
    const firstGolfer = await joinAsParticipant(server, event, event.ann);
    await scoreParticipant(firstGolfer, event.ann, 1, { strokes: 6 }).expect(200);

    await event.api.delete(`${event.path}/participants/${event.ann.id}/account`).expect(204);
    const secondGolfer = await joinAsParticipant(server, event, event.ann);

    expect((await firstGolfer.api.get(`${event.path}/ranking`)).status).toBe(403);
    expect((await secondGolfer.api.get(`${event.path}/ranking`)).body.rows[0]).toMatchObject({
      isOwn: true,
      gross: 6,
    });
  });

  it('returns a golfer who left the flight to their card', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    await golfer.api.post(`/flights/${event.ann.flightId}/leave`).expect(204);

    await joinEvent(golfer, { code: event.flights[0].code }).expect(200);

    expect((await scoreParticipant(golfer, event.ann, 1, { strokes: 4 })).status).toBe(200);
  });

  it("keeps a golfer who left the flight on a partner's card", async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    const partner = await joinAsParticipant(server, event, event.ben);

    await golfer.api.post(`/flights/${event.ann.flightId}/leave`).expect(204);

    const { body } = await partner.api.get(`/flights/${event.ann.flightId}/scorecard`);
    expect(body.players.map((player) => player.name)).toEqual(['Ann', 'Ben']);
  });

  it('adds nobody without open entry', async () => {
    const event = await createEventWithFlights(server);

    expect(
      (await joinEvent(await createUser(server), { code: event.flights[0].code })).body.code,
    ).toBe('not_on_start_list');
  });
});

describe('open entry', () => {
  it("creates one flight and participant from the golfer's profile for a repeated request", async () => {
    const event = await createEvent(server, { isOpenEntryEnabled: true });
    const golfer = await createUser(server);
    const request = { code: event.code, newFlight: { teeTime: Date.now(), startHole: 1 } };

    await joinEvent(golfer, request).expect(200);
    await joinEvent(golfer, request).expect(200);

    expect((await getEventResource(event, 'flights')).flights).toMatchObject([
      { participants: [{ name: 'Alex Moreau', playingHandicap: 12 }] },
    ]);
  });

  it("refuses a tee time on another date than the event's", async () => {
    const event = await createEvent(server, { isOpenEntryEnabled: true, date: '2030-06-01' });

    const { body } = await joinEvent(await createUser(server), {
      code: event.code,
      newFlight: { teeTime: Date.now(), startHole: 1 },
    });

    expect(body).toMatchObject({ code: 'invalid_input', params: { path: 'newFlight.teeTime' } });
  });

  it('fills a flight to five when four golfers join two participants at once', async () => {
    const event = await createEventWithFlights(server, { isOpenEntryEnabled: true });
    const golfers = await Promise.all(range(4).map(() => createUser(server)));

    const responses = await Promise.all(
      golfers.map((golfer) => joinEvent(golfer, { code: event.flights[0].code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
    expect(await getEventResource(event, 'participants')).toHaveLength(7);
  });
});
