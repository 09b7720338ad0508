import { describeFairwayComparison, describePaceDelta } from './summaryWording';

it.each([
  [-3.2, '3 min under par time'],
  [0.4, 'On par time'],
  [6.5, '7 min over par time'],
])('describes a delta of %p as "%s"', (deltaMinutes, expected) => {
  expect(describePaceDelta(deltaMinutes)).toBe(expected);
});

it.each([
  [6.8, '2 more than your average'],
  [9.3, 'Level with your average'],
  [10, '1 fewer than your average'],
  [null, 'One for each fairway hit'],
])('compares 9 points with an average of %p as "%s"', (averagePoints, expected) => {
  const totals = { fairwayPoints: 9, recordedFairwayCount: 14 };

  expect(describeFairwayComparison(totals, averagePoints)).toBe(expected);
});
