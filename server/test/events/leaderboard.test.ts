import { describe, expect, it } from 'vitest';

import { events } from '../../src/database/schema/index.ts';
import {
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
  setEventStatus,
  setParticipantStatus,
} from '../support/events.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Ann has a birdie and Ben a bogey on hole 1. `event.golfer` is Ann. */
async function createScoredEvent(overrides) {
  const event = await createEventWithFlights(server, overrides);
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 3 }).expect(200);
  await scoreParticipant(golfer, event.ben, 1, { strokes: 5 }).expect(200);
  return { ...event, golfer };
}

async function createClubhouseToken(event) {
  const { body } = await event.api.post(`${event.path}/clubhouse-link`).expect(200);
  return body.url.replace('https://pace.example.com/console/clubhouse#token=', '');
}

function getClubhouseLeaderboard(token) {
  return server.api.post('/clubhouse/leaderboard').send({ token });
}

describe("the organiser's view", () => {
  it('gives 2 points for fairways on two par 4s and a par 3', async () => {
    const event = await createScoredEvent({ format: 'fairway' });

    for (const hole of [1, 3, 4])
      await scoreParticipant(event.golfer, event.ben, hole, { strokes: 5, fairway: 'hit' });

    expect((await getEventResource(event, 'leaderboard')).rows[0]).toMatchObject({
      name: 'Ben',
      position: 1,
      fairwayPoints: 2,
      thru: 3,
    });
  });

  it('lists a player who picked up as a no-return', async () => {
    const event = await createScoredEvent();

    await scoreParticipant(event.golfer, event.ann, 2, { strokes: 'picked_up' }).expect(200);

    expect((await getEventResource(event, 'leaderboard')).rows.slice(0, 2)).toMatchObject([
      { name: 'Ben', position: 1 },
      { name: 'Ann', position: null, isNoReturn: true },
    ]);
  });

  it('shows a score at once, although the standings were cached', async () => {
    const event = await createScoredEvent();
    await getEventResource(event, 'leaderboard');

    await scoreParticipant(event.golfer, event.ann, 2, { strokes: 5 });

    expect((await getEventResource(event, 'leaderboard')).rows[0].gross).toBe(8);
  });

  it('counts a picked-up hole as net double bogey under Maximum Score', async () => {
    const event = await createScoredEvent({ isMaximumScore: true });

    await scoreParticipant(event.golfer, event.ben, 2, { strokes: 'picked_up' }).expect(200);

    expect((await getEventResource(event, 'leaderboard')).rows[1]).toMatchObject({
      name: 'Ben',
      gross: 13,
      netToPar: 2,
    });
  });

  it('lists a disqualified leader last and unranked', async () => {
    const event = await createScoredEvent();

    await setParticipantStatus(event, event.ann, 'disqualified').expect(204);

    expect((await getEventResource(event, 'leaderboard')).rows.at(-1)).toMatchObject({
      name: 'Ann',
      position: null,
    });
  });

  it('emits leaderboard:update for a status change', async () => {
    const event = await createEventWithFlights(server);
    const { waitForEvent } = await connectSocket(server, event.organiser);

    await setParticipantStatus(event, event.ann, 'withdrawn');

    expect(await waitForEvent('leaderboard:update')).toMatchObject({ eventId: event.id });
  });

  it('exports results with formulas escaped', async () => {
    const event = await createScoredEvent();
    await saveParticipant(event, { ...event.ann, name: '=Ann' });

    const { text } = await event.api.get(`${event.path}/results.csv`);

    expect(text.split('\r\n')[1]).toBe(
      "1,'=Ann,Incomplete card,10,10,Yellow,1,3,-1,2,-2,0,3,,,,,,,,,,,,,,,,,,4,,,",
    );
  });
});

describe("a golfer's view", () => {
  it('has no name or id from another flight', async () => {
    const event = await createScoredEvent();

    const { body } = await event.golfer.api.get(`${event.path}/ranking?scope=all`);

    expect(body.rows.map(({ name }) => name)).toEqual(['Ann', 'Ben', null, null]);
    expect(JSON.stringify(body.rows)).not.toMatch(/Id"|andicap/);
  });

  it('is empty while live scoring is off', async () => {
    const event = await createScoredEvent({ isLiveScoringEnabled: false });

    expect((await event.golfer.api.get(`${event.path}/ranking`)).body).toMatchObject({
      isVisible: false,
      rows: [],
    });
  });

  it('appears after closing although live scoring is off', async () => {
    const event = await createScoredEvent({ isLiveScoringEnabled: false });

    await setEventStatus(event, 'closed');

    expect((await event.golfer.api.get(`${event.path}/ranking?scope=all`)).body.rows).toHaveLength(
      4,
    );
  });
});

describe('the clubhouse link', () => {
  it('shows names without signing in', async () => {
    const token = await createClubhouseToken(await createScoredEvent());

    const { body } = await getClubhouseLeaderboard(token);

    expect(body.rows[0]).toMatchObject({ name: 'Ann', position: 1, toPar: -1 });
    expect(body.event).not.toHaveProperty('code');
  });

  it('obeys the live scoring switch', async () => {
    const token = await createClubhouseToken(
      await createScoredEvent({ isLiveScoringEnabled: false }),
    );

    expect((await getClubhouseLeaderboard(token)).body).toMatchObject({
      isVisible: false,
      rows: [],
    });
  });

  it('stops working when revoked', async () => {
    const event = await createEventWithFlights(server);
    const token = await createClubhouseToken(event);

    await event.api.delete(`${event.path}/clubhouse-link`).expect(204);

    expect((await getClubhouseLeaderboard(token)).status).toBe(404);
  });

  it('is not stored in clear text', async () => {
    const token = await createClubhouseToken(await createEventWithFlights(server));

    expect(JSON.stringify(await server.database.select().from(events))).not.toContain(token);
  });
});
