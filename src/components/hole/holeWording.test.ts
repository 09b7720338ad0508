import { describeHandicapStrokes } from './holeWording';

it.each([
  [1, 'You get 1 stroke'],
  [2, 'You get 2 strokes'],
  [-1, 'You give 1 stroke'],
  [0, 'Index 7'],
])('describes %i handicap strokes', (handicapStrokes, expectedText) => {
  expect(describeHandicapStrokes(handicapStrokes, 7).replaceAll('\u00A0', ' ')).toBe(expectedText);
});
