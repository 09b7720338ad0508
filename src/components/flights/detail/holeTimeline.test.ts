import { MS_PER_MINUTE } from '@fairpace/domain';

import { listPlannedHoleNumbers, toTimelineHole } from './holeTimeline';

const NOW = 10 * MS_PER_MINUTE;
const HOLE_LOG = {
  holeNumber: 1,
  enteredAt: 0,
  leftAt: NOW,
  parTimeMin: 14,
  source: 'gps',
  isEstimated: false,
  breakEndsAt: null,
};

it.each([
  ['completed', -4, {}],
  ['current', 0, { leftAt: null }],
  ['skipped', null, { source: 'skipped' }],
  ['estimated', null, { isEstimated: true }],
])('gives the %s hole a delta of %s after 10 of 14 minutes', (_, expected, overrides) => {
  expect(toTimelineHole({ ...HOLE_LOG, ...overrides }, [], NOW).deltaMinutes).toBe(expected);
});

it('wraps the planned holes after the last hole', () => {
  expect(listPlannedHoleNumbers(18, { startHole: 14, holeCount: 9 })).toEqual([
    14, 15, 16, 17, 18, 1, 2, 3, 4,
  ]);
});
