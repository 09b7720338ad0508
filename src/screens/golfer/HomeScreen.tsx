import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import GuestCard from '@/components/account/profile/GuestCard';
import StaffAccessCard from '@/components/account/profile/StaffAccessCard';
import {
  Button,
  Column,
  EmptyView,
  PagedList,
  QueryView,
  SectionHeading,
  SkeletonList,
  SkeletonTiles,
} from '@/components/common';
import PagingFooter from '@/components/common/lists/PagingFooter';
import ActiveFlightCard from '@/components/home/ActiveFlightCard';
import BookingCards from '@/components/home/BookingCards';
import HomeGreeting from '@/components/home/HomeGreeting';
import PastRoundCard from '@/components/home/PastRoundCard';
import StatisticsTiles, { MIN_TILE_WIDTH } from '@/components/home/StatisticsTiles';
import SyncNotice from '@/components/home/SyncNotice';
import { Screen } from '@/components/layout';
import { usePastRounds, useRoundHistorySync } from '@/hooks/history/usePastRounds';
import { useHasPendingRoute } from '@/hooks/navigation/useLinks';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useOptionalActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { spacing } from '@/theme';

export default function HomeScreen(): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const activeFlight = useOptionalActiveFlight();
  const { query, rounds } = usePastRounds();
  useRoundHistorySync();
  // The server lists an abandoned round as past while it can still resume.
  const pastRounds = rounds.filter(
    ({ id }) => id !== activeFlight?.roundId || activeFlight.progress.status === 'finished',
  );
  // A finished round keeps its card until the server lists it.
  const showsActiveFlight =
    activeFlight && pastRounds.every(({ id }) => id !== activeFlight.roundId);

  const isOpeningRound = useHasPendingRoute('Round') && !activeFlight && rounds.length === 0;

  const header = (
    <>
      <HomeGreeting />
      {showsActiveFlight && <ActiveFlightCard activeFlight={activeFlight} />}
      <SyncNotice />
      <BookingCards />
      <GuestCard />
      <StaffAccessCard />
      <QueryView
        query={rounds.length > 0 ? { ...query, data: rounds } : query}
        skeleton={
          <>
            <SkeletonTiles count={3} minTileWidth={MIN_TILE_WIDTH} />
            <SkeletonList />
          </>
        }
        isEmpty={() => pastRounds.length === 0}
        empty={
          activeFlight ? (
            <EmptyView
              illustration="scorecard"
              title="Enjoy your round"
              message="Your scores and averages will appear here afterwards."
            />
          ) : (
            <EmptyView
              illustration="flag"
              title="No rounds yet"
              message="Tap Start round for distances, your pace and one scorecard for the whole flight."
              action={{
                label: 'Join with a code',
                icon: 'account-multiple-plus-outline',
                variant: 'outlined',
                onPress: () => navigation.navigate('StartRound', { code: '' }),
              }}
            />
          )
        }
      >
        {() => (
          <>
            <StatisticsTiles />
            <SectionHeading title="Past rounds" style={styles.heading} />
          </>
        )}
      </QueryView>
    </>
  );

  // Pages load on request: endless scrolling would keep "Delete my data" out of reach.
  const footer = (
    <Column align="center">
      {query.hasNextPage && <PagingFooter paging={query} />}
      <Button
        variant="text"
        icon="trash-can-outline"
        label="Delete my data"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Column>
  );

  if (isOpeningRound) {
    return (
      <Screen>
        <EmptyView
          illustration="flag"
          title="Opening your round"
          message="The course is downloading. It needs a signal for a moment."
        />
      </Screen>
    );
  }
  return (
    <Screen layout="fullBleed" hasHillFooter>
      {isFocused && <StatusBar style="auto" />}
      <PagedList
        data={pastRounds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PastRoundCard
            round={item}
            onPress={() => navigation.navigate('RoundSummary', { roundId: item.id })}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={[styles.header, pastRounds.length === 0 && styles.grow]}
        ListFooterComponent={footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  grow: { flexGrow: 1 },
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
