import { MS_PER_DAY, MS_PER_MINUTE } from '@fairpace/domain';
import { Duration } from 'luxon';

import type { CellResult } from './cellResults.ts';
import { splitDateTime } from './parseDates.ts';

export const TENTH_HOLE = 10;

const TIME_PATTERN =
  /^(?<hour>\d{1,2}?)(?:[:.,h]?(?<minute>[0-5]\d)(?:[:.]00(?:\.0+)?)?)? ?(?:(?<period>[ap])(?:\.? ?m\.?)?|uhr|h|hrs)?(?:(?<=:00|\.000)[+-]\d\d:?\d\d)?$/;
/** A spreadsheet time whose cell has lost its format. */
const DAY_FRACTION_PATTERN = /^0[.,][2-9]\d*$/;
/** Nobody tees off before this hour, so "1:10" probably lacks its PM. */
const EARLIEST_UNAMBIGUOUS_HOUR = 5;
const START_HOLE_PATTERN =
  /^(?:hole |tee |#)?(?<number>.+?)(?:st|nd|rd|th)?(?: tee)?[ -]?(?<letter>[ab])?$/;

function convertDayFraction(text: string): string {
  if (!DAY_FRACTION_PATTERN.test(text)) return text;
  const minutes = Math.round((Number(text.replace(',', '.')) * MS_PER_DAY) / MS_PER_MINUTE);
  return Duration.fromObject({ minutes }).toFormat('hh:mm');
}

/** An asterisk after the time means the tenth tee. */
export function parseTeeTime(text: string): CellResult<{ localTime: string; isTenthTee: boolean }> {
  const { timeText } = splitDateTime(text.toLowerCase().replace('*', '').trim());
  if (/\d ?(z|utc)$/.test(timeText))
    return { problem: "This time is in UTC. Export the file with the course's local times" };
  const { hour, minute, period } = TIME_PATTERN.exec(convertDayFraction(timeText))?.groups ?? {};
  if (!hour || !(minute ?? period) || Number(hour) > (period ? 12 : 23))
    return { problem: 'Enter a time with hours and minutes, like 08:30 or 1:10 PM' };
  if (!period && Number(hour) < EARLIEST_UNAMBIGUOUS_HOUR)
    return { problem: 'Add AM or PM, or use 24-hour time, like 13:10' };

  const hourOfDay = period ? (Number(hour) % 12) + (period === 'p' ? 12 : 0) : Number(hour);
  const localTime = `${String(hourOfDay).padStart(2, '0')}:${minute ?? '00'}`;
  return { value: { localTime, isTenthTee: text.includes('*') } };
}

export function parseStartHole(
  text: string,
  holeCount: number,
): CellResult<{ startHole: number; shotgunLabel: string | null }> {
  const holeText = text
    .toLowerCase()
    .replace(/^(front|out)( 9| nine)?$/, '1')
    .replace(/^(back|in)( 9| nine)?$/, String(TENTH_HOLE));
  const { number, letter } = START_HOLE_PATTERN.exec(holeText)?.groups ?? {};
  const startHole = Number(number?.replace(',', '.'));
  if (!Number.isInteger(startHole) || startHole < 1 || startHole > holeCount)
    return { problem: `Enter a starting hole from 1 to ${holeCount}, like 1 or 7B` };
  return {
    value: { startHole, shotgunLabel: letter ? `${startHole}${letter.toUpperCase()}` : null },
  };
}
