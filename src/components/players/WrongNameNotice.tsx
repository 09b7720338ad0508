import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useOwnCard } from '@/hooks/activeFlight/useOwnCard';

/** What a golfer who picked another participant's name can do about it. */
export default function WrongNameNotice(): ReactElement {
  const navigation = useRootNavigation();
  const { flight, roundId } = useActiveFlight();
  const hasScores = useOwnCard().entries.some(
    ({ status, fairway }) => status !== 'unscored' || fairway !== null,
  );
  const title = `Not ${flight.players.find((player) => player.roundId === roundId)?.name}?`;

  if (hasScores) {
    return (
      <Notice tone="neutral" icon="account-question-outline" title={title}>
        Keep scoring, and tell the organiser. They move your scores to your own name.
      </Notice>
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="account-question-outline"
      title={title}
      action={{
        label: 'Change name',
        onPress: () => navigation.navigate('StartRound', { code: flight.code }),
      }}
    >
      Pick your own name before the first score.
    </Notice>
  );
}
