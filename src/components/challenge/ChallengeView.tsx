import { FORMAT_RULES, listHoleScores, type RoundCard, summarizeRound } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';

import type { Course, EventHeader } from '@/api/generated';
import { Card } from '@/components/common';
import { Screen } from '@/components/layout';
import { useNearbyRanking } from '@/hooks/events/useEventRanking';

import { describeFairways } from './challengeWording';
import EventResultCard from './EventResultCard';
import FairwayGrid from './FairwayGrid';
import FairwayInsightNotice from './FairwayInsightNotice';
import LeaderboardSponsor from './LeaderboardSponsor';
import RankingCard from './RankingCard';
import RankingView from './RankingView';
import ResultHeading from './ResultHeading';

interface ChallengeViewProps {
  flightId: string;
  courseName: string;
  event: (Pick<EventHeader, 'id' | 'name'> & Partial<Pick<EventHeader, 'format'>>) | null;
  card: RoundCard;
  nines: Course['nines'] | undefined;
  /** Undefined once the round has ended. */
  currentHoleNumber?: number;
  hasHillFooter?: boolean;
  onBack?: () => void;
  /** Further cards, at the end. */
  children?: ReactNode;
}

/** The golfer's own figures come from `card`, so only the ranking needs a connection. */
export default function ChallengeView({
  flightId,
  courseName,
  event,
  card,
  nines,
  currentHoleNumber,
  children,
  ...screenProps
}: ChallengeViewProps): ReactElement {
  const rankingQuery = useNearbyRanking(event?.id);
  const ranking = rankingQuery.data;
  const totals = summarizeRound(card);
  const { format = 'fairway' } = ranking?.event ?? event ?? {};
  const hasLeaderboard = FORMAT_RULES[format].scoringMethod !== 'fairways';
  const rankingView = event && (
    <RankingView query={rankingQuery}>
      {(data) => <RankingCard ranking={data} flightId={flightId} />}
    </RankingView>
  );

  return (
    <Screen
      {...screenProps}
      title={hasLeaderboard ? 'Leaderboard' : 'Fairway challenge'}
      subtitle={event?.name ?? courseName}
      trailing={<LeaderboardSponsor flightId={flightId} />}
    >
      {hasLeaderboard && ranking && <EventResultCard ranking={ranking} card={card} />}
      {hasLeaderboard && rankingView}
      <Card title={hasLeaderboard ? 'Fairway challenge' : undefined}>
        <ResultHeading
          value={totals.fairwayPoints}
          unit={totals.fairwayPoints === 1 ? 'point' : 'points'}
          description={describeFairways(totals, currentHoleNumber !== undefined)}
          ranking={hasLeaderboard ? undefined : ranking}
        />
        <FairwayGrid
          scores={listHoleScores(card)}
          nines={nines}
          currentHoleNumber={currentHoleNumber}
        />
      </Card>
      <FairwayInsightNotice />
      {!hasLeaderboard && rankingView}
      {children}
    </Screen>
  );
}
