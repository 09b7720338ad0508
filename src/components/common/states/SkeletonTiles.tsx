import type { ReactElement } from 'react';

import Card from '../Card';
import TileGrid from '../TileGrid';
import Skeleton from './Skeleton';

interface SkeletonTilesProps {
  count?: number;
  minTileWidth?: number;
}

export default function SkeletonTiles({
  count = 4,
  minTileWidth,
}: SkeletonTilesProps): ReactElement {
  return (
    <TileGrid minTileWidth={minTileWidth}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" height={10} />
          <Skeleton width="65%" height={28} />
        </Card>
      ))}
    </TileGrid>
  );
}
