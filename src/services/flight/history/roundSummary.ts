import { calculateRoundTime, summarizeRound } from '@fairpace/domain';

import type { PlayerCard, RoundSummary } from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';
import { toLocalDate } from '@/utils';

import type { ActiveFlight } from '../activeFlight';

/** Only the comparisons with earlier rounds need the server's `fetched` summary. */
export function createOpenRoundSummary(
  { roundId, flight, progress, clockStoppedAt }: ActiveFlight,
  card: PlayerCard,
  fetched: RoundSummary | undefined,
): RoundSummary {
  return {
    isPersonalBest: false,
    averageFairwayPoints: null,
    sponsors: [],
    waitMinutes: flight.pace.waitMinutes,
    ...fetched,
    id: roundId,
    flightId: flight.id,
    flightStatus: progress.status,
    hasLeft: false,
    courseId: flight.courseId,
    courseName: flight.courseName,
    teeSetName: card.teeSetName,
    playDate: toLocalDate(flight.plan.teeTime, flight.utcOffsetMinutes),
    event: flight.event,
    card,
    totals: summarizeRound(card),
    time: calculateRoundTime(
      progress.holeLogs,
      flight.suspensions,
      clockStoppedAt ?? getServerTime(),
    ),
  };
}
