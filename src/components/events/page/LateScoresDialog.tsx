import { getHoleLabel } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LateScore, LateScoreResolution } from '@/api/generated';
import { Button, Column, Dialog, Notice, Row, Strong, Text } from '@/components/common';
import { FormError } from '@/components/forms';
import { useResolveLateScores } from '@/hooks/events/useLeaderboard';
import { spacing, useAppTheme } from '@/theme';
import { formatClockTime, formatHoleName, joinDetails } from '@/utils';

import { describeHoleResult } from '../card/holeResults';
import type { EventProps } from '../types';

interface LateScoresDialogProps extends EventProps {
  lateScores: LateScore[];
  onDismiss: () => void;
}

export default function LateScoresDialog({
  event,
  course,
  lateScores,
  onDismiss,
}: LateScoresDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const { mutate, isPending, error } = useResolveLateScores(event.id);
  const applicableScores = lateScores.filter(({ isLocked }) => !isLocked);

  function resolveScores(scores: LateScore[], status: LateScoreResolution['status']): void {
    mutate({ editIds: scores.flatMap(({ editIds }) => editIds), status });
  }

  function renderScore(score: LateScore): ReactElement {
    const subject = `${score.name}, ${formatHoleName(getHoleLabel(course, score.holeNumber))}`;
    return (
      <Row
        key={`${score.roundId} ${score.holeNumber}`}
        wrap
        justify="flex-end"
        style={[styles.row, { borderColor: colors.outlineVariant }]}
      >
        <Column style={styles.text}>
          <Text variant="titleMedium">{`${subject} (par ${score.par})`}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(
              `On the card: ${describeHoleResult(score.current)}`,
              score.isLocked && 'your correction stands',
            )}
          </Text>
          <Text variant="bodySmall">
            Entered at {formatClockTime(score.editedAt, course)}:{' '}
            <Strong>{describeHoleResult(score.proposed)}</Strong>
          </Text>
        </Column>
        <Row>
          <Button
            variant="text"
            label="Dismiss"
            accessibilityLabel={`Dismiss ${subject}`}
            isDisabled={isPending}
            onPress={() => resolveScores([score], 'dismissed')}
          />
          <Button
            variant="tonal"
            label="Apply"
            accessibilityLabel={`Apply ${subject}`}
            isDisabled={isPending || score.isLocked}
            onPress={() => resolveScores([score], 'applied')}
          />
        </Row>
      </Row>
    );
  }

  return (
    <Dialog
      title="Late scores"
      description="These were entered before you closed the event, on phones without a signal. Applying one can change the result."
      maxWidth={640}
      dismissLabel="Close"
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={
        applicableScores.length > 1
          ? {
              label: 'Apply all',
              isBusy: isPending,
              onPress: () => resolveScores(applicableScores, 'applied'),
            }
          : undefined
      }
    >
      {lateScores.length === 0 && <Notice tone="ok">No late scores are left.</Notice>}
      {lateScores.map(renderScore)}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
