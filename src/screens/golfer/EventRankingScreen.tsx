import type { ReactElement } from 'react';

import { LeaderboardSponsor, RankingRow, RankingView } from '@/components/challenge';
import { PagedList } from '@/components/common';
import { Screen } from '@/components/layout';
import { useFullRanking } from '@/hooks/useEventRanking';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { joinDetails } from '@/utils';
import { formatEventFormat } from '@/utils/standings';

export default function EventRankingScreen({
  route,
}: RootScreenProps<'EventRanking'>): ReactElement {
  const query = useFullRanking(route.params.eventId);
  const closeScreen = useCloseScreen();
  const event = query.data?.event;

  return (
    <Screen
      title={event?.status === 'closed' ? 'Final result' : 'Leaderboard'}
      subtitle={event && joinDetails(event.name, formatEventFormat(event))}
      trailing={<LeaderboardSponsor flightId={route.params.flightId} height={28} />}
      layout="fullBleed"
      onBack={closeScreen}
    >
      <RankingView query={query} isInset>
        {(ranking) => (
          <PagedList
            isFlush
            data={ranking.rows}
            keyExtractor={(row) => String(row.playerNumber)}
            renderItem={({ item }) => <RankingRow row={item} rules={ranking.event} />}
          />
        )}
      </RankingView>
    </Screen>
  );
}
