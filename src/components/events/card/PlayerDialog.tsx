import { PARTICIPANT_STATUSES } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LeaderboardRow } from '@/api/generated';
import { Column, Dialog, Notice, QueryView, Row, Skeleton, Text } from '@/components/common';
import { FormError, Select } from '@/components/forms';
import { useLeaderboard } from '@/hooks/useLeaderboard';
import { useSetParticipantStatus } from '@/hooks/useParticipants';
import { formatPosition } from '@/utils';

import { listScoreColumns } from '../scoreColumns';
import type { EventProps } from '../types';
import { PARTICIPANT_STATUS_LABELS } from '../wording';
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
  const playerRow = query.data?.rows.find((row) => row.participantId === participantId);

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
            value={statusChange.isPending ? statusChange.variables.status : row.status}
            isDisabled={event.status === 'closed'}
            onChange={(status) => statusChange.mutate({ participantId, status })}
            style={styles.status}
          />
        </Row>
        {row.roundId ? (
          <PlayerScorecard event={event} course={course} roundId={row.roundId} />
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
