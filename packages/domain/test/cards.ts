import { range } from 'es-toolkit';

import { applyScoreEdit, createScoreEntry } from '../src/scoring/index.ts';

/**
 * A card of par 4s whose stroke index is the hole number, with pars up to hole `thru` except on
 * the holes in `strokesByHole`. The first `fairwayPoints` holes have a fairway hit.
 */
export function createCard(
  strokesByHole = {},
  { holeCount = 18, thru = holeCount, playingHandicap = 0, fairwayPoints = 0 } = {},
) {
  const holes = range(1, holeCount + 1).map((number) => ({ number, par: 4, strokeIndex: number }));
  const entries = holes.slice(0, Math.max(thru, fairwayPoints)).map(({ number }) =>
    applyScoreEdit(createScoreEntry(number), {
      strokes: number <= thru ? (strokesByHole[number] ?? 4) : null,
      fairway: number <= fairwayPoints ? 'hit' : null,
      editedAt: 1,
    }),
  );
  return { holes, playingHandicap, entries };
}
