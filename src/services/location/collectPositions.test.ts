import { createFakeLocation } from '../../../test/fakes/fakeLocation';
import { collectPositions } from './collectPositions';

it('stops the watch before the timeout when its signal is aborted', async () => {
  const location = createFakeLocation();
  const controller = new AbortController();
  const sampling = collectPositions(location, {
    maxAgeMs: 1000,
    timeoutMs: 3_600_000,
    isSufficient: () => false,
    signal: controller.signal,
  });

  controller.abort();
  await sampling;

  expect(location.isWatching()).toBe(false);
});
