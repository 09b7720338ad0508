import {
  type CourseDraft,
  type CourseProblem,
  type HoleDraft,
  HOLES_PER_NINE,
  type LatLng,
  listChangedHoleNumbers,
} from '@fairpace/domain';
import { chunk, compact, isEqual, lowerCase, omit, partition, sumBy } from 'es-toolkit';

import { formatCount, formatDuration, joinDetails } from '@/utils';

import { calculateTotals } from './holes/holeTotals';

/** About one metre. */
const COORDINATE_DECIMALS = 5;
const MAX_LISTED_HOLE_COUNT = 6;

/** "Par 72 · Par time 4 h 12" */
export function describeTotals(holes: HoleDraft[]): string {
  const { par, parTimeMin } = calculateTotals(holes);
  return joinDetails(
    par > 0 && `Par ${par}`,
    parTimeMin > 0 && `Par time ${formatDuration(parTimeMin)}`,
  );
}

export function describeHoles(holes: HoleDraft[]): string {
  return joinDetails(formatCount(holes.length, 'hole'), describeTotals(holes));
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

function formatList(items: string[]): string {
  return compact([items.slice(0, -1).join(', '), items.at(-1)]).join(' and ');
}

/** "hole 3", "holes 3, 5 and 7", "12 holes" */
export function formatHoleNumbers(numbers: number[]): string {
  if (numbers.length > MAX_LISTED_HOLE_COUNT) return formatCount(numbers.length, 'hole');
  return `${numbers.length === 1 ? 'hole' : 'holes'} ${formatList(numbers.map(String))}`;
}

/** The pars hole by hole, or as the rows of a card when there are many. */
export function describeParSuggestions(suggestions: { number: number; par: number }[]): string {
  if (suggestions.length % HOLES_PER_NINE !== 0) {
    const pars = suggestions.map(({ number, par }) => `par ${par} on hole ${number}`);
    return `Suggested from the length: ${formatList(pars)}.`;
  }
  const rows = chunk(suggestions, HOLES_PER_NINE).map((row) => row.map(({ par }) => par).join(' '));
  return `Suggested from the lengths: ${rows.join(' | ')}, in total ${sumBy(suggestions, ({ par }) => par)}.`;
}

/** One line for all missing values, then one for each other problem. */
export function describeProblems(problems: CourseProblem[]): string {
  const [missing, others] = partition(problems, ({ code }) => code === 'missing_value');
  const missingNames = formatList(missing.map(({ field }) => lowerCase(field)));
  return compact([
    missingNames && `Missing: ${missingNames}.`,
    ...others.map(({ message }) => `${message}.`),
  ]).join('\n');
}

/** "the details and holes 3 and 5" */
export function describeChanges(base: CourseDraft, changed: CourseDraft): string {
  const holeNumbers = listChangedHoleNumbers(base, changed);
  const getDetails = (course: CourseDraft): object =>
    omit(course, ['holes', 'teeSets', 'unassignedShapes']);
  return formatList(
    compact([
      !isEqual(getDetails(base), getDetails(changed)) && 'the details',
      !isEqual(base.teeSets, changed.teeSets) && 'the tee sets',
      holeNumbers.length > 0 && formatHoleNumbers(holeNumbers),
    ]),
  );
}

/** The nine's name, else "Holes 1–9" or "Holes 10–18". */
export function getNineTitle({ nines }: Pick<CourseDraft, 'nines'>, nineIndex: number): string {
  return nines?.[nineIndex]?.name || (nineIndex === 0 ? 'Holes 1–9' : 'Holes 10–18');
}
