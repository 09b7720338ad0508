import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { deburr } from 'es-toolkit';

import type { CodePreview, EventEntryPreview, FlightPreview, User } from '@/api/generated';
import { getFirstName, PARTICIPANT_STATUS_LABELS } from '@/utils';

/** The id of the option that adds the user to the flight. */
export const NEW_PLAYER_ID = 'new';

export interface PlayerOption {
  /** A guest's round id, a participant's id, or `NEW_PLAYER_ID`. */
  id: string;
  name: string;
  description?: string;
  isDisabled: boolean;
}

export interface JoinOptions {
  /** Whom the user can join as. Empty when there is nobody to show. */
  players: PlayerOption[];
  defaultPlayerId: string | undefined;
  /** What the user must know or do first. */
  notice?: string;
}

function normalizeName(name: string): string {
  return deburr(name).toLowerCase();
}

/** The only available player who has the user's name, or just their first name. */
function findPlayerIdByName(players: PlayerOption[], displayName: string): string | undefined {
  const ownNames = [displayName, getFirstName(displayName)].map(normalizeName);
  const matches = players.filter(
    ({ name, isDisabled }) => !isDisabled && ownNames.includes(normalizeName(name)),
  );
  return matches.length === 1 ? matches[0]?.id : undefined;
}

function createNewPlayerOption(playerCount: number): PlayerOption {
  const isFull = playerCount >= MAX_PLAYERS_PER_FLIGHT;
  return {
    id: NEW_PLAYER_ID,
    name: 'I am not on this list',
    description: isFull ? 'This flight is full' : 'Join as a new player',
    isDisabled: isFull,
  };
}

function getFlightOptions({ guests, playerCount }: FlightPreview, user: User): JoinOptions {
  if (guests.length === 0) return { players: [], defaultPlayerId: NEW_PLAYER_ID };
  const players = guests.map(({ roundId, name }) => ({
    id: roundId,
    name,
    description: "Take over this guest's scores",
    isDisabled: false,
  }));
  return {
    players: [...players, createNewPlayerOption(playerCount)],
    defaultPlayerId: findPlayerIdByName(players, user.displayName),
  };
}

function explainMissingFlight({ ownParticipantId }: EventEntryPreview, user: User): string {
  if (ownParticipantId)
    return 'You are on the start list, but not in a flight yet. Try again after the draw.';
  return user.isEmailVerified
    ? `${user.email} is not on the start list. Enter the code on your flight's card instead, or ask the organiser.`
    : "Enter the code on your flight's card instead. Or confirm your e-mail address in Profile, so that we can find you on the start list.";
}

function getEventOptions(preview: EventEntryPreview, user: User): JoinOptions {
  const { flight, ownParticipantId, isOpenEntryEnabled } = preview;
  if (!flight && preview.isNameListed) {
    const notice = `${user.displayName} is already on the start list. Enter the code on your flight's card instead, or ask the organiser.`;
    return { players: [], defaultPlayerId: undefined, notice };
  }
  if (!flight) {
    return isOpenEntryEnabled
      ? { players: [], defaultPlayerId: NEW_PLAYER_ID }
      : { players: [], defaultPlayerId: undefined, notice: explainMissingFlight(preview, user) };
  }

  const ownId = flight.participants.find(({ id }) => id === ownParticipantId)?.id;
  const players = flight.participants.map(({ id, name, isClaimed, status }): PlayerOption => {
    if (id === ownId) return { id, name, description: 'You', isDisabled: false };
    if (status !== 'active')
      return { id, name, description: PARTICIPANT_STATUS_LABELS[status], isDisabled: true };
    return {
      id,
      name,
      description: isClaimed ? 'Joined' : undefined,
      isDisabled: isClaimed || (ownId !== undefined && preview.isOwnCardScored),
    };
  });
  if (ownId) return { players, defaultPlayerId: ownId };
  return {
    players: isOpenEntryEnabled ? [...players, createNewPlayerOption(flight.playerCount)] : players,
    defaultPlayerId: findPlayerIdByName(players, user.displayName),
    notice: ownParticipantId
      ? 'The start list does not have you in this flight. The event code leads to your own.'
      : undefined,
  };
}

export function getJoinOptions(preview: CodePreview, user: User): JoinOptions {
  return preview.type === 'flight'
    ? getFlightOptions(preview, user)
    : getEventOptions(preview, user);
}
