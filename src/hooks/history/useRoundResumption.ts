import { getResumeDeadline } from '@fairpace/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { RoundSummary } from '@/api/generated';
import { getFlightOptions } from '@/api/generated/@tanstack/react-query.gen';
import { addLocalDays, toTimestamp } from '@/utils';

import { useHasPassed } from '../common/useHasPassed';
import { useOptionalActiveFlight, useFlightActions } from '../activeFlight/useActiveFlight';

interface RoundResumption {
  canResume: boolean;
  /** True for this phone's unfinished round, as after a partner has resumed it. */
  isInPlay: boolean;
  resumption: UseMutationResult<void, unknown, void>;
}

/** This many days after its date starts in UTC, a round's resume deadline has passed in any zone. */
const MAX_RESUMABLE_AGE_DAYS = 2;

/** Undoes finishing on the same day. Only a round that is not open on this phone needs signal. */
export function useRoundResumption({
  flightId,
  flightStatus,
  hasLeft,
  playDate,
}: RoundSummary): RoundResumption {
  const { trackFlightById, resumeFlight } = useFlightActions();
  const activeFlight = useOptionalActiveFlight();
  const isOpen = activeFlight?.flight.id === flightId;
  const isInOtherFlight =
    activeFlight !== null && !isOpen && activeFlight.progress.status !== 'finished';
  const isTooOld = useHasPassed(
    toTimestamp(addLocalDays(playDate, MAX_RESUMABLE_AGE_DAYS), '00:00', 0),
  );
  const hasEnded = flightStatus === 'finished' || flightStatus === 'abandoned';
  const isCandidate = hasEnded && !hasLeft && !isInOtherFlight && !isTooOld;

  const { data: fetchedFlight } = useQuery({
    ...getFlightOptions({ path: { flightId } }),
    enabled: isCandidate && !isOpen,
  });
  const flight = isOpen ? activeFlight.flight : fetchedFlight;
  const isExpired = useHasPassed(
    flight ? getResumeDeadline(flight.plan.teeTime, flight.utcOffsetMinutes) : null,
  );

  const resumption = useMutation({
    mutationFn: async () => {
      if (!isOpen) await trackFlightById(flightId);
      await resumeFlight();
    },
  });
  return {
    canResume:
      isCandidate && flight !== undefined && !isExpired && flight.event?.status !== 'closed',
    isInPlay: isOpen && activeFlight.progress.status === 'playing',
    resumption,
  };
}
