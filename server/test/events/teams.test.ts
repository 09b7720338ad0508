import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import {
  createEvent,
  createEventWithPlayers,
  DRAW,
  getEventResource,
  joinAsParticipant,
  listLeaderboardRows,
  saveParticipant,
  scoreParticipant,
  sendStartList,
  setParticipantStatus,
  updateEvent,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const PAIRS = [
  'Ann,8,Eagles,08:00',
  'Ben,20,Eagles,08:00',
  'Cat,6,Owls,08:10',
  'Dan,10,Owls,08:10',
];

/** `event.golfer` is Ann. */
async function createTeamEvent(settings, lines = PAIRS) {
  const event = await createEventWithPlayers(server, settings, lines);
  return { ...event, golfer: await joinAsParticipant(server, event, event.ann) };
}

async function getScorecard({ golfer, ann }) {
  return (await golfer.api.get(`/flights/${ann.flightId}/scorecard`).expect(200)).body;
}

describe('a scramble', () => {
  it('has one column for a team, with its one handicap', async () => {
    const { players } = await getScorecard(await createTeamEvent({ format: 'scramble' }));

    expect(players).toMatchObject([
      { name: 'Eagles', playingHandicap: 6, teammateRoundIds: [expect.any(String)] },
    ]);
  });

  it("stores a score for either member on the team's card", async () => {
    const event = await createTeamEvent({ format: 'scramble' });

    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 3 }).expect(200);
    await scoreParticipant(event.golfer, event.ben, 2, { strokes: 4 }).expect(200);

    expect((await listLeaderboardRows(event))[0]).toMatchObject({
      name: 'Eagles',
      thru: 2,
      gross: 7,
    });
  });

  it('keeps the card when either member withdraws', async () => {
    const event = await createTeamEvent({ format: 'scramble' });
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 3 });

    for (const member of [event.ann, event.ben]) {
      await setParticipantStatus(event, member, 'withdrawn').expect(204);
      expect((await listLeaderboardRows(event))[0]).toMatchObject({
        name: 'Eagles',
        position: 1,
        gross: 3,
      });
      await setParticipantStatus(event, member, 'active').expect(204);
    }
  });

  it('gives each player a card again when the format changes back', async () => {
    const event = await createTeamEvent({ format: 'scramble' });

    await updateEvent(event, { format: 'stroke' }).expect(200);

    expect((await getScorecard(event)).players.map((card) => card.playingHandicap)).toEqual([
      8, 20,
    ]);
  });
});

describe('a four-ball', () => {
  it("ranks a side by its partners' better points", async () => {
    const event = await createTeamEvent({ format: 'four_ball' });

    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 'picked_up' });
    await scoreParticipant(event.golfer, event.ben, 1, { strokes: 3 });

    expect((await listLeaderboardRows(event))[0]).toMatchObject({
      name: 'Eagles',
      position: 1,
      value: 3,
    });
  });

  it('refuses a third partner', async () => {
    const event = await createTeamEvent({ format: 'four_ball' });

    expect((await saveParticipant(event, { team: 'eagles' })).body.code).toBe('team_too_large');
  });

  it('exports a line for each player, with the team and its points', async () => {
    const event = await createTeamEvent({ format: 'four_ball' });
    await scoreParticipant(event.golfer, event.ann, 1, { strokes: 4 });

    const { text } = await event.api.get(`${event.path}/results.csv`);

    expect(Papa.parse(text, { header: true }).data).toContainEqual(
      expect.objectContaining({
        Position: '1',
        Name: 'Ben',
        Team: 'Eagles',
        'Stableford points': expect.stringMatching(/^[23]$/),
      }),
    );
  });

  it.each([
    [false, null],
    [true, 'Owls'],
  ])(
    "with areTeamNamesPublic %s, names another flight's team %s on a phone",
    async (areTeamNamesPublic, expected) => {
      const event = await createTeamEvent({ format: 'four_ball', areTeamNamesPublic });

      const { body } = await event.golfer.api.get(`${event.path}/ranking?scope=all`);

      expect(body.rows.find(({ isOwn }) => !isOwn).name).toBe(expected);
      expect(JSON.stringify(body)).not.toMatch(/Cat|Dan/);
    },
  );

  it("never sends a numbered team's players to another flight", async () => {
    const event = await createTeamEvent(
      { format: 'four_ball', areTeamNamesPublic: true },
      PAIRS.map((line) => line.replace('Owls', '2')),
    );

    expect((await event.golfer.api.get(`${event.path}/ranking?scope=all`)).text).not.toMatch(
      /Cat|Dan/,
    );
  });

  it('gets its teams from the draw', async () => {
    const event = await createEvent(server, { format: 'four_ball' });
    await sendStartList(event, 'import', 'Name\nAnn\nBen\nCat\nDan');

    const { body } = await event.api.post(`${event.path}/draw`).send(DRAW).expect(200);

    expect(body.flights[0].participants.map(({ team }) => team)).toEqual(['1', '1', '2', '2']);
  });
});

describe('an event over the back nine', () => {
  async function listCardHoles(startType) {
    const event = await createEvent(server, { holeSelection: 'back_nine' });
    await sendStartList(event, 'import', 'Name\nAnn\nBen\nCat\nDan');
    await event.api
      .post(`${event.path}/draw`)
      .send({ ...DRAW, startType, flightSize: 2 })
      .expect(200);
    const { flights } = await getEventResource(event, 'flights');
    const { body } = await event.api.get(`/flights/${flights[1].id}/scorecard`);
    return body.players[0].holes.map(({ number }) => number);
  }

  it('starts on the 10th', async () => {
    expect(await listCardHoles('one_tee')).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18]);
  });

  it('keeps a shotgun flight on that nine', async () => {
    expect(await listCardHoles('shotgun')).toEqual([11, 12, 13, 14, 15, 16, 17, 18, 10]);
  });
});
