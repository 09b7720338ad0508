import { listHoleScores, type RoundCard, summarizeRound } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';

import type { EventHeader } from '@/api/generated';
import { Card } from '@/components/common';
import { Screen } from '@/components/layout';
import { useNearbyRanking } from '@/hooks/useEventRanking';
import { formatCount } from '@/utils';

import { describeFairways, formatRankedValue } from './challengeWording';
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
  currentHoleNumber,
  children,
  ...screenProps
}: ChallengeViewProps): ReactElement {
  const rankingQuery = useNearbyRanking(event?.id);
  const ranking = rankingQuery.data;
  const totals = summarizeRound(card);
  const isStrokeEvent = (ranking?.event ?? event)?.format === 'stroke';
  const rankingView = event && (
    <RankingView query={rankingQuery}>
      {(data) => <RankingCard ranking={data} flightId={flightId} />}
    </RankingView>
  );

  return (
    <Screen
      {...screenProps}
      title={isStrokeEvent ? 'Leaderboard' : 'Fairway challenge'}
      subtitle={event?.name ?? courseName}
      trailing={<LeaderboardSponsor flightId={flightId} />}
    >
      {isStrokeEvent && ranking && totals.thru > 0 && (
        <Card>
          <ResultHeading
            value={formatRankedValue(totals, ranking.event)}
            unit={ranking.event.rankingBasis}
            description={`${formatCount(totals.gross, 'stroke')} after ${formatCount(totals.thru, 'hole')}`}
            ranking={ranking}
          />
        </Card>
      )}
      {isStrokeEvent && rankingView}
      <Card title={isStrokeEvent ? 'Fairway challenge' : undefined}>
        <ResultHeading
          value={totals.fairwayPoints}
          unit={totals.fairwayPoints === 1 ? 'point' : 'points'}
          description={describeFairways(totals, currentHoleNumber !== undefined)}
          ranking={isStrokeEvent ? undefined : ranking}
        />
        <FairwayGrid scores={listHoleScores(card)} currentHoleNumber={currentHoleNumber} />
      </Card>
      <FairwayInsightNotice />
      {!isStrokeEvent && rankingView}
      {children}
    </Screen>
  );
}
