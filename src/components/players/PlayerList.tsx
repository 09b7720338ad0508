import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { FlightPlayer } from '@/api/generated';
import { Avatar, Card, IconButton, IconCircle, ListRow, Text } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { formatHandicap, joinDetails } from '@/utils';

export type ListedPlayer = Pick<
  FlightPlayer,
  'roundId' | 'userId' | 'name' | 'handicap' | 'teeSetName'
>;

interface PlayerListProps {
  players: ListedPlayer[];
  /** "Withdrawn", by round id. */
  statusLabels?: Record<string, string>;
  /** Omitted in an event, whose organiser manages the players. */
  guestActions?: {
    onAdd: () => void;
    onEdit?: (guest: ListedPlayer) => void;
    onRemove: (guest: ListedPlayer) => void;
    removingRoundId?: string;
  };
}

export default function PlayerList({
  players,
  statusLabels,
  guestActions,
}: PlayerListProps): ReactElement {
  const user = useCurrentUser();

  function describePlayer({ roundId, userId, handicap, teeSetName }: ListedPlayer): string {
    return joinDetails(
      statusLabels?.[roundId],
      userId === user.id && 'You',
      userId === null && (guestActions ? 'Guest' : 'Not joined'),
      handicap !== null && `Handicap ${formatHandicap(handicap)}`,
      teeSetName,
    );
  }

  return (
    <Card
      isFlush
      title="Players"
      trailing={
        guestActions && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {`${players.length} of ${MAX_PLAYERS_PER_FLIGHT}`}
          </Text>
        )
      }
    >
      {players.map((player, index) => (
        <ListRow
          key={player.roundId}
          hasDivider={index > 0}
          title={player.name}
          subtitle={describePlayer(player)}
          leading={<Avatar name={player.name} />}
          actions={
            guestActions &&
            player.userId === null && (
              <>
                {guestActions.onEdit && (
                  <IconButton
                    icon="pencil-outline"
                    label={`Edit ${player.name}`}
                    onPress={() => guestActions.onEdit?.(player)}
                  />
                )}
                <IconButton
                  icon="close"
                  label={`Remove ${player.name}`}
                  isBusy={guestActions.removingRoundId === player.roundId}
                  onPress={() => guestActions.onRemove(player)}
                />
              </>
            )
          }
        />
      ))}
      {guestActions && players.length < MAX_PLAYERS_PER_FLIGHT && (
        <ListRow
          hasDivider
          title="Add a guest"
          subtitle="For a partner without the app"
          leading={<IconCircle icon="plus" tone="neutral" />}
          onPress={guestActions.onAdd}
        />
      )}
    </Card>
  );
}
