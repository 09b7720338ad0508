import { createFakeLocation } from '../../../test/fakes/fakeLocation';
import { createLocator } from './locator';

const TEE = { lat: 52, lng: 5 };
const CAR_PARK = { lat: 52.001, lng: 5 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSearch() {
  const location = createFakeLocation();
  return { location, search: createLocator(location).findPosition() };
}

it('returns the first position within 5 m', async () => {
  const { location, search } = startSearch();

  location.emitPosition(CAR_PARK, { accuracyMeters: 25 });
  location.emitPosition(TEE, { accuracyMeters: 4 });

  expect(await search).toEqual(TEE);
});

it('stops the watch once it has a position', async () => {
  const { location, search } = startSearch();

  location.emitPosition(TEE);
  await search;

  expect(location.isWatching()).toBe(false);
});

it('ignores a cached position', async () => {
  const { location, search } = startSearch();

  location.emitPosition(CAR_PARK, { accuracyMeters: 3, recordedAt: Date.now() - 60_000 });
  location.emitPosition(TEE);

  expect(await search).toEqual(TEE);
});

it('returns the most accurate position at the timeout', async () => {
  const { location, search } = startSearch();

  location.emitPosition(TEE, { accuracyMeters: 8 });
  location.emitPosition(CAR_PARK, { accuracyMeters: 11 });
  await jest.runAllTimersAsync();

  expect(await search).toEqual(TEE);
});

it.each([20, 0, -1, null])('returns null when the only accuracy is %s', async (accuracyMeters) => {
  const { location, search } = startSearch();

  location.emitPosition(TEE, { accuracyMeters });
  await jest.runAllTimersAsync();

  expect(await search).toBeNull();
});
