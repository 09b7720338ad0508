import { describe, expect, it } from 'vitest';

import { getUtcOffsetMinutes, listClockChanges } from './localTime.ts';

it('changes the offset at the first millisecond of summer time', () => {
  const transitionTime = Date.parse('2026-10-03T16:30:00Z');

  const offsets = [transitionTime - 1, transitionTime].map((timestamp) =>
    getUtcOffsetMinutes(timestamp, 'Australia/Adelaide'),
  );

  expect(offsets).toEqual([570, 630]);
});

describe('listClockChanges', () => {
  const [FROM, TO] = [Date.UTC(2026, 0, 1), Date.UTC(2027, 0, 1)];

  it('finds both changes of a year, also by half an hour', () => {
    expect(listClockChanges(FROM, TO, 'Australia/Lord_Howe')).toEqual([
      { at: Date.UTC(2026, 3, 4, 15), previousUtcOffsetMinutes: 660, utcOffsetMinutes: 630 },
      { at: Date.UTC(2026, 9, 3, 15, 30), previousUtcOffsetMinutes: 630, utcOffsetMinutes: 660 },
    ]);
  });

  it('finds none in a zone without summer time', () => {
    expect(listClockChanges(FROM, TO, 'Asia/Dubai')).toEqual([]);
  });
});
