import { randomInt, randomLcg } from 'd3-random';
import { range, sum } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  createEvent,
  DRAW,
  getEventResource,
  joinAsParticipant,
  scoreParticipant,
  sendStartList,
  setEventStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const TEST_TIMEOUT_MS = 300_000;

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

/** One golfer scores for the whole flight, in playing order. */
async function playFlight(event, flight, players) {
  const golfer = await joinAsParticipant(server, event, flight.participants[0]);
  for (const offset of range(18)) {
    const holeIndex = (flight.startHole - 1 + offset) % 18;
    for (const participant of flight.participants) {
      const strokes = players.find(({ name }) => name === participant.name).strokes[holeIndex];
      await scoreParticipant(golfer, participant, holeIndex + 1, { strokes }).expect(200);
    }
  }
  return golfer;
}

it('ranks a 144-player shotgun event as its cards give', { timeout: TEST_TIMEOUT_MS }, async () => {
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

  const [golfer] = await Promise.all(
    flights.map((flight) => playFlight({ ...event, flights }, flight, players)),
  );
  await setEventStatus(event, 'closed', false).expect(200);

  const { rows } = await getEventResource(event, 'leaderboard');
  const { body: nearbyRanking } = await golfer.api.get(`${event.path}/ranking`);
  expect(rows).toMatchObject(calculateExpectedResults(players));
  expect(nearbyRanking.rankedCount).toBe(144);
  expect(nearbyRanking.rows.length).toBeLessThanOrEqual(9);
});
