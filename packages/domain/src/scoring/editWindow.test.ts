import { expect, it } from 'vitest';

import { getEditDeadline } from './editWindow.ts';

it.each([
  ['is null for a playing flight', 'playing', null, null, null],
  ['is 24 hours after the finish', 'finished', 5000, null, 86_405_000],
  ['is 48 hours after the tee time of an abandoned flight', 'abandoned', null, null, 172_801_000],
  ['is the closing time for a flight that is still playing', 'playing', null, 7000, 7000],
  ['is the closing time when the event closes first', 'finished', 5000, 7000, 7000],
  ['is not extended by a later closing', 'finished', 5000, 99_000_000, 86_405_000],
])('%s', (_description, status, finishedAt, eventClosedAt, expected) => {
  expect(getEditDeadline({ status, teeTime: 1000, finishedAt }, eventClosedAt)).toBe(expected);
});
