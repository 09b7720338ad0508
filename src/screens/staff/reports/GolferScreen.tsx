import type { ReactElement } from 'react';

import type { GolferRound } from '@/api/generated';
import { EmptyView, QueryView, SkeletonTable } from '@/components/common';
import GolferHistory from '@/components/golfers/GolferHistory';
import { ConsolePage } from '@/components/layout';
import { useGolferRounds } from '@/hooks/golfers/useGolfers';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatCount, toLocalDate } from '@/utils';

export default function GolferScreen({
  navigation,
  route,
}: StaffScreenProps<'Golfer'>): ReactElement {
  const { name = '', userId } = route.params ?? {};
  const { id: courseId, clubId } = useStaffCourse();
  const query = useGolferRounds(clubId, { name, userId });
  const goBack = (): void => navigation.popTo('Golfers', { clubId, courseId }, { merge: true });

  /** Day review explains a tracked round. Any other may not be among its lines. */
  function openRound(round: GolferRound): void {
    const params = { clubId, courseId: round.courseId, flightId: round.flightId };
    if (round.totalMinutes === null) navigation.navigate('FlightDetail', params);
    else
      navigation.navigate('DayReview', {
        ...params,
        date: toLocalDate(round.teeTime, round.utcOffsetMinutes),
      });
  }

  return (
    <ConsolePage
      title={name || 'Golfer'}
      subtitle={query.data && formatCount(query.data.rounds.length, 'round')}
      onBack={goBack}
    >
      <QueryView
        query={query}
        onBack={goBack}
        skeleton={<SkeletonTable />}
        isEmpty={({ rounds }) => rounds.length === 0}
        empty={
          <EmptyView
            illustration="search"
            title="No rounds here"
            message="The golfer may have deleted their data."
            action={{ label: 'Find a golfer', icon: 'magnify', onPress: goBack }}
          />
        }
      >
        {(history) => (
          <GolferHistory
            history={history}
            hasAccount={userId !== undefined}
            onOpenRound={openRound}
          />
        )}
      </QueryView>
    </ConsolePage>
  );
}
