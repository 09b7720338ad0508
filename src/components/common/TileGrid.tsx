import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useLayoutWidth } from './useLayoutWidth';

interface TileGridProps {
  minTileWidth?: number;
  children: ReactNode;
}

const GAP = spacing.md;

/** Equal columns in balanced rows: four tiles wrap as 2 + 2, never as 3 + 1. */
export default function TileGrid({ minTileWidth = 156, children }: TileGridProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const tiles = Children.toArray(children).filter(isValidElement);
  const maxColumnCount = Math.max(1, Math.floor(width / (minTileWidth + GAP)));
  const rowCount = Math.ceil(tiles.length / maxColumnCount);
  const columnCount = Math.ceil(tiles.length / rowCount);
  // Rounded down, so that floating-point error cannot wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
