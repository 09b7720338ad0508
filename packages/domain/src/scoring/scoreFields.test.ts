import { expect, it } from 'vitest';

import { CLEARED_SCORE, scoreChangesSchema } from './scoreFields.ts';

it.each([
  { strokes: 1, putts: 0, penalties: 0 },
  { strokes: 15, putts: 15 },
  { strokes: 15, putts: 10, penalties: 5 },
  { strokes: 'picked_up' },
  { fairway: 'left' },
  CLEARED_SCORE,
])('accepts %j', (changes) => {
  expect(scoreChangesSchema.parse(changes)).toEqual(changes);
});

it.each([
  [{}, 'Enter 1 to 15 strokes'],
  [{ strokes: 0 }, 'Enter 1 to 15 strokes'],
  [{ strokes: 16 }, 'Enter 1 to 15 strokes'],
  [{ strokes: 4.5 }, 'Enter 1 to 15 strokes'],
  [{ strokes: '4' }, 'Enter 1 to 15 strokes'],
  [{ putts: -1 }, 'Enter putts from 0 up to the number of strokes'],
  [{ strokes: 4, putts: 5 }, 'Enter putts from 0 up to the number of strokes'],
  [{ penalties: 6 }, 'Enter 0 to 5 penalties'],
  [
    { strokes: 2, putts: 2, penalties: 4 },
    'Strokes include putts and penalties, so enter fewer of these',
  ],
  [{ strokes: 2, penalties: 2 }, 'Strokes include putts and penalties, so enter fewer of these'],
])('rejects %j', (changes, expectedMessage) => {
  expect(scoreChangesSchema.safeParse(changes).error.issues[0].message).toBe(expectedMessage);
});
