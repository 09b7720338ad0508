import { isActiveParticipant } from '@fairpace/domain';
import { deburr } from 'es-toolkit';
import { ApiError } from '../../errors/apiError.ts';
import type { User } from '../../users/users.schemas.ts';
import { getParticipant } from '../state/participantChecks.ts';
import type { StoredParticipant } from '../state/participants.repository.ts';

/** An unverified address proves nothing: anyone can register with it. */
export function findOwnParticipant(
  participants: StoredParticipant[],
  user: User,
): StoredParticipant | undefined {
  return (
    participants.find(({ userId }) => userId === user.id) ??
    participants.find(({ email }) => user.isEmailVerified && email === user.email)
  );
}

/**
 * The participant whom `user` joins as, or undefined for a golfer who is not listed.
 * `participantId` must be in `flightId`, the flight whose code the user entered.
 */
export function selectParticipant(
  participants: StoredParticipant[],
  user: User,
  { participantId, flightId }: { participantId?: string; flightId?: string },
): StoredParticipant | undefined {
  const ownParticipant = findOwnParticipant(participants, user);
  const candidates = participants.filter(
    (candidate) => candidate.flightId === flightId || candidate === ownParticipant,
  );
  const participant = participantId ? getParticipant(candidates, participantId) : ownParticipant;

  if (
    ownParticipant?.userId === user.id &&
    participant !== ownParticipant &&
    ownParticipant.hasScores
  ) {
    throw new ApiError(
      'already_in_event',
      `User ${user.id} has joined as participant ${ownParticipant.id}, which has scores`,
      { name: ownParticipant.name },
    );
  }
  if (participant?.userId && participant.userId !== user.id) {
    throw new ApiError(
      'participant_claimed',
      `Another user has joined as participant ${participant.id}`,
    );
  }
  if (participant && participant.userId !== user.id && !isActiveParticipant(participant))
    throw new ApiError(
      'participant_inactive',
      `Participant ${participant.id} has status ${participant.status}`,
      { name: participant.name },
    );
  return participant;
}

function normalizeName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** True when nobody has joined as a playing participant with the name of `user`, in any word order. */
export function isNameListed(participants: StoredParticipant[], user: User): boolean {
  const name = normalizeName(user.displayName);
  return participants.some(
    (participant) =>
      participant.userId === null &&
      isActiveParticipant(participant) &&
      normalizeName(participant.name) === name,
  );
}

/** Explains why `user` cannot join the requested flight. */
export function createJoinError(user: User, participant: StoredParticipant | undefined): ApiError {
  if (!participant)
    return new ApiError(
      'not_on_start_list',
      `No participant has a verified address of user ${user.id}`,
    );
  return participant.flightId
    ? new ApiError(
        'participant_in_other_flight',
        `Participant ${participant.id} is in another flight`,
      )
    : new ApiError('participant_without_flight', `Participant ${participant.id} has no flight`);
}
