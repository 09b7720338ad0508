import { PARTICIPANT_STATUSES } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LeaderboardRow } from '@/api/generated';
import {
  Column,
  Dialog,
  Notice,
  QueryView,
  Row,
  SegmentedChoice,
  Skeleton,
  Text,
} from '@/components/common';
import { FormError, Select } from '@/components/forms';
import { useLeaderboard } from '@/hooks/events/useLeaderboard';
import { useSetParticipantStatus } from '@/hooks/events/useParticipants';
import { formatPosition, PARTICIPANT_STATUS_LABELS } from '@/utils';

import { listScoreColumns } from '../scoreColumns';
import type { EventProps } from '../types';
import PlayerScorecard from './PlayerScorecard';

interface PlayerDialogProps extends EventProps {
  participantId: string;
  onDismiss: () => void;
}

const STATUS_OPTIONS = PARTICIPANT_STATUSES.map((status) => ({
  value: status,
  label: PARTICIPANT_STATUS_LABELS[status],
}));

export default function PlayerDialog({
  event,
  course,
  participantId,
  onDismiss,
}: PlayerDialogProps): ReactElement {
  const query = useLeaderboard(event.id);
  const statusChange = useSetParticipantStatus(event.id);
  const [memberId, setMemberId] = useState(participantId);
  const playerRow = query.data?.rows.find(({ players }) =>
    players.some((player) => player.participantId === memberId),
  );
  const member = playerRow?.players.find((player) => player.participantId === memberId);

  function renderPlayer(row: LeaderboardRow): ReactElement {
    const figures = [{ title: 'Pos', formatValue: formatPosition }, ...listScoreColumns(event)];
    return (
      <>
        <Row wrap gap="lg" justify="space-between">
          <Row wrap justify="space-between" style={styles.figures}>
            {figures.map(({ title, formatValue }) => (
              <Column key={title}>
                <Text variant="overline" color="onSurfaceVariant">
                  {title}
                </Text>
                <Text variant="headlineLarge">{formatValue(row)}</Text>
              </Column>
            ))}
          </Row>
          <Select
            label="Status"
            options={STATUS_OPTIONS}
            value={statusChange.isPending ? statusChange.variables.status : member?.status}
            isDisabled={event.status === 'closed'}
            onChange={(status) => statusChange.mutate({ participantId: memberId, status })}
            style={styles.status}
          />
        </Row>
        {row.players.length > 1 && (
          <SegmentedChoice
            label="Player"
            options={row.players.map((player) => ({
              value: player.participantId,
              label: player.name,
            }))}
            value={memberId}
            onChange={setMemberId}
          />
        )}
        {member?.roundId ? (
          <PlayerScorecard event={event} course={course} roundId={member.roundId} />
        ) : (
          <Notice>This player gets a card once they are in a flight.</Notice>
        )}
      </>
    );
  }

  return (
    <Dialog
      title={playerRow?.name ?? 'Scorecard'}
      maxWidth={800}
      onDismiss={onDismiss}
      notice={statusChange.isError && <FormError error={statusChange.error} />}
    >
      {playerRow ? (
        renderPlayer(playerRow)
      ) : (
        <QueryView query={query} skeleton={<Skeleton height={320} radius="banner" />}>
          {() => <Notice tone="neutral">This player is no longer in the event.</Notice>}
        </QueryView>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  figures: { flexBasis: 440, flexShrink: 1 },
  status: { width: 200 },
});
