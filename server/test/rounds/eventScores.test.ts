import { describe, expect, it } from 'vitest';

import { EventVersionsRepository } from '../../src/rounds/eventVersions.repository.ts';
import { createUser } from '../support/accounts.ts';
import { createEvent, getEventResource, setEventStatus } from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import { listScoreEntries, putCorrection, putScore } from '../support/rounds.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createEventCard(overrides) {
  const event = await createEvent(server, overrides);
  const golfer = await createUser(server);
  const flight = await createFlight(server, event.course, [golfer], { eventId: event.id });
  return { event, golfer, round: flight.rounds[0] };
}

/** Closes the event, then delivers edits of hole 1 that were made before the closing. */
async function deliverLateEdits({ event, golfer, round }, ...changes) {
  const edits = changes.map((change) => ({ ...change, editedAt: Date.now() - 1 }));
  await setEventStatus(event, 'closed').expect(200);
  for (const edit of edits) await putScore(golfer, round, 1, edit).expect(200);
  const [lateScore] = await getEventResource(event, 'late-scores');
  return { edits, lateScore };
}

function resolveLateScore(event, { editIds }, status) {
  return event.api.post(`${event.path}/late-scores/resolution`).send({ editIds, status });
}

describe('a score in an event', () => {
  it('notifies the organiser', async () => {
    const { event, golfer, round } = await createEventCard();
    const socket = await connectSocket(server, event.organiser);

    await putScore(golfer, round, 1, { strokes: 4 });

    expect(await socket.waitForEvent('leaderboard:update')).toMatchObject({ eventId: event.id });
  });

  it('keeps the version of the standings when only putts change', async () => {
    const { event, golfer, round } = await createEventCard();
    const versions = server.app.get(EventVersionsRepository);
    await putScore(golfer, round, 1, { strokes: 4 });
    const { version } = await versions.getVersion(event.id);

    await putScore(golfer, round, 1, { putts: 2 }).expect(200);

    expect(await versions.getVersion(event.id)).toMatchObject({ version });
  });

  it('sends other flights only a leaderboard update', async () => {
    const { event, golfer, round } = await createEventCard();
    const otherGolfer = await createUser(server);
    await createFlight(server, event.course, [otherGolfer], { eventId: event.id });
    const socket = await connectSocket(server, otherGolfer);

    await putScore(golfer, round, 1, { strokes: 4 });

    await socket.waitForEvent('leaderboard:update');
    expect(JSON.stringify(socket.events)).not.toContain(round.flightId);
  });

  it('is refused while the event is a draft', async () => {
    const { golfer, round } = await createEventCard({ status: 'draft' });

    expect((await putScore(golfer, round, 1, { strokes: 4 })).body.code).toBe('flight_not_live');
  });
});

describe('a correction', () => {
  it('records who made it and when', async () => {
    const { event, golfer, round } = await createEventCard();
    await putScore(golfer, round, 1, { strokes: 4, putts: 2 });

    await putCorrection(event.organiser, round, 1, { strokes: 6 });

    expect(await listScoreEntries(golfer, round)).toMatchObject([
      { strokes: 6, putts: 2, correctedByName: 'Dana Moss', correctedAt: expect.any(Number) },
    ]);
  });

  it("locks the entry against a player's edit", async () => {
    const { event, golfer, round } = await createEventCard();
    await putCorrection(event.organiser, round, 1, { strokes: 6 });

    expect((await putScore(golfer, round, 1, { strokes: 4 })).body.code).toBe('score_locked');
  });

  it.each([
    ['cleared', (organiser, round) => putCorrection(organiser, round, 1, { strokes: null })],
    [
      'unlocked',
      (organiser, round) => organiser.api.delete(`/rounds/${round.id}/scores/1/correction`),
    ],
  ])('lets the flight score the hole again once it is %s', async (_action, sendRequest) => {
    const { event, golfer, round } = await createEventCard();
    await putCorrection(event.organiser, round, 1, { strokes: 6 });

    await sendRequest(event.organiser, round).expect(200);

    expect((await putScore(golfer, round, 1, { strokes: 4 })).body.entry.strokes).toBe(4);
  });

  it('can be corrected again', async () => {
    const { event, round } = await createEventCard();
    await putCorrection(event.organiser, round, 1, { strokes: 6 });

    expect((await putCorrection(event.organiser, round, 1, { strokes: 5 })).body.strokes).toBe(5);
  });

  it('is refused from a player', async () => {
    const { golfer, round } = await createEventCard();

    expect((await putCorrection(golfer, round, 1, { strokes: 3 })).status).toBe(403);
  });

  it('is refused while the event is closed', async () => {
    const { event, round } = await createEventCard();
    await setEventStatus(event, 'closed');

    expect((await putCorrection(event.organiser, round, 1, { strokes: 6 })).body.code).toBe(
      'card_closed',
    );
  });
});

describe('a closed event', () => {
  it('refuses an edit that is made after the closing', async () => {
    const { event, golfer, round } = await createEventCard();
    await setEventStatus(event, 'closed');

    expect((await putScore(golfer, round, 1, { strokes: 4 })).body.code).toBe('card_closed');
  });

  it('does not treat a repeated request as late', async () => {
    const { event, golfer, round } = await createEventCard();
    const edit = { strokes: 4, editedAt: Date.now() };
    await putScore(golfer, round, 1, edit);
    await setEventStatus(event, 'closed');

    expect((await putScore(golfer, round, 1, edit)).body.isLate).toBe(false);
  });

  it('lists the late edits of one hole together, and leaves the card unchanged', async () => {
    const { lateScore } = await deliverLateEdits(
      await createEventCard(),
      { strokes: 5 },
      { putts: 2 },
    );

    expect(lateScore).toMatchObject({
      name: 'Alex Moreau',
      holeNumber: 1,
      current: { status: 'unscored' },
      proposed: { strokes: 5, putts: 2 },
    });
  });

  it.each([
    ['applied', [{ strokes: 5, putts: 2 }]],
    ['dismissed', []],
  ])('resolves a late score as %s', async (status, expectedEntries) => {
    const card = await createEventCard();
    const { lateScore } = await deliverLateEdits(card, { strokes: 5 }, { putts: 2 });

    await resolveLateScore(card.event, lateScore, status).expect(204);

    expect(await listScoreEntries(card.golfer, card.round)).toMatchObject(expectedEntries);
  });

  it('does not list a dismissed score again when the phone repeats it', async () => {
    const card = await createEventCard();
    const { edits, lateScore } = await deliverLateEdits(card, { strokes: 5 });
    await resolveLateScore(card.event, lateScore, 'dismissed');

    await putScore(card.golfer, card.round, 1, edits[0]).expect(200);

    expect(await getEventResource(card.event, 'late-scores')).toEqual([]);
  });

  it.each([
    ['applied', false],
    ['dismissed', true],
  ])(
    'answers a resent score that was %s with isLate %s, also after reopening',
    async (status, expected) => {
      const card = await createEventCard();
      const { edits, lateScore } = await deliverLateEdits(card, { strokes: 5 });
      await resolveLateScore(card.event, lateScore, status);
      await setEventStatus(card.event, 'live');

      expect((await putScore(card.golfer, card.round, 1, edits[0])).body.isLate).toBe(expected);
    },
  );

  it("ignores another event's late score", async () => {
    const card = await createEventCard();
    const { lateScore } = await deliverLateEdits(card, { strokes: 5 });

    await resolveLateScore(await createEvent(server), lateScore, 'applied').expect(204);

    expect(await getEventResource(card.event, 'late-scores')).toEqual([lateScore]);
  });

  it('refuses to apply a late score over a correction', async () => {
    const card = await createEventCard();
    const { lateScore } = await deliverLateEdits(card, { strokes: 5 });
    await setEventStatus(card.event, 'live');
    await putCorrection(card.event.organiser, card.round, 1, { strokes: 6 });

    expect((await resolveLateScore(card.event, lateScore, 'applied')).body.code).toBe(
      'score_locked',
    );
  });

  it('stores each score that races with the closing exactly once', async () => {
    const { event, golfer, round } = await createEventCard();
    const edit = { strokes: 5, editedAt: Date.now() - 1 };
    const requests = round.holes.map((hole) => putScore(golfer, round, hole.number, edit));

    await Promise.all(
      requests
        .toSpliced(6, 0, setEventStatus(event, 'closed'))
        .map((request) => request.expect(200)),
    );

    const scores = [
      ...(await listScoreEntries(golfer, round)),
      ...(await getEventResource(event, 'late-scores')),
    ];
    expect(scores).toHaveLength(18);
    expect(new Set(scores.map((score) => score.holeNumber)).size).toBe(18);
  });
});
