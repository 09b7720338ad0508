import { expect, it } from 'vitest';

import { listScoreInputs } from './scoreInputs.ts';

it('names the hole of an edit with strokes', () => {
  expect(listScoreInputs(3, { strokes: 5, editedAt: 100 })).toEqual([
    { type: 'score', at: 100, holeNumber: 3 },
  ]);
});

it('names no hole for cleared strokes', () => {
  expect(listScoreInputs(3, { strokes: null, editedAt: 100 })).toEqual([
    { type: 'score', at: 100 },
  ]);
});

it('gives no input for an edit of putts alone', () => {
  expect(listScoreInputs(3, { putts: 2, editedAt: 100 })).toEqual([]);
});
