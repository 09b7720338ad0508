import { toNearestTimestamp } from './nearestTimestamp';

it.each([
  ['08:30', '2027-06-12T09:00+02:00', '2027-06-12T08:30+02:00'],
  ['23:50', '2027-06-12T00:10+02:00', '2027-06-11T23:50+02:00'],
  ['00:10', '2027-06-12T23:50+02:00', '2027-06-13T00:10+02:00'],
])('resolves %s near %s to %s', (localTime, reference, expected) => {
  expect(toNearestTimestamp(localTime, Date.parse(reference), 120)).toBe(Date.parse(expected));
});
