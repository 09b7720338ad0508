import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { runWithConnection } from '../../src/database/connections.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { restoreDatabase } from '../support/releases.ts';

const EVENT_SQL = readFileSync(new URL('closedEvent.sql', import.meta.url), 'utf8');
const MIGRATION_COUNTS = { '1.0.0': 1, '1.1.1': 3 };

/** Runs `changeSql` on the stored rows of `release`, upgrades, and returns the event's result. */
async function migrateResult(release, changeSql = '') {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  await restoreDatabase(url, MIGRATION_COUNTS[release], EVENT_SQL + changeSql);
  await migrateDatabase(url);
  const { rows } = await runWithConnection(url, (client) =>
    client.query('select result from event_results'),
  );
  return rows[0].result;
}

function listRanks({ boards }) {
  return boards[0].ranks.map(
    ({ playerNumber, position, isTied, isDecidedByCountback, value }) =>
      `#${playerNumber} ${isTied ? 'T' : ''}${position}${isDecidedByCountback ? '*' : ''} ${value}`,
  );
}

it.each(Object.keys(MIGRATION_COUNTS))(
  'keeps the result of an event that closed under %s',
  async (release) => {
    const result = await migrateResult(release);

    expect(listRanks(result)).toEqual([
      '#1 1 1',
      '#2 2* 4',
      '#3 T3* 4',
      '#4 T3* 4',
      '#5 null -2',
      '#6 null -8',
    ]);
    expect(result.competitors.find(({ playerNumber }) => playerNumber === 1)).toMatchObject({
      thru: 9,
      gross: 39,
      net: 37,
      points: 17,
      strokesByHole: { 1: 7 },
    });
  },
);

it('keeps the position that was frozen for a deleted account', async () => {
  const result = await migrateResult(
    '1.1.1',
    `update event_participants set frozen_rank = jsonb_build_object(
       'position', case when player_number <= 4 then 5 - player_number end, 'isTied', false, 'isDecidedByCountback', false);
     update event_participants set name = 'Deleted user', handicap = null where player_number = 4`,
  );

  expect(listRanks(result).slice(0, 4)).toEqual(['#4 1 null', '#3 2 4', '#2 3 4', '#1 4 1']);
});

it('ranks a closed fairway challenge by points, then by gross score', async () => {
  const result = await migrateResult(
    '1.1.1',
    `update events set format = 'fairway';
     update score_entries set fairway = 'hit' where strokes = 8 and hole_number = 1`,
  );

  expect(listRanks(result).slice(0, 4)).toEqual(['#2 1 1', '#1 2 0', '#3 T3 0', '#4 T3 0']);
});
