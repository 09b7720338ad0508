import type { ReactElement } from 'react';

import type { GolferMatch } from '@/api/generated';
import { Avatar, Card, EmptyView, ListRow, QueryView, SkeletonTable } from '@/components/common';
import { useGolferSearch } from '@/hooks/golfers/useGolfers';
import { formatCount, formatShortDate, joinDetails } from '@/utils';

interface GolferMatchesProps {
  clubId: string;
  search: string;
  onOpenGolfer: (golfer: GolferMatch) => void;
}

export default function GolferMatches({
  clubId,
  search,
  onOpenGolfer,
}: GolferMatchesProps): ReactElement {
  return (
    <QueryView
      query={useGolferSearch(clubId, search)}
      skeleton={<SkeletonTable />}
      isEmpty={(golfers) => golfers.length === 0}
      empty={
        <EmptyView
          illustration="search"
          title="No golfer by that name"
          message="Try the surname alone. Names from a tee sheet are kept for 90 days."
        />
      }
    >
      {(golfers) => (
        <Card isFlush>
          {golfers.map((golfer, index) => (
            <ListRow
              key={golfer.userId ?? golfer.name}
              title={golfer.name}
              subtitle={joinDetails(
                formatCount(golfer.roundCount, 'round'),
                `latest ${formatShortDate(golfer.lastDate)}`,
                golfer.userId === null && 'by name only',
              )}
              leading={<Avatar name={golfer.name} />}
              hasDivider={index > 0}
              onPress={() => onOpenGolfer(golfer)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
