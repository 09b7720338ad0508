import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { scoreEntries } from '../../src/database/schema/index.ts';
import { createStaff } from '../support/accounts.ts';
import { editHole } from '../support/courses.ts';
import {
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  listLeaderboardRows,
  scoreParticipant,
  setEventStatus,
} from '../support/events.ts';
import { putSponsor, uploadLogo } from '../support/sponsors.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const DIVISIONS = {
  format: 'stableford',
  rankingBasis: 'net',
  divisionRule: 'handicap',
  divisionHandicapLimits: [12],
};

/** `event.golfer` is Ann. */
async function createJoinedEvent(settings) {
  const event = await createEventWithFlights(server, settings);
  return { ...event, golfer: await joinAsParticipant(server, event, event.ann) };
}

async function getCard(event, participant) {
  return (await event.api.get(`/rounds/${participant.roundId}/scores`).expect(200)).body;
}

function savePaperCards(event, scores, confirmedRoundIds = []) {
  return event.api
    .put(`/flights/${event.ann.flightId}/scorecard`)
    .send({ scores, confirmedRoundIds });
}

describe('divisions', () => {
  it("open a golfer's ranking on their own", async () => {
    const event = await createJoinedEvent(DIVISIONS);

    const { body } = await event.golfer.api.get(`${event.path}/ranking`);

    expect(body.boards[body.boardIndex]).toEqual({ division: 'Division A', basis: 'net' });
    expect(body.participantCount).toBe(2);
  });

  it('each give their own prizes', async () => {
    const event = await createJoinedEvent(DIVISIONS);
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 4 });
    await scoreParticipant(event.golfer, event.ben, 1, { strokes: 6 });

    const lists = await getEventResource(
      event,
      'prizes?overallCount=0&divisionCount=1&otherBasisCount=0&limit=none',
    );

    expect(lists.map(({ division, winners }) => `${division}: ${winners[0].row.name}`)).toEqual([
      'Division A: Ann',
      'Division B: Ben',
    ]);
  });
});

describe('a contest', () => {
  async function createContest(type) {
    const event = await createJoinedEvent({ contests: [{ holeNumber: 3, type }] });
    await scoreParticipant(event.golfer, event.ann, 3, { contestMeters: 2.5 }).expect(200);
    await scoreParticipant(event.golfer, event.ben, 3, { contestMeters: 4 }).expect(200);
    return event;
  }

  it.each([
    ['nearest_pin', 2.5],
    ['longest_drive', 4],
  ])('of type %s gives another flight the mark %d, without a name', async (type, bestMeters) => {
    const event = await createContest(type);
    const otherGolfer = await joinAsParticipant(server, event, event.cat);

    const { body } = await otherGolfer.api.get(`/flights/${event.cat.flightId}/scorecard`);

    expect(body.event.contests).toEqual([{ holeNumber: 3, type, bestMeters }]);
  });

  it('has no winner until the organiser confirms one', async () => {
    const event = await createContest('nearest_pin');
    const [before] = await getEventResource(event, 'contests');

    await event.api
      .put(`${event.path}/contests/3/winner`)
      .send({ participantId: event.ben.id })
      .expect(204);

    const [after] = await getEventResource(event, 'contests');
    expect([before.winner, after.winner]).toMatchObject([null, { name: 'Ben', distanceMeters: 4 }]);
  });
});

describe('paper cards', () => {
  it('store every score and signature in one request', async () => {
    const event = await createJoinedEvent();
    const scores = [event.ann, event.ben].flatMap(({ roundId }) =>
      range(1, 19).map((holeNumber) => ({ roundId, holeNumber, strokes: 5 })),
    );

    await savePaperCards(event, scores, [event.ann.roundId, event.ben.roundId]).expect(204);

    expect((await listLeaderboardRows(event)).slice(0, 2)).toMatchObject(
      Array(2).fill({ gross: 90, isConfirmed: true }),
    );
  });

  it("store nothing when one score is another flight's", async () => {
    const event = await createJoinedEvent();

    await savePaperCards(
      event,
      [event.ann, event.cat].map(({ roundId }) => ({ roundId, holeNumber: 1, strokes: 5 })),
    ).expect(404);

    expect((await getCard(event, event.ann)).entries).toEqual([]);
  });
});

describe('a confirmation', () => {
  function confirmCard({ golfer, ann }, confirmedAt = Date.now()) {
    return golfer.api.put(`/rounds/${ann.roundId}/confirmation`).send({ confirmedAt }).expect(204);
  }

  it.each([
    [{ strokes: 4 }, false],
    [{ putts: 2 }, true],
  ])('after the edit %j leaves isConfirmed %s', async (changes, expected) => {
    const event = await createJoinedEvent();
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 5, editedAt: Date.now() - 5 });
    await confirmCard(event);

    await scoreParticipant(event.golfer, event.ann, 1, changes);

    expect((await listLeaderboardRows(event))[0].isConfirmed).toBe(expected);
  });

  it('is ignored when a score changed after it was made', async () => {
    const event = await createJoinedEvent();
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 5 });

    await confirmCard(event, Date.now() - 60_000);

    expect((await getCard(event, event.ann)).confirmedAt).toBeNull();
  });
});

describe("an event's cards", () => {
  it('follow a correction of the course before play', async () => {
    const event = await createJoinedEvent();

    await editHole(event.course, 1, { par: 5 });

    expect((await getCard(event, event.ann)).holes[0].par).toBe(5);
  });

  it('stay the same for a player who is moved after the course changed during play', async () => {
    const event = await createJoinedEvent();
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 4 });
    await editHole(event.course, 1, { par: 5 });

    await event.api
      .post(`${event.path}/assignments`)
      .send({ assignments: [{ participantId: event.cat.id, flightId: event.ann.flightId }] })
      .expect(200);

    expect((await getCard(event, event.cat)).holes[0].par).toBe(4);
  });
});

it('keeps a closed result, whatever happens to its cards', async () => {
  const event = await createJoinedEvent({ format: 'stableford' });
  await scoreParticipant(event.golfer, event.ann, 1, { strokes: 4 });
  await setEventStatus(event, 'closed').expect(200);

  await server.database.delete(scoreEntries).where(eq(scoreEntries.roundId, event.ann.roundId));

  expect((await listLeaderboardRows(event))[0]).toMatchObject({
    name: 'Ann',
    position: 1,
    value: 2,
  });
});

it("lists every event of the club for its admin, and none of another's for an organiser", async () => {
  const event = await createEventWithFlights(server);
  const [admin, organiser] = await Promise.all(
    ['admin', 'organiser'].map((role) => createStaff(server, event.course.club, role)),
  );

  expect((await admin.api.get('/events')).body).toMatchObject([{ id: event.id }]);
  expect((await organiser.api.get('/events')).body).toEqual([]);
});

it('duplicates the sponsors once, although the request is repeated', async () => {
  const event = await createJoinedEvent();
  const { body: logo } = await uploadLogo(event.course.club);
  await putSponsor(event, event.path, { logoId: logo.id, holeNumbers: [3] }).expect(200);
  const copy = { id: randomUUID(), name: 'Next week', date: '2031-06-12' };
  const request = { ...copy, includesParticipants: false, includesSponsors: true };

  await event.api.post(`${event.path}/copies`).send(request).expect(200);
  await event.api.post(`${event.path}/copies`).send(request).expect(200);

  const { body } = await event.api.get(`/events/${copy.id}/sponsors`);
  expect(body).toMatchObject([{ name: 'Northbank', holeNumbers: [3] }]);
});

it('duplicates the settings and the field once, although the request is repeated', async () => {
  const event = await createJoinedEvent(DIVISIONS);
  const request = {
    id: randomUUID(),
    name: 'Next week',
    date: '2031-06-12',
    includesParticipants: true,
  };

  await event.api.post(`${event.path}/copies`).send(request).expect(200);
  const { body } = await event.api.post(`${event.path}/copies`).send(request);

  expect(body).toMatchObject({
    ...DIVISIONS,
    name: 'Next week',
    status: 'draft',
    participantCount: 4,
    flightCount: 0,
  });
});
