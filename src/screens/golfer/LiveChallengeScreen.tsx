import type { ReactElement } from 'react';

import { ChallengeView, FlightRankingCard } from '@/components/challenge';
import { useActiveRound } from '@/hooks/rounds/useActiveRound';
import { useOwnCard } from '@/hooks/rounds/useOwnCard';
import { useScorecard } from '@/hooks/rounds/useScorecard';

/** The Challenge card of the open round, above the round's footer. */
export default function LiveChallengeScreen(): ReactElement {
  const { roundId, flight, currentHole, progress } = useActiveRound();
  const { players } = useScorecard();
  const card = useOwnCard();
  return (
    <ChallengeView
      flightId={flight.id}
      courseName={flight.courseName}
      event={flight.event}
      card={card}
      currentHoleNumber={progress.status === 'finished' ? undefined : currentHole.number}
      hasHillFooter
    >
      {!flight.event && <FlightRankingCard players={players} ownRoundId={roundId} />}
    </ChallengeView>
  );
}
