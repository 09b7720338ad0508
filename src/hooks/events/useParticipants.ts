import {
  type CardSwapRequest,
  mergeParticipant,
  type Participant,
  type ParticipantRequest,
  type ParticipantStatus,
  releaseParticipant,
  removeParticipant,
  saveParticipant,
  setParticipantStatus,
  swapCards,
} from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from './useEvents';

type ParticipantValues = ParticipantRequest & { participantId: string };
type StatusChange = { participantId: string; status: ParticipantStatus };

export function useSaveParticipant(eventId: string): Mutation<ParticipantValues, Participant> {
  return useEventMutation(eventId, ({ participantId, ...body }: ParticipantValues) =>
    saveParticipant({ path: { eventId, participantId }, body }),
  );
}

export function useSetParticipantStatus(eventId: string): Mutation<StatusChange> {
  return useEventMutation(eventId, ({ participantId, status }: StatusChange) =>
    setParticipantStatus({ path: { eventId, participantId }, body: { status } }),
  );
}

export function useReleaseParticipant(eventId: string): Mutation<string> {
  return useEventMutation(eventId, (participantId: string) =>
    releaseParticipant({ path: { eventId, participantId } }),
  );
}

export function useRemoveParticipant(eventId: string): Mutation<string> {
  return useEventMutation(eventId, (participantId: string) =>
    removeParticipant({ path: { eventId, participantId } }),
  );
}

export function useSwapCards(eventId: string, participantId: string): Mutation<CardSwapRequest> {
  return useEventMutation(eventId, (body: CardSwapRequest) =>
    swapCards({ path: { eventId, participantId }, body }),
  );
}

/** The mutation takes the id of the entry that stays. */
export function useMergeParticipant(eventId: string, duplicateId: string): Mutation<string> {
  return useEventMutation(eventId, (participantId: string) =>
    mergeParticipant({ path: { eventId, participantId: duplicateId }, body: { participantId } }),
  );
}
