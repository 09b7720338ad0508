import type { ReactElement } from 'react';

import type { RoundSummary } from '@/api/generated';
import { Card, Icon, ListRow } from '@/components/common';
import { CardConfirmation } from '@/components/scorecard';
import { useRoundCourse } from '@/hooks/history/useRoundCourse';
import { useRoundScorecard } from '@/hooks/history/useRoundScorecard';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useAppTheme } from '@/theme';
import { formatCount } from '@/utils';

import DelayCard from './DelayCard';
import GameStatisticsCard from './GameStatisticsCard';
import RoundTimeCard from './RoundTimeCard';
import SummarySponsors from './SummarySponsors';
import { describeFairwayComparison } from './summaryWording';

interface SummaryCardsProps {
  summary: RoundSummary;
}

export default function SummaryCards({ summary }: SummaryCardsProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();
  const scorecard = useRoundScorecard(summary.id).data;
  const nines = useRoundCourse(summary.id)?.nines;
  const { totals, time, event, flightId } = summary;

  return (
    <>
      {scorecard && <CardConfirmation scorecard={scorecard} ownRoundId={summary.id} />}
      <GameStatisticsCard card={summary.card} totals={totals} />
      {time && <RoundTimeCard time={time} nines={nines} waitMinutes={summary.waitMinutes} />}
      {summary.waitMinutes !== null && <DelayCard flightId={flightId} />}
      <Card isFlush>
        <ListRow
          title={formatCount(totals.fairwayPoints, 'fairway point')}
          subtitle={describeFairwayComparison(totals, summary.averageFairwayPoints)}
          leading={<Icon name="trophy" size={28} color={colors.crown} />}
          onPress={() => navigation.navigate('Challenge', { roundId: summary.id })}
        />
        {event && (
          <ListRow
            hasDivider
            title={event.name}
            subtitle="See the ranking"
            leading={<Icon name="podium" size={28} color={colors.primary} />}
            onPress={() => navigation.navigate('EventRanking', { eventId: event.id, flightId })}
          />
        )}
      </Card>
      <SummarySponsors flightId={flightId} />
    </>
  );
}
