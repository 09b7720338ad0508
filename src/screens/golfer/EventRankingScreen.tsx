import { type ReactElement, useState } from 'react';

import { LeaderboardSponsor, RankingList, RankingView } from '@/components/challenge';
import { Screen } from '@/components/layout';
import { useFullRanking } from '@/hooks/events/useEventRanking';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import type { RootScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils';
import { formatEventFormat } from '@/utils/standings';

export default function EventRankingScreen({
  route,
}: RootScreenProps<'EventRanking'>): ReactElement {
  const [boardIndex, setBoardIndex] = useState<number>();
  const query = useFullRanking(route.params.eventId, boardIndex);
  const closeScreen = useCloseScreen();
  const event = query.data?.event;

  return (
    <Screen
      title={event?.status === 'closed' ? 'Final result' : 'Leaderboard'}
      subtitle={event && joinDetails(event.name, formatEventFormat(event))}
      trailing={<LeaderboardSponsor flightId={route.params.flightId} />}
      layout="fullBleed"
      onBack={closeScreen}
    >
      <RankingView query={query} isInset>
        {(ranking) => <RankingList ranking={ranking} onBoardChange={setBoardIndex} />}
      </RankingView>
    </Screen>
  );
}
