import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { mapHolesToNewStart } from './startHoleChange.ts';

function mapHoles(oldStart, newStart, usedHoleNumbers, holeCount = 18) {
  const listOrder = (start) => range(holeCount).map((index) => ((start - 1 + index) % 18) + 1);
  const change = { oldOrder: listOrder(oldStart), newOrder: listOrder(newStart) };
  return Object.fromEntries(mapHolesToNewStart(change, usedHoleNumbers));
}

it.each([9, 18])('moves the opening holes of a round of %d holes', (holeCount) => {
  expect(mapHoles(1, 10, [1, 2], holeCount)).toEqual({ 1: 10, 2: 11 });
});

it('moves them back when the change is reversed', () => {
  expect(mapHoles(10, 1, [10, 11])).toEqual({ 10: 1, 11: 2 });
});

it('moves holes onto each other when the starts are adjacent', () => {
  expect(mapHoles(1, 2, [1, 2, 3])).toEqual({ 1: 2, 2: 3, 3: 4 });
});

it('keeps holes that were counted from the new start', () => {
  expect(mapHoles(1, 10, [10, 11])).toEqual({});
});

it('moves only the holes from before the flight found its real ones', () => {
  expect(mapHoles(1, 10, [1, 11, 12])).toEqual({ 1: 10 });
});

it('does not move a hole onto one that stays', () => {
  expect(mapHoles(1, 10, [1, 10])).toEqual({});
});
