import { expect, it, vi } from 'vitest';

import { SharedLoader } from './sharedLoader.ts';

it('answers all requests during a load with one later load', async () => {
  let loadCount = 0;
  const loader = new SharedLoader(async (key) => `${key}${++loadCount}`);

  const values = await Promise.all(['a', 'a', 'b', 'a'].map((key) => loader.loadValue(key)));

  expect(values).toEqual(['a1', 'a3', 'b2', 'a3']);
});

it('loads again after a failure', async () => {
  const loader = new SharedLoader(vi.fn().mockRejectedValueOnce('timeout').mockResolvedValue(7));

  const results = await Promise.allSettled([loader.loadValue('a'), loader.loadValue('a')]);

  expect(results).toMatchObject([{ reason: 'timeout' }, { value: 7 }]);
});
