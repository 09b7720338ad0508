import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text, TileGrid, useBreakpoint } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { spacing } from '@/theme';

import SetupMethodCard from './SetupMethodCard';

interface SetupMethodsProps {
  onImport: () => void;
  /** Walking and drawing both start on the map. */
  onStart: () => void;
}

export default function SetupMethods({ onImport, onStart }: SetupMethodsProps): ReactElement {
  const { browser, locator } = useServices();
  const titleVariant = useBreakpoint() === 'compact' ? 'headlineSmall' : 'displaySmall';
  const importCard = (
    <SetupMethodCard
      method="import"
      title="Import a file"
      effort="About 5 minutes"
      description="Many courses are already mapped on OpenStreetMap. One file brings in the holes, greens, fairways and hazards."
      action={browser && { label: 'Import a file', onPress: onImport }}
      requirement="Needs a computer"
    />
  );

  return (
    <Column gap="xxl" style={styles.page}>
      <Column gap="xs">
        <Text variant={titleVariant} headingLevel={2} align="center">
          Put your course on the map
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          Each hole needs only a tee, a green, a par and a stroke index. You can mix the three ways.
        </Text>
      </Column>
      <TileGrid minTileWidth={210}>
        {browser && importCard}
        <SetupMethodCard
          method="walk"
          title="Walk the course"
          effort="One lap"
          description="With the phone app, tap “Use my position” on each tee and in the middle of each green. It also works where there is no signal."
          action={locator && { label: 'Start walking', onPress: onStart }}
          requirement="Needs the phone app"
        />
        <SetupMethodCard
          method="draw"
          title="Draw it"
          effort="Two points a hole"
          description="Place each tee and green on the map, or paste their coordinates. Add fairways and hazards whenever you like."
          action={{ label: 'Start drawing', variant: 'outlined', onPress: onStart }}
        />
        {!browser && importCard}
      </TileGrid>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingBottom: 2 * spacing.xxxl,
  },
});
