import type { ReactElement } from 'react';

import { ChallengeView, FlightRankingCard } from '@/components/challenge';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useOwnCard } from '@/hooks/activeFlight/useOwnCard';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';

/** The Challenge card of the open flight, above the round's footer. */
export default function LiveChallengeScreen(): ReactElement {
  const { roundId, flight, course, currentHole, progress } = useActiveFlight();
  const { players } = useScorecard();
  const card = useOwnCard();
  return (
    <ChallengeView
      flightId={flight.id}
      courseName={flight.courseName}
      event={flight.event}
      card={card}
      nines={course.nines}
      currentHoleNumber={progress.status === 'finished' ? undefined : currentHole.number}
      hasHillFooter
    >
      {!flight.event && <FlightRankingCard players={players} ownRoundId={roundId} />}
    </ChallengeView>
  );
}
