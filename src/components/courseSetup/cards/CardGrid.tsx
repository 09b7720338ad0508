import { HOLES_PER_NINE, listNineHoles } from '@fairpace/domain';
import { range, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import FieldMessage from '@/components/forms/inputs/FieldMessage';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';
import { formatNumber } from '@/utils';

import CardInput from './CardInput';
import type { CardRow, CellEdit } from './cardRows';

interface CardGridProps {
  title: string;
  nineIndex: number;
  rows: CardRow[];
  onEdit: (edit: CellEdit) => void;
}

const TOTAL_TITLES = ['Out', 'In'];

/** One nine as it is printed: the holes run across, so Tab follows a row of the card. */
export default function CardGrid({ title, nineIndex, rows, onEdit }: CardGridProps): ReactElement {
  const { colors } = useAppTheme();
  const firstIndex = nineIndex * HOLES_PER_NINE;
  const errorMessage = rows
    .flatMap(({ cells }) => listNineHoles(cells, nineIndex))
    .find((cell) => cell.errorMessage)?.errorMessage;

  function renderRow({ name, title: rowTitle, cells }: CardRow): ReactElement {
    const nineCells = listNineHoles(cells, nineIndex);
    const total = sumBy(nineCells, ({ value, fallback }) => (value ?? fallback) || 0);
    return (
      <Row key={name} gap="xs">
        <Text variant="labelMedium" color="onSurfaceVariant" style={styles.rowTitle}>
          {rowTitle}
        </Text>
        {nineCells.map((cell, index) => (
          <CardInput
            key={index}
            label={`${rowTitle} of hole ${firstIndex + index + 1}`}
            isLabelHidden
            value={cell.value}
            placeholder={String(cell.fallback || '')}
            aria-invalid={cell.errorMessage !== undefined}
            onChange={(values) => onEdit({ rowName: name, holeIndex: firstIndex + index, values })}
            style={styles.cell}
            contentStyle={styles.input}
            outlineStyle={
              cell.errorMessage !== undefined && { borderColor: colors.error, borderWidth: 2 }
            }
          />
        ))}
        <Text variant="titleLarge" align="center" style={styles.cell}>
          {name !== 'strokeIndex' && total > 0 ? formatNumber(total) : ''}
        </Text>
      </Row>
    );
  }

  return (
    <Column role="group" aria-label={title}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <Column gap="xs" flex={1}>
          <Row gap="xs">
            <Text variant="titleSmall" numberOfLines={1} style={styles.rowTitle}>
              {title}
            </Text>
            {[
              ...range(firstIndex + 1, firstIndex + HOLES_PER_NINE + 1),
              TOTAL_TITLES[nineIndex],
            ].map((heading) => (
              <Text key={heading} variant="titleLarge" align="center" style={styles.cell}>
                {heading}
              </Text>
            ))}
          </Row>
          {rows.map(renderRow)}
        </Column>
      </ScrollView>
      <FieldMessage errorMessage={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, minWidth: 720 },
  rowTitle: { width: 96 },
  cell: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  input: { paddingLeft: spacing.xs, paddingRight: spacing.xs, textAlign: 'center' },
});
