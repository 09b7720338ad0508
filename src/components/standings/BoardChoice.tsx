import { uniq, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Board } from '@/api/generated';
import { FilterChip, Row } from '@/components/common';
import { spacing } from '@/theme';

interface BoardChoiceProps {
  boards: Board[];
  boardIndex: number;
  onChange: (boardIndex: number) => void;
}

/** Chooses a division, and gross or net. */
export default function BoardChoice({
  boards,
  boardIndex,
  onChange,
}: BoardChoiceProps): ReactElement | null {
  const selected = boards[boardIndex];
  if (!selected || boards.length === 1) return null;
  const divisions = uniq(boards.map(({ division }) => division));
  const bases = uniq(boards.map(({ basis }) => basis));

  function renderChip(label: string, { division, basis }: Board): ReactElement {
    const index = boards.findIndex((board) => board.division === division && board.basis === basis);
    return (
      <FilterChip
        key={label}
        label={label}
        isSelected={index === boardIndex}
        onPress={() => onChange(index)}
      />
    );
  }

  return (
    <Row wrap gap="lg" rowGap={0} justify="space-between" style={styles.row}>
      {divisions.length > 1 && (
        <Row wrap gap="md" rowGap={0} role="group" aria-label="Division" style={styles.group}>
          {divisions.map((division) =>
            renderChip(division ?? 'Overall', { ...selected, division }),
          )}
        </Row>
      )}
      {bases.length > 1 && (
        <Row gap="md" role="group" aria-label="Ranked by">
          {bases.map((basis) => renderChip(upperFirst(basis), { ...selected, basis }))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  group: { flexShrink: 1 },
});
