import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, useBreakpoint } from '@/components/common';
import { spacing } from '@/theme';

interface OverviewPanesProps {
  listHeader?: ReactNode;
  list: ReactNode;
  map: ReactNode;
  /** Shown on a wide screen only. */
  panel?: ReactNode;
  /** A phone has room for either the list or the map. */
  showsMapOnly?: boolean;
}

export default function OverviewPanes({
  listHeader,
  list,
  map,
  panel,
  showsMapOnly = false,
}: OverviewPanesProps): ReactElement {
  const breakpoint = useBreakpoint();
  const { width, height } = useWindowDimensions();

  if (breakpoint === 'compact') {
    return (
      <Card isFlush style={styles.fill}>
        {listHeader}
        {showsMapOnly ? map : list}
      </Card>
    );
  }

  const isStacked = breakpoint === 'medium' && height > width;
  return (
    <View style={[styles.panes, isStacked && styles.stacked]}>
      <Card isFlush style={isStacked ? styles.fill : styles.list}>
        {listHeader}
        {list}
      </Card>
      <Card isFlush style={styles.map}>
        {map}
      </Card>
      {breakpoint === 'expanded' && Boolean(panel) && (
        <Card isFlush style={styles.panel}>
          {panel}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column-reverse' },
  list: { width: 300 },
  map: { flex: 1.25 },
  panel: { width: 332 },
});
