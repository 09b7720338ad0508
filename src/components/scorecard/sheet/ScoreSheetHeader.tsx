import type { CardHole } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { IconButton, Row, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { formatHoleTitle } from '@/utils';

interface ScoreSheetHeaderProps {
  /** In playing order. */
  holes: CardHole[];
  holeNumber: number;
  holeLabel: string;
  onHoleChange: (holeNumber: number) => void;
}

export default function ScoreSheetHeader({
  holes,
  holeNumber,
  holeLabel,
  onHoleChange,
}: ScoreSheetHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const index = holes.findIndex(({ number }) => number === holeNumber);
  const [previousHole, hole, nextHole] = [holes[index - 1], holes[index], holes[index + 1]];

  return (
    <Row gap="xs" style={styles.header}>
      <Text variant="headlineMedium" headingLevel={2} style={styles.title}>
        {formatHoleTitle(holeLabel)}
        {hole && (
          <NativeText style={{ color: colors.onSurfaceVariant }}>{` · Par ${hole.par}`}</NativeText>
        )}
      </Text>
      <IconButton
        icon="chevron-left"
        isRepeatable
        label="Score the previous hole"
        isDisabled={!previousHole}
        onPress={() => previousHole && onHoleChange(previousHole.number)}
      />
      <IconButton
        icon="chevron-right"
        isRepeatable
        label="Score the next hole"
        isDisabled={!nextHole}
        onPress={() => nextHole && onHoleChange(nextHole.number)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
