import { expect, it } from 'vitest';

import { splitDateRange } from './dateRange.ts';

it('splits a range into parts that leave no day out, latest first', () => {
  expect(splitDateRange({ from: '2026-02-27', to: '2026-03-05' }, 3)).toEqual([
    { from: '2026-03-03', to: '2026-03-05' },
    { from: '2026-02-28', to: '2026-03-02' },
    { from: '2026-02-27', to: '2026-02-27' },
  ]);
});

it('keeps a short range whole', () => {
  const range = { from: '2026-03-04', to: '2026-03-05' };

  expect(splitDateRange(range, 3)).toEqual([range]);
});
