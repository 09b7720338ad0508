import { readFileSync } from 'node:fs';

import { CLEARED_SCORE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { scoreEntries } from '../../src/database/schema/index.ts';
import { restoreDatabase } from '../support/releases.ts';
import { useTestServer } from '../support/testServer.ts';

const MOVED_AT = Date.UTC(2027, 0, 10, 9);
const HOLE_NUMBER = 99;
const PLAYER_EDIT = { strokes: null, editedAt: MOVED_AT + 60_000 };
const MOVED_EDIT = { putts: 2, editedAt: MOVED_AT + 1, originalEditedAt: MOVED_AT - 60_000 };
const CLEARING_EDIT = { ...CLEARED_SCORE, editedAt: MOVED_AT };

const server = useTestServer({}, (url) =>
  restoreDatabase(
    url,
    26,
    `${readFileSync(new URL('releases/2.1.0/database.sql', import.meta.url), 'utf8')}
    insert into public.score_moves
    select flight_id, 1, '{1}', '{1}', to_timestamp(${MOVED_AT / 1000})
    from public.rounds order by id limit 1;
    insert into public.score_entries (round_id, hole_number, status, edits)
    select id, ${HOLE_NUMBER}, 'unscored', '${JSON.stringify([PLAYER_EDIT, MOVED_EDIT, CLEARING_EDIT])}'
    from public.rounds order by id limit 1;`,
  ),
);

it('marks only the edit with which a move of release 2.3.0 cleared a hole', async () => {
  const [{ edits }] = await server.database
    .select()
    .from(scoreEntries)
    .where(eq(scoreEntries.holeNumber, HOLE_NUMBER));

  expect(edits).toEqual([PLAYER_EDIT, MOVED_EDIT, { ...CLEARING_EDIT, originalEditedAt: 0 }]);
});
