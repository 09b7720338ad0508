import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { ThrottledQueue } from './throttledQueue.ts';

let batches, queue;

beforeEach(() => {
  vi.useFakeTimers();
  batches = [];
  queue = new ThrottledQueue(50, (items) => batches.push(items));
});
afterEach(() => vi.useRealTimers());

it('delivers an item at once after an idle interval', () => {
  queue.addItem(1);
  vi.advanceTimersByTime(50);

  queue.addItem(2);

  expect(batches).toEqual([[1], [2]]);
});

it('delivers the further items of an interval together at its end', () => {
  for (const item of [1, 2, 3]) queue.addItem(item);

  vi.advanceTimersByTime(50);

  expect(batches).toEqual([[1], [2, 3]]);
});
