import type { LatLng } from '../../geometry/index.ts';
import { findLocationProblem, isValidLatLng, swapLatLng } from '../coordinates.ts';

/** `message` is in the user's words. */
export type ParsedCoordinates = { point: LatLng; message: null } | { point: null; message: string };

const FORMAT_MESSAGE = 'Enter latitude and longitude, like 56.3433, -2.8027';
const LINK_MESSAGE =
  'This link has no coordinates. Open it, then copy the full address from the browser, or the coordinates of the pin';
const SWAPPED_MESSAGE = 'Latitude and longitude look swapped. Put the latitude first';
const RANGE_MESSAGE = 'Latitude runs from -90 to 90, and longitude from -180 to 180';

/** A dropped pin comes before the centre of the view, which the same link also holds. */
const MAP_LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:@|geo:|[?&](?:q|ll|query|coordinate)=|#map=[\d.]+\/)(-?[\d.]+)(?:[,/]|%2C)(-?[\d.]+)/,
];

/** A short link, such as maps.app.goo.gl/…, only redirects to one with coordinates. */
const LINK_PATTERN = /:\/\/|\.[a-z]{2,}\//i;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const PAIR_PATTERNS = [
  `^(${ANGLE})(?: ?[,;/] ?| )(${ANGLE})$`,
  `^(${ANGLE} ?[NSEW])[,; ]*(${ANGLE} ?[NSEW])$`,
  `^([NSEW] ?${ANGLE})[,; ]*([NSEW] ?${ANGLE})$`,
].map((source) => new RegExp(source, 'i'));

/** "56,3433" is one number with a decimal comma, not a pair. */
const SINGLE_NUMBER_PATTERN = /^[+-]?\d+,\d+$/;

function normalizeSymbols(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
}

function parseAngle(text: string): number {
  const parts = text.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  return (/[-SW]/i.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function matchPoint(text: string): LatLng | null {
  if (SINGLE_NUMBER_PATTERN.test(text)) return null;
  const [, first, second] =
    [...MAP_LINK_PATTERNS, ...PAIR_PATTERNS].map((pattern) => pattern.exec(text)).find(Boolean) ??
    [];
  if (!first || !second || /[NS].*[NS]|[EW].*[EW]/i.test(first + second)) return null;
  const point = { lat: parseAngle(first), lng: parseAngle(second) };
  return /[EW]/i.test(first) ? swapLatLng(point) : point;
}

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a link to a map.
 * `courseLocation` reveals a swapped pair whose values are both valid latitudes.
 */
export function parseCoordinates(
  text: string,
  courseLocation: LatLng | null = null,
): ParsedCoordinates {
  const point = matchPoint(normalizeSymbols(text));
  if (!point)
    return { point: null, message: LINK_PATTERN.test(text) ? LINK_MESSAGE : FORMAT_MESSAGE };
  if (!isValidLatLng(point))
    return {
      point: null,
      message: isValidLatLng(swapLatLng(point)) ? SWAPPED_MESSAGE : RANGE_MESSAGE,
    };
  if (findLocationProblem('The point', [point], courseLocation)?.code === 'swapped_coordinates')
    return { point: null, message: SWAPPED_MESSAGE };
  return { point, message: null };
}
