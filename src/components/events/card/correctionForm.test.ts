import { correctionSchema } from './correctionForm';

const VALUES = { outcome: 'holed', strokes: 5, putts: 2, penalties: 1, fairway: 'hit' };

describe('correctionSchema', () => {
  it.each([
    ['holed', { strokes: 5, putts: 2, penalties: 1, fairway: 'hit' }],
    ['picked_up', { strokes: 'picked_up', putts: null, fairway: 'hit' }],
    ['cleared', { strokes: null, putts: null, penalties: null, fairway: null }],
  ])('converts the outcome %s to score changes', (outcome, expected) => {
    expect(correctionSchema.parse({ ...VALUES, outcome })).toEqual(expected);
  });

  it.each([
    ['strokes', null, 'Enter 1 to 15 strokes'],
    ['strokes', 16, 'Enter 1 to 15 strokes'],
    ['putts', 6, 'Enter putts from 0 up to the number of strokes'],
  ])('rejects %s of %s', (field, value, message) => {
    const { error } = correctionSchema.safeParse({ ...VALUES, [field]: value });

    expect(error.issues).toMatchObject([{ path: [field], message }]);
  });
});
