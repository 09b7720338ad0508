import { applyScoreEdit, createScoreEntry } from '@fairpace/domain';
import { randomInt, randomLcg } from 'd3-random';
import { range, sum } from 'es-toolkit';
import { expect, it } from 'vitest';

import { ScoreEntriesRepository } from '../../src/rounds/scores/scoreEntries.repository.ts';
import {
  createEvent,
  DRAW,
  getEventResource,
  joinAsParticipant,
  sendStartList,
  setEventStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function createPlayers(playerCount) {
  const createGenerator = randomInt.source(randomLcg(0.5));
  return range(playerCount).map((index) => ({
    name: `Golfer ${index}`,
    handicap: createGenerator(0, 200)() / 10,
    strokes: range(18).map(createGenerator(3, 8)),
  }));
}

/** Net total and countback on slope 129, rating 71.1, par 72 at 95%, without the domain package. */
function calculateExpectedResults(players) {
  const results = players.map(({ name, handicap, strokes }) => {
    const playingHandicap = Math.round(((handicap * 129) / 113 + 71.1 - 72) * 0.95);
    const sortKey = [18, 9, 6, 3, 1]
      .map((holeCount) => sum(strokes.slice(-holeCount)) - (playingHandicap * holeCount) / 18)
      .map((score) => (100 + score).toFixed(3))
      .join();
    return { name, gross: sum(strokes), net: sum(strokes) - playingHandicap, sortKey };
  });
  return results
    .map(({ sortKey, ...result }) => ({
      ...result,
      position: 1 + results.filter((other) => other.sortKey < sortKey).length,
    }))
    .sort((first, second) => first.position - second.position);
}

function insertScores(flights, players) {
  const entries = flights
    .flatMap((flight) => flight.participants)
    .flatMap(({ name, roundId }) =>
      players
        .find((player) => player.name === name)
        .strokes.map((strokes, index) => ({
          roundId,
          ...applyScoreEdit(createScoreEntry(index + 1), { strokes, editedAt: Date.now() }),
        })),
    );
  return server.app.get(ScoreEntriesRepository).upsertEntries(entries);
}

it('ranks a 144-player shotgun event as its cards give', async () => {
  const players = createPlayers(144);
  const event = await createEvent(server, {
    rankingBasis: 'net',
    teeSetId: 'white',
    handicapAllowancePercent: 95,
  });
  await sendStartList(
    event,
    'import',
    ['Name,Handicap', ...players.map(({ name, handicap }) => `${name},${handicap}`)].join('\n'),
  );
  const {
    body: { flights },
  } = await event.api
    .post(`${event.path}/draw`)
    .send({ ...DRAW, startType: 'shotgun' })
    .expect(200);

  const golfer = await joinAsParticipant(server, { flights }, flights[0].participants[0]);
  await insertScores(flights, players);
  await setEventStatus(event, 'closed', false).expect(200);

  const { rows } = await getEventResource(event, 'leaderboard');
  const { body: nearbyRanking } = await golfer.api.get(`${event.path}/ranking`);
  expect(rows).toMatchObject(calculateExpectedResults(players));
  expect(nearbyRanking.rankedCount).toBe(144);
  expect(nearbyRanking.rows.length).toBeLessThanOrEqual(9);
});
