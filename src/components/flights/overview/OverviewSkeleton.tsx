import type { ReactElement } from 'react';

import { Column, Skeleton, SkeletonList, SkeletonTiles, useBreakpoint } from '@/components/common';

import OverviewPanes from './OverviewPanes';
import { COMPACT_TILE_WIDTH } from './SummaryTiles';

export default function OverviewSkeleton(): ReactElement {
  const isCompact = useBreakpoint() === 'compact';

  return (
    <Column flex={1} gap="md">
      {isCompact ? (
        <SkeletonTiles count={3} minTileWidth={COMPACT_TILE_WIDTH} />
      ) : (
        <SkeletonTiles />
      )}
      <OverviewPanes list={<SkeletonList count={9} variant="rows" />} map={<Skeleton flex={1} />} />
    </Column>
  );
}
