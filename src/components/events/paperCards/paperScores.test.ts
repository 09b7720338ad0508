import { createPlayerCard } from '../../../../test/support/scorecards';
import { isCellComplete, listChangedScores, normalizeCellText, parseCellText } from './paperScores';

it.each([
  ['7', 7],
  ['12', 12],
  ['x', 'picked_up'],
  ['0', 'picked_up'],
  ['', null],
  ['16', undefined],
  ['4a', undefined],
])('reads the cell "%s" as %s', (text, expected) => {
  expect(parseCellText(normalizeCellText(text))).toBe(expected);
});

it('waits for a second digit only after a 1', () => {
  expect(['1', '2', '10', 'X'].map(isCellComplete)).toEqual([false, true, true, true]);
});

it('sends only the cells that differ from the card', () => {
  const texts = { 'Ann 1': '4', 'Ann 2': '', 'Ann 3': '6' };

  expect(listChangedScores([createPlayerCard('Ann', [4, 5])], texts)).toEqual([
    { roundId: 'Ann', holeNumber: 2, strokes: null },
    { roundId: 'Ann', holeNumber: 3, strokes: 6 },
  ]);
});
