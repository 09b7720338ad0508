import { chunk } from 'es-toolkit';

import type {
  ClubhouseContest,
  ClubhouseLeaderboard,
  ClubhouseRow,
  EventHeader,
} from '@/api/generated';
import { formatBoardName, joinDetails } from '@/utils';

import { describeLeaders } from '../leaders';
import { sortUnstartedRows } from '../sortUnstartedRows';

interface StandingsPage {
  type: 'standings';
  /** With the basis of this page's board. */
  event: EventHeader;
  rows: ClubhouseRow[];
}

export type BoardPage = (StandingsPage | { type: 'contests'; contests: ClubhouseContest[] }) & {
  /** Undefined when the event has only one board. */
  title: string | undefined;
  footnote: string | undefined;
};

const CONTESTS_PER_PAGE = 6;

const STATUS_EXPLANATIONS = {
  withdrawn: 'WD: withdrawn',
  disqualified: 'DQ: disqualified',
  no_show: 'NS: no-show',
};

/** What the marks of `rows` mean. */
function explainRows({ status }: EventHeader, rows: ClubhouseRow[]): string {
  const activeRows = rows.filter((row) => row.status === 'active');
  return joinDetails(
    rows.some((row) => row.isDecidedByCountback) && '* Countback: the better last 9, 6, 3, then 1',
    activeRows.some((row) => row.isNoReturn) && 'NR: a hole was not holed out',
    status === 'closed' &&
      activeRows.some((row) => row.position === null && !row.isNoReturn) &&
      'No position: incomplete card',
    ...Object.entries(STATUS_EXPLANATIONS).map(
      ([key, text]) => rows.some((row) => row.status === key) && text,
    ),
  );
}

/** The whole field, then each other board, then the contests. */
export function listBoardPages(
  { event, rows, otherBoards, contests }: ClubhouseLeaderboard,
  rowsPerPage: number,
): BoardPage[] {
  const boards = [{ division: null, basis: event.rankingBasis, rows }, ...otherBoards];
  const standingsPages = boards.flatMap((board) => {
    const boardEvent = { ...event, rankingBasis: board.basis };
    return chunk(sortUnstartedRows(board.rows), rowsPerPage).map((pageRows, index): BoardPage => ({
      type: 'standings',
      event: boardEvent,
      rows: pageRows,
      title: boards.length > 1 ? formatBoardName(board) : undefined,
      footnote:
        explainRows(event, pageRows) ||
        (index > 0 ? describeLeaders(boardEvent, board.rows) : undefined),
    }));
  });
  const contestPages = chunk(contests, CONTESTS_PER_PAGE).map((pageContests): BoardPage => ({
    type: 'contests',
    contests: pageContests,
    title: 'Contests',
    footnote: undefined,
  }));
  return [...standingsPages, ...contestPages];
}
