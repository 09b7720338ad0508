import {
  type EventFormat,
  FORMAT_RULES,
  getTeamKey,
  isActiveParticipant,
  isTeamFormat,
  MAX_PLAYERS_PER_FLIGHT,
} from '@fairpace/domain';
import { countBy } from 'es-toolkit';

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

export function requireFlightCapacity(participants: Participant[]): void {
  const limit = MAX_PLAYERS_PER_FLIGHT;
  const flightIds = participants
    .filter(isActiveParticipant)
    .flatMap(({ flightId }) => flightId ?? []);
  for (const [flightId, playerCount] of Object.entries(countBy(flightIds, String))) {
    if (playerCount <= limit) continue;
    throw new ApiError(
      'flight_full',
      `${playerCount} active players in flight ${flightId} exceed the limit of ${limit}`,
      { limit },
    );
  }
}

export function requireTeamSizes(participants: Participant[], format: EventFormat): void {
  if (!isTeamFormat(format)) return;
  const limit = FORMAT_RULES[format].maxTeamSize;
  const teams = participants.filter(isActiveParticipant).flatMap(({ team }) => team ?? []);
  const memberCounts = countBy(teams, (team) => `team ${getTeamKey(team)}`);
  const name = teams.find((team) => (memberCounts[`team ${getTeamKey(team)}`] ?? 0) > limit);
  if (name !== undefined)
    throw new ApiError(
      'team_too_large',
      `Team "${name}" exceeds the limit of ${limit} active members for format ${format}`,
      { name, limit },
    );
}
