import { formatHoleRanges } from './holeRanges';

it.each([
  [[7], 'Hole 7'],
  [[1, 2], 'Holes 1, 2'],
  [[1, 2, 3, 7, 16, 17, 18], 'Holes 1–3, 7, 16–18'],
])('formats the holes %j as "%s"', (holeNumbers, expected) => {
  expect(formatHoleRanges(holeNumbers)).toBe(expected);
});
