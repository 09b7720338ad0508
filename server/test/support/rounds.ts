import { applyScoreEdit, createScoreEntry, MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';

import { scoreEntries } from '../../src/database/schema/index.ts';
import { createFlight } from './flights.ts';

export function putScore(user, round, holeNumber, edit) {
  return user.api.put(`/rounds/${round.id}/scores/${holeNumber}`).send(edit);
}

export function putCorrection(user, round, holeNumber, changes) {
  return user.api.put(`/rounds/${round.id}/scores/${holeNumber}/correction`).send(changes);
}

export async function listScoreEntries(user, round) {
  const { body } = await user.api.get(`/rounds/${round.id}/scores`).expect(200);
  return body.entries;
}

/**
 * A round that `user` finished `daysAgo`. `score` holds the values of every scored hole, or is a
 * function that returns them for a hole.
 */
export async function createPastRound(server, course, user, options = {}) {
  const {
    daysAgo = 2,
    holeCount = 18,
    holeMinutes = 14,
    score = { strokes: 5 },
    scoredHoleCount = holeCount,
  } = options;
  const teeTime = Date.now() - daysAgo * MS_PER_DAY;
  const holeLogs = Array.from({ length: holeCount }, (_, index) => ({
    holeNumber: index + 1,
    enteredAt: teeTime + index * holeMinutes * MS_PER_MINUTE,
    leftAt: teeTime + (index + 1) * holeMinutes * MS_PER_MINUTE,
  }));
  const { rounds } = await createFlight(server, course, [user], { holeCount, holeLogs });
  const [round] = rounds;
  await server.database.insert(scoreEntries).values(
    round.holes.slice(0, scoredHoleCount).map((hole) => ({
      roundId: round.id,
      ...applyScoreEdit(createScoreEntry(hole.number), {
        editedAt: teeTime,
        ...(typeof score === 'function' ? score(hole) : score),
      }),
    })),
  );
  return { ...round, teeTime };
}
