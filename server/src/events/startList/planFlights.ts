import { MS_PER_MINUTE, type StartSlot } from '@fairpace/domain';
import { compact, groupBy } from 'es-toolkit';

import { groupPlayers } from '../../sheets/players/groupPlayers.ts';
import { matchGroups } from '../../sheets/planning/matchGroups.ts';
import type { EventContext } from '../eventEditor.ts';
import type { EventFlight } from '../flights/eventFlights.repository.ts';
import { getEventTime } from '../flights/startSlots.ts';
import type { Participant } from '../state/participants.schemas.ts';
import { isUnnamedGuest, type MatchedPlayer } from './matchParticipants.ts';

export interface ImportTarget extends EventContext {
  participants: Participant[];
  flights: EventFlight[];
  delayMinutesByFlightId: Map<string, number>;
}

export interface PlannedFlight {
  slot: StartSlot;
  /** Undefined for a new flight. */
  flightId: string | undefined;
  isRescheduled: boolean;
  /** The stored flight whose delays a new flight shares. */
  neighbourId: string | undefined;
  sheetPlayers: MatchedPlayer[];
}

/** "7" and "7A" are the same start. */
function getTeeKey({ startHole, shotgunLabel }: Omit<StartSlot, 'teeTime'>): string {
  return shotgunLabel?.endsWith('B') ? shotgunLabel : String(startHole);
}

/** A flight follows its players to a new start, unless that would move one who is not in the file. */
export function planFlights(sheetPlayers: MatchedPlayer[], target: ImportTarget): PlannedFlight[] {
  const listedIds = new Set(sheetPlayers.map(({ participant }) => participant?.id));
  const participantsByFlightId = groupBy(
    target.participants.filter((participant) => !isUnnamedGuest(participant)),
    ({ flightId }) => flightId ?? '',
  );
  const storedGroups = target.flights.map((flight) => {
    const participants = participantsByFlightId[flight.id] ?? [];
    const delayMinutes = target.delayMinutesByFlightId.get(flight.id) ?? 0;
    return {
      ...flight,
      teeKey: getTeeKey(flight),
      playerKeys: participants.map(({ id }) => id),
      reference: null,
      listedTeeTime: flight.teeTime - delayMinutes * MS_PER_MINUTE,
      delayMinutes,
      canMove:
        !flight.hasStarted &&
        participants.every(({ id, hasScores }) => listedIds.has(id) && !hasScores),
    };
  });
  const listedGroups = groupPlayers(sheetPlayers).flatMap(({ start, sheetPlayers: members }) =>
    start.localTime
      ? {
          start,
          members,
          teeTime: getEventTime(target, start.localTime),
          teeKey: getTeeKey(start),
          playerKeys: compact(members.map(({ participant }) => participant?.id)),
          reference: null,
        }
      : [],
  );

  return matchGroups(listedGroups, storedGroups).map(({ listed, stored, teeTime, neighbourId }) => {
    const isRescheduled =
      stored?.hasStarted === false &&
      (stored.teeTime !== teeTime || stored.teeKey !== listed.teeKey);
    const { startHole, shotgunLabel } = listed.start;
    return {
      slot: stored && !isRescheduled ? stored : { teeTime, startHole, shotgunLabel },
      flightId: stored?.id,
      isRescheduled,
      neighbourId,
      sheetPlayers: listed.members,
    };
  });
}
