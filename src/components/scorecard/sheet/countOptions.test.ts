import { listCountOptions } from './countOptions';

it.each([
  [null, 15, '0 1 2 3 4+'],
  [3, 15, '0 1 2 3 4+'],
  [4, 15, '2 3 4 5 6+'],
  [15, 15, '11 12 13 14 15'],
  [4, 5, '1 2 3 4 5'],
])('with value %p and maxCount %p lists %s', (value, maxCount, expected) => {
  const labels = listCountOptions(value, maxCount).map(({ label }) => label);

  expect(labels.join(' ')).toBe(expected);
});
