import { ApiError } from '../../errors/apiError.ts';
import type { Participant } from './participants.schemas.ts';

export function getParticipant<Item extends Participant>(
  participants: Item[],
  participantId: string,
): Item {
  const participant = participants.find(({ id }) => id === participantId);
  if (!participant) throw new ApiError('not_found', `No participant has id ${participantId}`);
  return participant;
}

export function requireNoScores({ id, name, hasScores }: Participant): void {
  if (!hasScores) return;
  throw new ApiError(
    'participant_has_scores',
    `Participant ${id} has scores and must stay in a flight`,
    { name },
  );
}
