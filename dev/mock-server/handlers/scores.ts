import {
  applyScoreEdit,
  createScoreEntry,
  listHolesInPlayingOrder,
  type ScoreEdit,
} from '@fairpace/domain';
import { pick, uniq } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../createHandler';
import { defineRecords } from '../records';
import { courseRecords } from './courses';
import { applyMockInputs, flightRecords } from './flights';

interface ScoreRecords {
  /** Every edit, in the order of arrival. */
  edits: { roundId: string; holeNumber: number; edit: ScoreEdit }[];
  editDeadline: number | null;
}

export const scoreRecords = defineRecords<ScoreRecords>(() => ({ edits: [], editDeadline: null }));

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
      ...pick(player, ['roundId', 'userId', 'name', 'teeSetName', 'playingHandicap']),
      holes: holes.map((hole) => pick(hole, ['number', 'par', 'strokeIndex'])),
      entries: uniq(edits.map(({ holeNumber }) => holeNumber)).map((holeNumber) =>
        getMockEntry(player.roundId, holeNumber),
      ),
    };
  });
  return { flightId, courseName, editDeadline: scoreRecords.editDeadline, players: cards };
}

export const scoreHandlers = [
  createHandler<Api.GetScorecardData, Api.GetScorecardResponse>(
    'get',
    '/flights/{flightId}/scorecard',
    getMockScorecard,
  ),
  createHandler<Api.SaveScoreData, Api.SaveScoreResponse>(
    'put',
    '/rounds/{roundId}/scores/{holeNumber}',
    ({ path, body }) => {
      const holeNumber = Number(path.holeNumber);
      const entry = addMockScore(path.roundId, holeNumber, body);
      applyMockInputs([
        { type: 'score', at: body.editedAt ?? Date.now(), ...(body.strokes && { holeNumber }) },
      ]);
      return { entry, isLate: false };
    },
  ),
];
