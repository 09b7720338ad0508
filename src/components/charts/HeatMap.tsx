import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useBreakpoint } from '@/components/common';
import { useAppTheme } from '@/theme';

import ChartFigure from './ChartFigure';
import ChartTarget from './ChartTarget';

export interface HeatCell {
  key: string;
  /** An index into the theme's `chart.heat`; null for a cell without a value. */
  level: number | null;
  text: string;
  description: string;
}

export interface HeatGrid {
  rowLabels: string[];
  columnLabels: string[];
  rows: HeatCell[][];
}

interface HeatMapProps {
  label: string;
  caption: string;
  /** The text alternative. A list of every cell would be too long to listen to. */
  descriptions: string[];
  grid: HeatGrid;
}

const CELL_GAP = 3;
const ROW_HEIGHT = 28;
/** On a wide screen the rows share the card's height. */
const MIN_FILLING_ROW_HEIGHT = 20;
const ROW_LABEL_WIDTH = 44;

export default function HeatMap({ caption, grid, ...figureProps }: HeatMapProps): ReactElement {
  const { chart, colors } = useAppTheme();
  const minHeight = useBreakpoint() === 'expanded' ? MIN_FILLING_ROW_HEIGHT : ROW_HEIGHT;
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedCell = grid.rows.flat().find(({ key }) => key === selectedKey);

  function renderCell({ key, level, text }: HeatCell): ReactElement {
    const heat = level === null ? undefined : chart.heat[level];
    const borderColor =
      key === selectedKey ? colors.onSurface : (heat?.fill ?? colors.outlineVariant);
    return (
      <ChartTarget
        key={key}
        dataKey={key}
        onSelect={setSelectedKey}
        style={[styles.cell, { backgroundColor: heat?.fill, borderColor }]}
      >
        <Text
          variant="figureSmall"
          allowFontScaling={false}
          style={{ color: heat?.text ?? colors.onSurfaceVariant }}
        >
          {text}
        </Text>
      </ChartTarget>
    );
  }

  return (
    <ChartFigure {...figureProps} caption={selectedCell?.description ?? caption}>
      <View style={styles.columnLabels}>
        {grid.columnLabels.map((columnLabel, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            allowFontScaling={false}
            style={styles.columnLabel}
          >
            {columnLabel}
          </Text>
        ))}
      </View>
      {grid.rowLabels.map((rowLabel, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { minHeight }]}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
            style={styles.rowLabel}
          >
            {rowLabel}
          </Text>
          {grid.rows[rowIndex]?.map(renderCell)}
        </View>
      ))}
    </ChartFigure>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: CELL_GAP,
    maxHeight: 56,
    marginBottom: CELL_GAP,
  },
  rowLabel: { width: ROW_LABEL_WIDTH, alignSelf: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
  columnLabels: {
    flexDirection: 'row',
    gap: CELL_GAP,
    marginLeft: ROW_LABEL_WIDTH + CELL_GAP,
    marginBottom: CELL_GAP,
  },
  columnLabel: { flex: 1 },
});
