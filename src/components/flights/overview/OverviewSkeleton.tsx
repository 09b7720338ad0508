import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Skeleton, SkeletonList, SkeletonTiles, useBreakpoint } from '@/components/common';

import OverviewPanes from './OverviewPanes';
import { COMPACT_TILE_WIDTH } from './SummaryTiles';

export default function OverviewSkeleton(): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  // Absolute, so that the rows are clipped on a short screen instead of making it taller.
  const list = (
    <View style={StyleSheet.absoluteFill}>
      <SkeletonList count={9} variant="rows" />
    </View>
  );

  return (
    <Column flex={1} gap="md">
      {isCompact ? (
        <SkeletonTiles count={3} minTileWidth={COMPACT_TILE_WIDTH} />
      ) : (
        <SkeletonTiles />
      )}
      <OverviewPanes list={list} map={<Skeleton flex={1} />} />
    </Column>
  );
}
