import { GUEST_NAME, MAX_PLAYERS_PER_FLIGHT, type Timestamp } from '@fairpace/domain';
import { intersection, isEqual, pick } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import type { RoundRow } from '../../flights/state/flightPlayers.repository.ts';
import { getNameKey } from '../../sheets/cells/parseNames.ts';
import { hasStarted, type SheetFlight } from '../sheetLoader.ts';

export interface MergeSide extends SheetFlight {
  rounds: RoundRow[];
  /** Other flights were merged into it. */
  hasMerges: boolean;
}

interface MergePlan {
  kept: MergeSide;
  merged: MergeSide;
  movedRoundIds: string[];
  teeTime: Timestamp;
  groupSize: number;
}

/** The flight with the better record of play is kept, so that its phone carries on undisturbed. */
function calculateRank(flight: MergeSide): number {
  const { progress, playerIds } = flight.state;
  const facts = [
    flight.hasMerges,
    progress.placement === 'gps',
    playerIds.length > 0,
    hasStarted(flight),
  ];
  return facts.reduce((rank, isTrue) => 2 * rank + Number(isTrue), 0);
}

function getRoute({ state }: MergeSide): unknown {
  return [state.courseId, pick(state.plan, ['startHole', 'holeCount'])];
}

function findRefusalReason(
  kept: MergeSide,
  merged: MergeSide,
  movedRounds: RoundRow[],
): string | false {
  const listUserIds = (rounds: RoundRow[]): string[] =>
    rounds.flatMap(({ userId }) => userId ?? []);
  if (kept.state.eventId ?? merged.state.eventId) return 'event';
  if (kept.id === merged.id || (kept.removalReason ?? merged.removalReason) || merged.hasMerges)
    return 'unavailable';
  if (kept.state.playDate !== merged.state.playDate) return 'unavailable';
  if (movedRounds.length > 0 && !isEqual(getRoute(kept), getRoute(merged))) return 'route';
  return (
    intersection(listUserIds(kept.rounds), listUserIds(movedRounds)).length > 0 && 'same_golfer'
  );
}

/** Two bookings are different people. A golfer's own flight repeats people of the other one. */
function calculateGroupSize(kept: MergeSide, merged: MergeSide, movedRoundCount: number): number {
  const sizes = [kept.state.plan.groupSize, merged.state.plan.groupSize] as const;
  const statedSize = kept.isBooking && merged.isBooking ? sizes[0] + sizes[1] : Math.max(...sizes);
  return Math.max(statedSize, kept.cardNames.length + movedRoundCount);
}

export function planMerge(first: MergeSide, second: MergeSide): MergePlan {
  const [kept, merged] =
    calculateRank(second) > calculateRank(first) ? [second, first] : [first, second];
  // A guest whom the kept card already has stays behind, and so does every name of a flight without a phone.
  const keptNameKeys = kept.cardNames.filter((name) => name !== GUEST_NAME).map(getNameKey);
  const movedRounds = merged.rounds.filter(
    ({ userId, guestName, leftAt }) =>
      leftAt === null &&
      merged.state.playerIds.length > 0 &&
      (userId !== null || !keptNameKeys.includes(getNameKey(guestName ?? ''))),
  );
  const reason = findRefusalReason(kept, merged, movedRounds);
  if (reason)
    throw new ApiError('flights_not_mergeable', `Flights ${kept.id} and ${merged.id}: ${reason}`, {
      reason,
    });

  const groupSize = calculateGroupSize(kept, merged, movedRounds.length);
  if (groupSize > MAX_PLAYERS_PER_FLIGHT) {
    throw new ApiError(
      'flights_not_mergeable',
      `groupSize ${groupSize} exceeds ${MAX_PLAYERS_PER_FLIGHT}`,
      {
        reason: 'size',
      },
    );
  }
  const takesBookedTime = merged.isBooking && !kept.isBooking && !hasStarted(kept);
  const { teeTime } = (takesBookedTime ? merged : kept).state.plan;
  return { kept, merged, movedRoundIds: movedRounds.map(({ id }) => id), teeTime, groupSize };
}
