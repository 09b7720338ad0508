import {
  addLocalDays,
  formatClockTime,
  formatDate,
  formatDateRange,
  formatDayLabel,
  formatStartTime,
  parseLocalTime,
  toTimestamp,
} from './dates';

const TIMESTAMP = Date.parse('2027-06-11T21:50:00Z');

it.each([
  [600, '7:50'],
  [-420, '14:50'],
  [345, '3:35'],
  [180, '0:50'],
])('shows the clock at UTC offset %d as %s', (utcOffsetMinutes, expected) => {
  expect(formatClockTime(TIMESTAMP, utcOffsetMinutes)).toBe(expected);
});

it.each([
  [600, 'Sat 12 June'],
  [-420, 'Fri 11 June'],
])('shows the date at UTC offset %d as %s', (utcOffsetMinutes, expected) => {
  expect(formatDate(TIMESTAMP, utcOffsetMinutes)).toBe(expected);
});

it('converts a local date and time to a timestamp', () => {
  expect(toTimestamp('2027-06-12', '07:50', 600)).toBe(TIMESTAMP);
});

it('subtracts days across a month boundary', () => {
  expect(addLocalDays('2028-03-01', -1)).toBe('2028-02-29');
});

it.each([
  ['2027-05-14', '2027-06-12', '14 May – 12 Jun'],
  ['2026-12-11', '2027-01-09', '11 Dec 2026 – 9 Jan 2027'],
  ['2027-06-12', '2027-06-12', '12 Jun'],
  ['2026-05-14', '2026-06-12', '14 May 2026 – 12 Jun 2026'],
])('formats the range from %s to %s in 2027', (from, to, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-07-01'));

  expect(formatDateRange(from, to)).toBe(expected);
});

it.each([
  ['8', '08:00'],
  ['830', '08:30'],
  ['130', '01:30'],
  ['14.05', '14:05'],
  ['24:00', null],
  ['8:75', null],
  ['', null],
])('parses the time "%s" as %p', (text, expected) => {
  expect(parseLocalTime(text)).toBe(expected);
});

it('gives the date of a start on an earlier day', () => {
  const startedAt = Date.UTC(2027, 0, 9, 14, 5);

  expect(formatStartTime(startedAt, Date.UTC(2027, 0, 10, 7), 0)).toBe('on Sat 9 January at 14:05');
});

describe('on the day that the clocks go forward', () => {
  const LONDON = {
    utcOffsetMinutes: 0,
    clockChanges: [
      { at: Date.UTC(2026, 2, 29, 1), previousUtcOffsetMinutes: 0, utcOffsetMinutes: 60 },
    ],
  };

  it.each([
    [Date.UTC(2026, 2, 29, 0, 59), '0:59'],
    [Date.UTC(2026, 2, 29, 1), '2:00'],
  ])('formats %d as %s', (timestamp, expected) => {
    expect(formatClockTime(timestamp, LONDON)).toBe(expected);
  });

  it.each([
    ['00:30', Date.UTC(2026, 2, 29, 0, 30)],
    ['08:00', Date.UTC(2026, 2, 29, 7)],
  ])('converts %s with the offset of that time', (localTime, expected) => {
    expect(toTimestamp('2026-03-29', localTime, LONDON)).toBe(expected);
  });
});

it.each([
  ['2027-01-09', 'Sat 9 January'],
  ['2026-12-26', 'Sat 26 December 2026'],
])('labels %s as %s in 2027', (localDate, expected) => {
  expect(formatDayLabel(localDate, 'medium', '2027-01-10')).toBe(expected);
});
