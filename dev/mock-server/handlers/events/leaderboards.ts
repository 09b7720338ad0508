import { applyScoreCorrection, createScoreEntry } from '@fairpace/domain';
import { HttpResponse } from 'msw';

import type * as Api from '@/api/generated';

import { createErrorResponse, createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { accountRecords } from '../account/accounts';
import { MOCK_COURSE } from '../courses/courses';
import { createMockEvent, eventRecords } from './events';
import { addMockParticipant, participantRecords } from './participants';
import { MOCK_CARD_DEFAULTS } from '../flights/scores';
import { sponsorRecords } from '../courses/sponsors';

interface LeaderboardRecords {
  rows: Api.LeaderboardRow[];
  /** The card of every row. */
  entries: Api.ScoreEntry[];
  incompleteCards: Api.IncompleteCard[];
  lateScores: Api.LateScore[];
  resolutions: Api.LateScoreResolution[];
  otherBoards: Api.ClubhouseLeaderboard['otherBoards'];
  contests: Api.ContestResult[];
  paperCards: Api.PaperCardsRequest[];
}

export const leaderboardRecords = defineRecords<LeaderboardRecords>(() => ({
  rows: [],
  entries: [],
  incompleteCards: [],
  lateScores: [],
  resolutions: [],
  otherBoards: [],
  contests: [],
  paperCards: [],
}));

/** Stores a participant and their row, by default in the next position. */
export function addMockLeaderboardRow(
  overrides: Partial<Api.LeaderboardRow> = {},
): Api.LeaderboardRow {
  const { id, playerNumber, name, status } = addMockParticipant(overrides);
  const row = {
    participantId: id,
    playerNumber,
    name,
    status,
    position: playerNumber,
    isTied: false,
    isDecidedByCountback: false,
    isNetUnknown: false,
    value: 1,
    isNoReturn: false,
    isConfirmed: false,
    holeCount: 18,
    points: 17,
    division: null,
    players: [{ participantId: id, name, status, roundId: `round-${playerNumber}` }],
    thru: 9,
    gross: 42,
    toPar: 6,
    net: 37,
    netToPar: 1,
    fairwayPoints: 4,
    handicap: 9.5,
    playingHandicap: 10,
    flightId: 'flight-1',
    roundId: `round-${playerNumber}`,
    ...overrides,
  };
  leaderboardRecords.rows.push(row);
  return row;
}

function getLeaderboard(eventId: string): Api.Leaderboard {
  return {
    event: findRecord(eventRecords.events, eventId),
    boards: [{ division: null, basis: findRecord(eventRecords.events, eventId).rankingBasis }],
    boardIndex: 0,
    rows: leaderboardRecords.rows.map((row) => {
      const { status } = findRecord(participantRecords.participants, row.participantId);
      return { ...row, status, players: row.players.map((player) => ({ ...player, status })) };
    }),
    sponsors: sponsorRecords.event,
  };
}

export const leaderboardHandlers = [
  createHandler<Api.GetLeaderboardData, Api.GetLeaderboardResponse>(
    'get',
    '/events/{eventId}/leaderboard',
    ({ path }) => getLeaderboard(path.eventId),
  ),
  createHandler<Api.GetClubhouseLeaderboardData, Api.GetClubhouseLeaderboardResponse>(
    'post',
    '/clubhouse/leaderboard',
    () => {
      const event = findRecord(eventRecords.events, createMockEvent().id);
      return {
        ...getLeaderboard(event.id),
        isVisible: event.isLiveScoringEnabled,
        otherBoards: leaderboardRecords.otherBoards,
        contests: leaderboardRecords.contests.map((contest) => ({
          ...contest,
          leader: contest.winner ?? contest.entries[0] ?? null,
          isConfirmed: contest.winner !== null,
        })),
      };
    },
  ),
  createHandler<Api.ListIncompleteCardsData, Api.ListIncompleteCardsResponse>(
    'get',
    '/events/{eventId}/incomplete-cards',
    () => leaderboardRecords.incompleteCards,
  ),
  createHandler<Api.ExportEventResultsData, never>('get', '/events/{eventId}/results.csv', () =>
    HttpResponse.text('Position,Name\r\n'),
  ),
  createHandler<Api.GetPlayerCardData, Api.GetPlayerCardResponse>(
    'get',
    '/rounds/{roundId}/scores',
    ({ path: { roundId } }) => ({
      ...MOCK_CARD_DEFAULTS,
      roundId,
      userId: null,
      name: leaderboardRecords.rows.find((row) => row.roundId === roundId)?.name ?? '',
      teeSetName: 'Yellow',
      playingHandicap: 10,
      holes: MOCK_COURSE.holes,
      entries: leaderboardRecords.entries,
    }),
  ),
  createHandler<Api.CorrectScoreData, Api.CorrectScoreResponse>(
    'put',
    '/rounds/{roundId}/scores/{holeNumber}/correction',
    ({ path, body }) => {
      const entry = {
        ...applyScoreCorrection(createScoreEntry(Number(path.holeNumber)), body, Date.now()),
        correctedByName: accountRecords.user.displayName,
      };
      leaderboardRecords.entries.push(entry);
      return entry;
    },
  ),
  createHandler<Api.UnlockScoreData, Api.UnlockScoreResponse>(
    'delete',
    '/rounds/{roundId}/scores/{holeNumber}/correction',
    ({ path }) => {
      const entry = leaderboardRecords.entries.find(
        ({ holeNumber }) => holeNumber === Number(path.holeNumber),
      );
      return entry
        ? Object.assign(entry, { correctedAt: null })
        : createErrorResponse(404, 'not_found');
    },
  ),
  createHandler<Api.SavePaperCardsData, void>(
    'put',
    '/flights/{flightId}/scorecard',
    ({ body }) => {
      leaderboardRecords.paperCards.push(body);
    },
  ),
  createHandler<Api.ListPrizesData, Api.ListPrizesResponse>(
    'get',
    '/events/{eventId}/prizes',
    ({ query }) => [
      {
        division: null,
        basis: 'net',
        winners: leaderboardRecords.rows
          .slice(0, Number(query.get('overallCount')))
          .map((row, index) => ({ row, prizePosition: index + 1 })),
      },
    ],
  ),
  createHandler<Api.ListContestsData, Api.ListContestsResponse>(
    'get',
    '/events/{eventId}/contests',
    () => leaderboardRecords.contests,
  ),
  createHandler<Api.SetContestWinnerData, void>(
    'put',
    '/events/{eventId}/contests/{holeNumber}/winner',
    ({ path, body }) => {
      const contest = leaderboardRecords.contests.find(
        ({ holeNumber }) => holeNumber === Number(path.holeNumber),
      );
      if (contest)
        contest.winner =
          contest.entries.find(({ participantId }) => participantId === body.participantId) ?? null;
    },
  ),
  createHandler<Api.ListLateScoresData, Api.ListLateScoresResponse>(
    'get',
    '/events/{eventId}/late-scores',
    () => leaderboardRecords.lateScores,
  ),
  createHandler<Api.ResolveLateScoresData, void>(
    'post',
    '/events/{eventId}/late-scores/resolution',
    ({ body }) => {
      leaderboardRecords.resolutions.push(body);
      leaderboardRecords.lateScores = leaderboardRecords.lateScores.filter(
        ({ editIds }) => !editIds.some((editId) => body.editIds.includes(editId)),
      );
    },
  ),
];
