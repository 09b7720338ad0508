import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, useBreakpoint } from '@/components/common';
import { spacing } from '@/theme';

interface MapPanesProps {
  toolbar: ReactNode;
  map: ReactNode;
  panel: ReactNode;
}

/** The panel is beside the map on a wide screen, and below it otherwise. Render it in a scroll view. */
export default function MapPanes({ toolbar, map, panel }: MapPanesProps): ReactElement {
  const breakpoint = useBreakpoint();
  const isExpanded = breakpoint === 'expanded';
  const mapCard = (
    <Card key="map" isFlush style={isExpanded && styles.expanded}>
      {toolbar}
      <View style={styles[breakpoint]}>{map}</View>
    </Card>
  );
  const panelCard = (
    <Card key="panel" isFlush style={isExpanded && styles.panel}>
      <ScrollView scrollEnabled={isExpanded} keyboardShouldPersistTaps="handled">
        {panel}
      </ScrollView>
    </Card>
  );

  // The keys keep the map mounted when a tablet is rotated.
  return (
    <View style={[styles.panes, isExpanded && styles.row]}>
      {isExpanded ? [panelCard, mapCard] : [mapCard, panelCard]}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { gap: spacing.md },
  row: { flexDirection: 'row', flexGrow: 1, flexBasis: 400 },
  panel: { width: 336 },
  compact: { height: 320 },
  medium: { height: 520 },
  expanded: { flex: 1 },
});
