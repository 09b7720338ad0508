import { formatAge, formatDuration, formatHoursMinutes } from './durations';

it.each([
  [246, '4:06'],
  [239.6, '4:00'],
])('formats a round of %d minutes as %s', (minutes, expected) => {
  expect(formatHoursMinutes(minutes)).toBe(expected);
});

it.each([
  [17.2, '17 min'],
  [59.6, '1 h 00'],
  [238, '3 h 58'],
])('formats a duration of %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [59, 'just now'],
  [400, '6 min ago'],
  [7200, '2 h ago'],
  [86_400, '1 day ago'],
])('formats an age of %d seconds as %s', (seconds, expected) => {
  expect(formatAge(0, seconds * 1000)).toBe(expected);
});
