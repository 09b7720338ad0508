import {
  applyScoreEdit,
  createScoreEntry,
  listHolesInPlayingOrder,
  listScoreInputs,
  type ScoreEdit,
} from '@fairpace/domain';
import { pick, uniq } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { courseRecords } from '../courses/courses';
import { applyMockInputs, flightRecords } from './flights';

interface ScoreRecords {
  /** Every edit, in the order of arrival. */
  edits: { roundId: string; holeNumber: number; edit: ScoreEdit }[];
  editDeadline: number | null;
  event: Api.ScorecardEvent | null;
  /** By round id. */
  cardOverrides: Record<string, Partial<Api.PlayerCard>>;
}

export const scoreRecords = defineRecords<ScoreRecords>(() => ({
  edits: [],
  editDeadline: null,
  event: null,
  cardOverrides: {},
}));

export const MOCK_CARD_DEFAULTS = {
  courseHandicap: null,
  status: 'active',
  hasLeft: false,
  teamNumber: null,
  teammateRoundIds: [],
  division: null,
  confirmedAt: null,
} satisfies Partial<Api.PlayerCard>;

export function getMockEntry(roundId: string, holeNumber: number): Api.ScoreEntry {
  return scoreRecords.edits
    .filter((record) => record.roundId === roundId && record.holeNumber === holeNumber)
    .reduce((entry, { edit }) => applyScoreEdit(entry, edit), {
      ...createScoreEntry(holeNumber),
      correctedByName: null,
    });
}

export function addMockScore(
  roundId: string,
  holeNumber: number,
  request: Api.ScoreEditRequest,
): Api.ScoreEntry {
  scoreRecords.edits.push({ roundId, holeNumber, edit: { editedAt: Date.now(), ...request } });
  return getMockEntry(roundId, holeNumber);
}

/** The scorecard of `flightRecords.flight`. */
export function getMockScorecard(): Api.Scorecard {
  const { id: flightId, courseId, courseName, plan, players } = flightRecords.flight;
  const holes = listHolesInPlayingOrder(findRecord(courseRecords.courses, courseId).holes, plan);
  const cards = players.map((player) => {
    const edits = scoreRecords.edits.filter(({ roundId }) => roundId === player.roundId);
    return {
      ...MOCK_CARD_DEFAULTS,
      ...pick(player, ['roundId', 'userId', 'name', 'teeSetName', 'playingHandicap']),
      holes: holes.map((hole) => pick(hole, ['number', 'par', 'strokeIndex'])),
      entries: uniq(edits.map(({ holeNumber }) => holeNumber)).map((holeNumber) =>
        getMockEntry(player.roundId, holeNumber),
      ),
      ...scoreRecords.cardOverrides[player.roundId],
    };
  });
  return {
    flightId,
    courseName,
    editDeadline: scoreRecords.editDeadline,
    event: scoreRecords.event,
    players: cards,
  };
}

export const scoreHandlers = [
  createHandler<Api.GetScorecardData, Api.GetScorecardResponse>(
    'get',
    '/flights/{flightId}/scorecard',
    getMockScorecard,
  ),
  createHandler<Api.ConfirmCardData, void>(
    'put',
    '/rounds/{roundId}/confirmation',
    ({ path: { roundId }, body }) => {
      scoreRecords.cardOverrides[roundId] = { ...scoreRecords.cardOverrides[roundId], ...body };
    },
  ),
  createHandler<Api.SaveScoreData, Api.SaveScoreResponse>(
    'put',
    '/rounds/{roundId}/scores/{holeNumber}',
    ({ path, body }) => {
      const holeNumber = Number(path.holeNumber);
      const entry = addMockScore(path.roundId, holeNumber, body);
      applyMockInputs(listScoreInputs(holeNumber, { editedAt: Date.now(), ...body }));
      return { entry, isLate: false };
    },
  ),
];
