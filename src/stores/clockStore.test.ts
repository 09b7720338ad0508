import { adjustClockOffset, toServerTime, useClockStore } from './clockStore';

beforeEach(() => {
  useClockStore.setState({ offsetMs: 0 });
});

it('corrects a device clock that is five minutes slow', () => {
  adjustClockOffset({ serverTime: 1_300_000, sentAt: 999_900, receivedAt: 1_000_000 });

  expect(toServerTime(1_000_000)).toBe(1_300_000);
});

it('does not mistake a slow response for a clock error', () => {
  adjustClockOffset({ serverTime: 1_000_000, sentAt: 1_000_000, receivedAt: 1_009_000 });

  expect(toServerTime(1_009_000)).toBe(1_009_000);
});
