import { describeRoundChange } from './wording';

it.each([
  [260, '6 min faster than before'],
  [251, '3 min slower than before'],
  [254.3, 'the same as before'],
  [null, undefined],
])('compares a mean of 254 minutes with a previous mean of %s', (previousMinutes, expected) => {
  const rounds = {
    total: { meanRoundMinutes: 254 },
    previousTotal: { meanRoundMinutes: previousMinutes },
  };

  expect(describeRoundChange(rounds)).toBe(expected);
});
