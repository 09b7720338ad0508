import { expect, it } from 'vitest';

import { getUtcOffsetMinutes } from './localTime.ts';

it('changes the offset at the first millisecond of summer time', () => {
  const transitionTime = Date.parse('2026-10-03T16:30:00Z');

  const offsets = [transitionTime - 1, transitionTime].map((timestamp) =>
    getUtcOffsetMinutes(timestamp, 'Australia/Adelaide'),
  );

  expect(offsets).toEqual([570, 630]);
});
