import type { ReactElement } from 'react';

import { Card, Column, Skeleton, SkeletonTiles } from '@/components/common';

import CardPair from './CardPair';

interface ChartsSkeletonProps {
  widthRatio?: number;
}

export default function ChartsSkeleton({ widthRatio }: ChartsSkeletonProps): ReactElement {
  const card = (
    <Card>
      <Skeleton width="40%" height={20} />
      <Skeleton height={248} />
    </Card>
  );
  const pair = (
    <CardPair widthRatio={widthRatio}>
      {card}
      {card}
    </CardPair>
  );
  return (
    <Column gap="md">
      <SkeletonTiles />
      {pair}
      {pair}
    </Column>
  );
}
