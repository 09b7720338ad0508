import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import ScreenWakeLock from '@/components/app/ScreenWakeLock';
import { EmptyView, QueryView, SkeletonTable } from '@/components/common';
import ClubhouseBoard from '@/components/events/clubhouse/ClubhouseBoard';
import { useServices } from '@/hooks/common/useServices';
import { useClubhouseLeaderboard } from '@/hooks/events/useClubhouse';

export default function ClubhouseScreen(): ReactElement {
  const query = useClubhouseLeaderboard(useServices().browser?.getFragmentToken() ?? '');

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyView
        illustration="lock"
        title="This link no longer works"
        message="Ask the event's organiser for a new link to the clubhouse screen."
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonTable />} isInset>
      {(leaderboard) => (
        <>
          <ScreenWakeLock />
          <ClubhouseBoard leaderboard={leaderboard} />
        </>
      )}
    </QueryView>
  );
}
