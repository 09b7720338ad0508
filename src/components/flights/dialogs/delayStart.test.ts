import { MS_PER_HOUR } from '@fairpace/domain';

import { getDelayStartChoice } from './delayStart';

function createGroup(hour, overrides = {}) {
  const values = { status: 'waiting', hasPhone: false, estimate: {}, holeLogs: [] };
  return { ...values, teeTime: hour * MS_PER_HOUR, utcOffsetMinutes: 0, ...overrides };
}

function getDefaultLabel(flights, suspensions = []) {
  const { options, defaultValue } = getDelayStartChoice({ flights, suspensions });
  return options.find(({ value }) => value === defaultValue).label;
}

const UNMARKED_GROUPS = [createGroup(10), createGroup(12)];
const STARTED_FLIGHT = createGroup(11, {
  status: 'playing',
  holeLogs: [{ enteredAt: 11 * MS_PER_HOUR }],
});

it('offers no choice while no group is past its time', () => {
  const flights = [createGroup(10, { estimate: null })];

  expect(getDelayStartChoice({ flights, suspensions: [] })).toBeUndefined();
});

it('includes the overdue groups before the first start of the day', () => {
  expect(getDefaultLabel(UNMARKED_GROUPS)).toBe('10:00 and later');
});

it('leaves the unmarked groups out once play has started', () => {
  expect(getDefaultLabel([...UNMARKED_GROUPS, STARTED_FLIGHT])).toBe('Groups after 12:00');
});

it('includes the groups that a suspension held on the tee', () => {
  const suspensions = [{ startedAt: 11.5 * MS_PER_HOUR }];

  expect(getDefaultLabel([...UNMARKED_GROUPS, STARTED_FLIGHT], suspensions)).toBe(
    '12:00 and later',
  );
});
