import { isCardComplete, type ParticipantStatus } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { CsvColumn } from '../../csv/csv.ts';
import type { Standing } from './standings.ts';

const UNRANKED_STATUS_NOTES: Record<Exclude<ParticipantStatus, 'active'>, string> = {
  withdrawn: 'Withdrawn',
  disqualified: 'Disqualified',
  no_show: 'No-show',
};

const TOTAL_COLUMNS = [
  ['Gross', 'gross'],
  ['To par', 'toPar'],
  ['Net', 'net'],
  ['Net to par', 'netToPar'],
  ['Fairway points', 'fairwayPoints'],
] as const;

function getTotal(standing: Standing, key: (typeof TOTAL_COLUMNS)[number][1]): number | null {
  const isUnknown = standing.isNetUnknown && (key === 'net' || key === 'netToPar');
  return standing.thru === 0 || isUnknown ? null : standing[key];
}

function getNote(standing: Standing): string | null {
  if (standing.status !== 'active') return UNRANKED_STATUS_NOTES[standing.status];
  if (!isCardComplete(standing)) return 'Incomplete card';
  return standing.isDecidedByCountback ? 'Countback' : null;
}

export function listResultColumns(holeCount: number): CsvColumn<Standing>[] {
  return [
    ['Position', ({ position, isTied }) => (isTied ? `T${position}` : position)],
    ['Name', (standing) => standing.name],
    ['Note', getNote],
    ['Handicap', (standing) => standing.handicap],
    ['Playing handicap', (standing) => standing.playingHandicap],
    ['Tee set', (standing) => standing.teeSetName],
    ['Holes played', (standing) => standing.thru],
    ...TOTAL_COLUMNS.map(([header, key]): CsvColumn<Standing> => [
      header,
      (standing) => getTotal(standing, key),
    ]),
    ...range(1, holeCount + 1).map((holeNumber): CsvColumn<Standing> => [
      `Hole ${holeNumber}`,
      ({ scores }) => scores.find((score) => score.holeNumber === holeNumber)?.strokes ?? null,
    ]),
  ];
}
