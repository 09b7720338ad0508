import { listEventHoleNumbers, type ParticipantStatus, type Rank } from '@fairpace/domain';
import { keyBy } from 'es-toolkit';

import type { CsvColumn } from '../../csv/csv.ts';
import type { EventDetail } from '../events.schemas.ts';
import type { FieldPlayer } from './leaderboard.repository.ts';
import { listOverallRows, type Standing, type Standings } from './standings.ts';

/** One line for each player. The members of a team share its result. */
interface ResultLine extends Standing {
  player: FieldPlayer;
  divisionRank: Rank | undefined;
}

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
] as const;

function getTotal(
  line: ResultLine,
  key: (typeof TOTAL_COLUMNS)[number][1] | 'points',
): number | null {
  const isUnknown = line.isNetUnknown && key !== 'gross' && key !== 'toPar';
  return line.thru === 0 || isUnknown || (line.isNoReturn && key !== 'points') ? null : line[key];
}

function getNote(line: ResultLine): string | null {
  const status = line.player.status === 'active' ? line.status : line.player.status;
  if (status !== 'active') return UNRANKED_STATUS_NOTES[status];
  if (line.isNoReturn) return 'No return';
  if (line.missingHoleNumbers.length > 0) return 'Incomplete card';
  return line.isDecidedByCountback ? 'Countback' : null;
}

function formatPosition(rank: Rank | undefined): string | number | null {
  return rank?.isTied ? `T${rank.position}` : (rank?.position ?? null);
}

export function listResultLines(standings: Standings): ResultLine[] {
  const divisionRanks = keyBy(
    standings.result.boards
      .filter(({ division, basis }) => division !== null && basis === standings.event.rankingBasis)
      .flatMap(({ ranks }) => ranks),
    ({ playerNumber }) => playerNumber,
  );
  return listOverallRows(standings).flatMap((row) =>
    row.players.map((player) => ({
      ...row,
      player,
      divisionRank: divisionRanks[row.playerNumber],
    })),
  );
}

/** New columns go last, so that a spreadsheet that reads by position keeps working. */
export function listResultColumns(event: EventDetail): CsvColumn<ResultLine>[] {
  return [
    ['Position', formatPosition],
    ['Name', ({ player }) => player.name],
    ['Note', getNote],
    ['Handicap', ({ player }) => player.handicap],
    ['Playing handicap', ({ player }) => player.playingHandicap],
    ['Tee set', ({ player }) => player.teeSetName],
    ['Holes played', (line) => line.thru],
    ...TOTAL_COLUMNS.map(([header, key]): CsvColumn<ResultLine> => [
      header,
      (line) => getTotal(line, key),
    ]),
    [
      'Fairway points',
      ({ thru, fairwayPoints }) => (thru > 0 || fairwayPoints > 0 ? fairwayPoints : null),
    ],
    ...listEventHoleNumbers(event).map((holeNumber): CsvColumn<ResultLine> => [
      `Hole ${holeNumber}`,
      ({ strokesByHole }) => strokesByHole[holeNumber] ?? null,
    ]),
    ['Stableford points', (line) => getTotal(line, 'points')],
    ['Team', (line) => line.team],
    ['Division', (line) => line.division],
    ['Division position', (line) => formatPosition(line.divisionRank)],
  ];
}
