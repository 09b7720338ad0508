import type { ReactElement } from 'react';

import type { EventRanking } from '@/api/generated';
import { Card, ListRow } from '@/components/common';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatCount } from '@/utils';

import RankingRow from './RankingRow';

interface RankingCardProps {
  ranking: EventRanking;
}

export default function RankingCard({
  ranking: { event, rows, participantCount },
}: RankingCardProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card isFlush title={event.status === 'closed' ? 'Final result' : undefined}>
      {rows.map((row) => (
        <RankingRow key={row.playerNumber} row={row} event={event} />
      ))}
      {participantCount > rows.length && (
        <ListRow
          hasDivider
          title={`Show all ${formatCount(participantCount, 'player')}`}
          onPress={() => navigation.navigate('EventRanking', { eventId: event.id })}
        />
      )}
    </Card>
  );
}
