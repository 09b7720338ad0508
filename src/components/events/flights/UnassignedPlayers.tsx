import type { ReactElement } from 'react';

import type { Participant } from '@/api/generated';
import { Card, FilterChip, Row, Text } from '@/components/common';
import { formatCount, joinDetails, PARTICIPANT_STATUS_LABELS } from '@/utils';

import type { PlayerMover } from './usePlayerMover';

interface UnassignedPlayersProps {
  players: Participant[];
  mover: PlayerMover;
}

const MAX_VISIBLE_COUNT = 24;

export default function UnassignedPlayers({
  players,
  mover,
}: UnassignedPlayersProps): ReactElement {
  const hiddenCount = players.length - MAX_VISIBLE_COUNT;

  return (
    <Card
      title={`${formatCount(players.length, 'player')} without a flight`}
      subtitle="Choose one, then their flight or the player that they replace."
    >
      <Row wrap>
        {players.slice(0, MAX_VISIBLE_COUNT).map((player) => (
          <FilterChip
            key={player.id}
            label={joinDetails(
              player.name,
              player.status !== 'active' && PARTICIPANT_STATUS_LABELS[player.status],
            )}
            tone={player.status === 'active' ? 'warning' : 'neutral'}
            isSelected={player.id === mover.selectedPlayer?.id}
            onPress={() => mover.choosePlayer(player)}
          />
        ))}
        {hiddenCount > 0 && (
          <Text color="onSurfaceVariant">and {hiddenCount} more. Find them by name.</Text>
        )}
      </Row>
    </Card>
  );
}
