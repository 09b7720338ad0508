import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { EmptyView, QueryView } from '@/components/common';
import ClubhouseBoard from '@/components/events/clubhouse/ClubhouseBoard';
import TableSkeleton from '@/components/events/TableSkeleton';
import { useClubhouseLeaderboard } from '@/hooks/useClubhouse';
import { useServices } from '@/hooks/useServices';

export default function ClubhouseScreen(): ReactElement {
  const query = useClubhouseLeaderboard(useServices().browser?.getFragmentToken() ?? '');
  // A browser can refuse the wake lock, which leaves nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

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
    <QueryView query={query} skeleton={<TableSkeleton />} isInset>
      {(leaderboard) => <ClubhouseBoard leaderboard={leaderboard} />}
    </QueryView>
  );
}
