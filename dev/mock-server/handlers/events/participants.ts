import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';

export const participantRecords = defineRecords<{
  participants: Api.Participant[];
  transfers: object[];
}>(() => ({ participants: [], transfers: [] }));

export function addMockParticipant(overrides: Partial<Api.Participant> = {}): Api.Participant {
  const playerNumber = participantRecords.participants.length + 1;
  const participant: Api.Participant = {
    id: `participant-${playerNumber}`,
    playerNumber,
    courseHandicap: null,
    gender: null,
    name: `Golfer ${playerNumber}`,
    email: null,
    handicap: null,
    teeSetId: null,
    team: null,
    division: null,
    status: 'active',
    flightId: null,
    roundId: null,
    playingHandicap: null,
    teeSetName: null,
    accountName: null,
    hasScores: false,
    ...overrides,
  };
  participantRecords.participants.push(participant);
  return participant;
}

export function updateMockParticipant(
  participantId: string,
  changes: Partial<Api.Participant>,
): Api.Participant {
  return Object.assign(findRecord(participantRecords.participants, participantId), changes);
}

export const participantHandlers = [
  createHandler<Api.ListParticipantsData, Api.ListParticipantsResponse>(
    'get',
    '/events/{eventId}/participants',
    () => participantRecords.participants,
  ),
  createHandler<Api.SaveParticipantData, Api.SaveParticipantResponse>(
    'put',
    '/events/{eventId}/participants/{participantId}',
    ({ path: { participantId }, body }) =>
      participantRecords.participants.some(({ id }) => id === participantId)
        ? updateMockParticipant(participantId, body)
        : addMockParticipant({ ...body, id: participantId }),
  ),
  createHandler<Api.RemoveParticipantData, void>(
    'delete',
    '/events/{eventId}/participants/{participantId}',
    ({ path }) => {
      participantRecords.participants = participantRecords.participants.filter(
        ({ id }) => id !== path.participantId,
      );
    },
  ),
  createHandler<Api.SetParticipantStatusData, void>(
    'put',
    '/events/{eventId}/participants/{participantId}/status',
    ({ path, body }) => {
      updateMockParticipant(path.participantId, body);
    },
  ),
  createHandler<Api.SwapCardsData, void>(
    'post',
    '/events/{eventId}/participants/{participantId}/card-swap',
    ({ path, body }) => {
      participantRecords.transfers.push({ ...body, fromId: path.participantId });
    },
  ),
  createHandler<Api.MergeParticipantData, void>(
    'post',
    '/events/{eventId}/participants/{participantId}/merge',
    ({ path, body }) => {
      participantRecords.transfers.push({ ...body, fromId: path.participantId });
    },
  ),
  createHandler<Api.ReleaseParticipantData, void>(
    'delete',
    '/events/{eventId}/participants/{participantId}/account',
    ({ path }) => {
      updateMockParticipant(path.participantId, { accountName: null });
    },
  ),
];
