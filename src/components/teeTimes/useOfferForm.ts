import { useState } from 'react';

import type { BookingRequest, TeeTime, TeeTimeOffer } from '@/api/generated';

import { DEFAULT_GROUP, type Group } from './GroupFields';
import { getTeeTimeKey, toBookingStart } from './teeTimeWording';

/** The choice of a golfer whose name is not offered. */
export const UNLISTED_PLAYER_ID = 'unlisted';

export interface OfferForm {
  teeTime: TeeTime | undefined;
  selectTeeTime: (teeTime: TeeTime) => void;
  playerId: string | undefined;
  selectPlayer: (playerId: string | undefined) => void;
  /** True when the names are already columns of the card, so that skipping would add another. */
  isPlayerRequired: boolean;
  /** Undefined when the group's size is known. */
  group: Group | undefined;
  changeGroup: (changes: Partial<Group>) => void;
  teeSetId: string | undefined;
  selectTeeSet: (teeSetId: string) => void;
  /** Undefined until every required choice is made. */
  request: (BookingRequest & { code: string }) | undefined;
}

export function useOfferForm(
  code: string,
  offer: TeeTimeOffer | undefined,
  playerName: string | undefined,
): OfferForm {
  const [selectedKey, setSelectedKey] = useState<string>();
  const [selectedPlayerId, selectPlayer] = useState<string>();
  const [selectedTeeSetId, selectTeeSet] = useState<string>();
  const [groupValues, setGroupValues] = useState(DEFAULT_GROUP);
  const { source, teeTimes = [], players = [] } = offer ?? {};
  const isPoster = source === 'poster';

  // A poster's time is never preselected: a wrong one would track another group's booking.
  const teeTime = isPoster
    ? teeTimes.find((candidate) => getTeeTimeKey(candidate) === selectedKey)
    : teeTimes[0];
  const playerId = selectedPlayerId ?? players.find(({ name }) => name === playerName)?.id;
  const isPlayerRequired = source === 'flight' && players.length > 0;
  const group = teeTime?.groupSize === null && source !== 'flight' ? groupValues : undefined;
  const teeSetId = teeTime?.teeSets.find(({ id }) => id === selectedTeeSetId)?.id;
  const isComplete = teeTime !== undefined && (playerId !== undefined || !isPlayerRequired);

  return {
    teeTime,
    selectTeeTime: (selected) => setSelectedKey(getTeeTimeKey(selected)),
    playerId,
    selectPlayer,
    isPlayerRequired,
    group,
    changeGroup: (changes) => setGroupValues({ ...groupValues, ...changes }),
    teeSetId,
    selectTeeSet,
    request: isComplete
      ? {
          ...group,
          code,
          teeSetId,
          start: isPoster ? toBookingStart(teeTime) : undefined,
          playerId: playerId === UNLISTED_PLAYER_ID ? undefined : playerId,
        }
      : undefined,
  };
}
