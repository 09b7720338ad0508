import { expect, it } from 'vitest';

import { calculateFairwayInsight } from './fairwayInsight.ts';

function createScores(holeCount, fairway, toPar, status = 'holed') {
  return Array.from({ length: holeCount }, () => ({ status, fairway, toPar }));
}

it('compares the score to par after hits and misses', () => {
  const scores = [
    ...createScores(10, 'hit', 0),
    ...createScores(6, 'right', 0),
    ...createScores(4, 'left', 2),
  ];

  expect(calculateFairwayInsight(scores)).toEqual({
    strokesSavedPerHole: 0.8,
    usualMissSide: 'right',
    hitCount: 10,
    missCount: 10,
  });
});

it('names no side when the misses are about even', () => {
  const scores = [
    ...createScores(10, 'hit', 0),
    ...createScores(6, 'right', 1),
    ...createScores(5, 'left', 1),
  ];

  expect(calculateFairwayInsight(scores).usualMissSide).toBeNull();
});

it('is null with fewer than 10 hits', () => {
  expect(
    calculateFairwayInsight([...createScores(9, 'hit', 0), ...createScores(30, 'left', 1)]),
  ).toBeNull();
});

it('counts unrecorded fairways, par 3s and skipped holes as no miss', () => {
  const scores = [
    ...createScores(10, 'hit', 0),
    ...createScores(10, null, 1),
    ...createScores(10, 'na', 1),
    ...createScores(10, 'left', 2, 'skipped'),
  ];

  expect(calculateFairwayInsight(scores)).toBeNull();
});
