import { delay } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import {
  createEventWithPlayers,
  getEventResource,
  joinAsParticipant,
  listLeaderboardRows,
  scoreParticipant,
  setParticipantStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** `event.golfer` joined as Ann. */
async function createJoinedEvent(settings) {
  const event = await createEventWithPlayers(server, settings, [
    'Ann,10,,08:00',
    'Ben,18,,08:00',
    'Cat Dahl,4,,08:10',
  ]);
  return { ...event, golfer: await joinAsParticipant(server, event, event.ann) };
}

function chooseName(event, participant, golfer = event.golfer) {
  const { code } = event.flights.find(({ id }) => id === participant.flightId);
  return golfer.api.post('/event-entries').send({ code, participantId: participant.id });
}

function moveParticipant(event, participant, flight) {
  return event.api
    .post(`${event.path}/assignments`)
    .send({ assignments: [{ participantId: participant.id, flightId: flight.id }] })
    .expect(200);
}

function releaseName(event, participant) {
  return event.api.delete(`${event.path}/participants/${participant.id}/account`).expect(204);
}

function swapCards(event, first, second, movesAccounts = true) {
  return event.api
    .post(`${event.path}/participants/${first.id}/card-swap`)
    .send({ participantId: second.id, roundId: second.roundId, movesAccounts })
    .expect(204);
}

/** "Ann 5 joined" for each participant: the name, the gross score, and whether a golfer joined. */
async function describeField(event) {
  const rows = await listLeaderboardRows(event);
  return (await getEventResource(event, 'participants')).map(
    ({ name, id, accountName }) =>
      `${name} ${rows.find((row) => row.participantId === id).gross}${accountName ? ' joined' : ''}`,
  );
}

describe("an edit of a partner's card that arrives after the flight changed", () => {
  const changes = {
    'the scorer moved': (event) => moveParticipant(event, event.ann, event.flights[1]),
    'the partner moved': (event) => moveParticipant(event, event.ben, event.flights[1]),
    "the scorer's name was released": (event) => releaseName(event, event.ann),
    'the scorer left': (event) =>
      event.golfer.api.post(`/flights/${event.ann.flightId}/leave`).expect(204),
  };

  it.each(Object.keys(changes))('is accepted when it was made before %s', async (change) => {
    const event = await createJoinedEvent();
    const editedAt = Date.now() - 1;
    await changes[change](event);

    expect(
      (await scoreParticipant(event.golfer, event.ben, 1, { strokes: 5, editedAt })).status,
    ).toBe(200);
  });

  it.each(Object.keys(changes))('is refused when it was made after %s', async (change) => {
    const event = await createJoinedEvent();
    await changes[change](event);
    await delay(2);

    expect((await scoreParticipant(event.golfer, event.ben, 1, { strokes: 5 })).status).toBe(403);
  });
});

describe('a golfer who picked the wrong name', () => {
  it('can pick another before any score', async () => {
    const event = await createJoinedEvent();

    await chooseName(event, event.ben).expect(200);

    expect(await describeField(event)).toEqual(['Ann 0', 'Ben 0 joined', 'Cat Dahl 0']);
  });

  it('cannot after a score', async () => {
    const event = await createJoinedEvent();
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 5 });

    expect((await chooseName(event, event.ben)).body.code).toBe('already_in_event');
  });

  it.each([
    [true, ['Ann 4', 'Ben 5 joined', 'Cat Dahl 0']],
    [false, ['Ann 4 joined', 'Ben 5', 'Cat Dahl 0']],
  ])(
    'has the cards swapped by the organiser, with movesAccounts %s',
    async (movesAccounts, expected) => {
      const event = await createJoinedEvent();
      await scoreParticipant(event.golfer, event.ann, 1, { strokes: 5 });
      await scoreParticipant(event.golfer, event.ben, 1, { strokes: 4 });

      await swapCards(event, event.ann, event.ben, movesAccounts);

      expect(await describeField(event)).toEqual(expected);
    },
  );

  it('has a released card moved to another flight once, although the request is repeated', async () => {
    const event = await createJoinedEvent();
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 5 });
    await releaseName(event, event.ann);

    await swapCards(event, event.ann, event.cat);
    await swapCards(event, event.ann, event.cat);

    expect(await describeField(event)).toEqual(['Ann 0', 'Ben 0', 'Cat Dahl 5']);
  });
});

describe('open entry', () => {
  async function enterWithEventCode(event, displayName) {
    const golfer = await createUser(server, { displayName });
    const newFlight = { teeTime: event.flights[0].teeTime, startHole: 1 };
    const { body } = await golfer.api.post('/event-entries').send({ code: event.code, newFlight });
    return { golfer, body };
  }

  async function mergeEntry(event, name) {
    const { id } = (await getEventResource(event, 'participants')).find(
      (entry) => entry.name === name,
    );
    return event.api
      .post(`${event.path}/participants/${id}/merge`)
      .send({ participantId: event.cat.id });
  }

  it('tells a listed golfer without an address to use the flight code', async () => {
    const event = await createJoinedEvent({ isOpenEntryEnabled: true });

    expect((await enterWithEventCode(event, 'Dahl, cat')).body.code).toBe('name_on_start_list');
  });

  it('merges a second entry with its scores into the listed one', async () => {
    const event = await createJoinedEvent({ isOpenEntryEnabled: true });
    const { golfer, body } = await enterWithEventCode(event, 'Catherine');
    await scoreParticipant(golfer, body.players[0], 1, { strokes: 6 }).expect(200);

    await mergeEntry(event, 'Catherine');

    expect(await describeField(event)).toEqual(['Ann 0 joined', 'Ben 0', 'Cat Dahl 6 joined']);
  });

  it('puts a merged golfer who has not started into their listed flight', async () => {
    const event = await createJoinedEvent({ isOpenEntryEnabled: true });
    const { golfer } = await enterWithEventCode(event, 'Catherine');

    await mergeEntry(event, 'Catherine');

    expect((await golfer.api.get(`/flights/${event.cat.flightId}/scorecard`)).status).toBe(200);
  });
});

describe('a withdrawn player', () => {
  it('cannot be picked', async () => {
    const event = await createJoinedEvent();
    await setParticipantStatus(event, event.ben, 'withdrawn');

    expect((await chooseName(event, event.ben, await createUser(server))).body.code).toBe(
      'participant_inactive',
    );
  });

  it("is marked on the flight's card", async () => {
    const event = await createJoinedEvent();

    await setParticipantStatus(event, event.ben, 'withdrawn');

    const { body } = await event.golfer.api.get(`/flights/${event.ann.flightId}/scorecard`);
    expect(body.players).toContainEqual(
      expect.objectContaining({ name: 'Ben', status: 'withdrawn' }),
    );
  });
});

describe('an account deletion during play', () => {
  async function deleteAfterPickUp() {
    const event = await createJoinedEvent({ isMaximumScore: true });
    const partner = await joinAsParticipant(server, event, event.ben);
    await scoreParticipant(partner, event.ben, 1, { strokes: 'picked_up' });
    await partner.api.post('/me/deletion').expect(204);
    return event;
  }

  it('keeps what a pick-up counted', async () => {
    const rows = await listLeaderboardRows(await deleteAfterPickUp());

    expect(rows.find(({ name }) => name === 'Deleted user').gross).toBe(7);
  });

  it('frees the place in the flight and on the leaderboard', async () => {
    const rows = await listLeaderboardRows(await deleteAfterPickUp());

    expect(rows.at(-1)).toMatchObject({
      name: 'Deleted user',
      status: 'withdrawn',
      position: null,
    });
  });
});
