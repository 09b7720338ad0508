import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Hole } from '@/api/generated';
import { Dialog, Row, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatHoleName, formatHoleTitle } from '@/utils';

interface HoleGridDialogProps {
  /** In playing order. */
  holes: Hole[];
  currentHole: Hole;
  onSelect: (holeNumber: number) => void;
  onDismiss: () => void;
}

export default function HoleGridDialog({
  holes,
  currentHole,
  onSelect,
  onDismiss,
}: HoleGridDialogProps): ReactElement {
  const { colors } = useAppTheme();

  function renderHole({ number, label, par }: Hole): ReactElement {
    const isCurrent = number === currentHole.number;
    const backgroundColor = isCurrent ? colors.primary : colors.surfaceVariant;
    return (
      <Touchable
        key={number}
        aria-label={`${formatHoleTitle(label)}, par ${par}`}
        isCurrent={isCurrent}
        onPress={() => {
          onDismiss();
          onSelect(number);
        }}
        style={[styles.cell, { backgroundColor }]}
      >
        <Text variant="headlineSmall" align="center" color={isCurrent ? 'onPrimary' : 'onSurface'}>
          {label}
        </Text>
        <Text variant="caption" color={isCurrent ? 'onPrimary' : 'onSurfaceVariant'}>
          Par {par}
        </Text>
      </Touchable>
    );
  }

  return (
    <Dialog
      title="All holes"
      description={`Your flight stays on ${formatHoleName(currentHole.label)} while you look.`}
      onDismiss={onDismiss}
    >
      <Row wrap>{holes.map(renderHole)}</Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
