import { compact } from 'es-toolkit';
import { DateTime } from 'luxon';

const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?`;
const NUMERIC_DATE = String.raw`\d{1,4}[-./]\d{1,2}[-./]\d{1,4}`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|\.)?`;
const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`;
const WORDED_DATE = String.raw`(?:${DAY}[ -]${MONTH}|${MONTH} ${DAY}),?[ -](?:\d{4}|\d\d)`;
const DATE_PREFIX_PATTERN = new RegExp(
  String.raw`^${WEEKDAY}(?<date>${NUMERIC_DATE}|${WORDED_DATE}|20\d{6})(?:,? (?:at |- )?|t|$)`,
  'i',
);
/** A spreadsheet's day number for a date from 2009 to 2063, with the time as its fraction. */
const SERIAL_DATE_PATTERN = /^(?<days>[45]\d{4})(?<fraction>[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = DateTime.utc(1899, 12, 30);

/** "03/04/2027" has one candidate for each order; any other date has one for both. */
export interface DateCandidate {
  date: string;
  order: 'day_first' | 'month_first' | 'any';
}

const FORMATS: Record<DateCandidate['order'], string[]> = {
  any: ['yyyy M d', 'yyyyMMdd', 'd MMM yy', 'MMM d yy'],
  day_first: ['d M yy'],
  month_first: ['M d yy'],
};

/** Separates the date and the time of a cell that holds either or both. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const { days, fraction } = SERIAL_DATE_PATTERN.exec(text)?.groups ?? {};
  if (days) {
    const dateText = SERIAL_DATE_EPOCH.plus({ days: Number(days) }).toFormat('yyyy-MM-dd');
    return { dateText, timeText: fraction ? `0${fraction}` : '' };
  }
  const match = DATE_PREFIX_PATTERN.exec(text);
  return { dateText: match?.groups?.date ?? '', timeText: text.slice(match?.[0].length) };
}

/** Empty if `text` does not start with a date. */
export function listDateCandidates(text: string): DateCandidate[] {
  const normalizedText = splitDateTime(text)
    .dateText.replace(/(?<=\d)(st|nd|rd|th)|(?<=[a-z]{3})[a-z]+/gi, '')
    .replace(/[-./, ]+/g, ' ');
  if (!normalizedText) return [];
  const orders = ['any', 'day_first', 'month_first'] as const;
  return compact(
    orders.map((order) => {
      const [date] = compact(
        FORMATS[order].map((format) =>
          DateTime.fromFormat(normalizedText, format, { zone: 'utc', locale: 'en-US' }).toISODate(),
        ),
      );
      return date && { date, order };
    }),
  );
}

/** Gives "Sat 12 Jun" and "12/06" the year of `referenceDate`, which defaults to today. */
export function addMissingYear(text: string, referenceDate: string | undefined): string {
  if (!text || splitDateTime(text).dateText) return text;
  const year = DateTime.fromISO(referenceDate ?? DateTime.now().toISODate()).year;
  return /\p{L}/u.test(text) ? `${text} ${year}` : `${text.replace(/\.$/, '')}/${year}`;
}

/** "Saturday 12 June 2027". */
export function formatDate(date: string): string {
  return DateTime.fromISO(date, { locale: 'en-GB' }).toFormat('cccc d MMMM yyyy');
}
