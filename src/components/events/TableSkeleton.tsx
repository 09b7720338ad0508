import type { ReactElement } from 'react';

import { Card, SkeletonList } from '@/components/common';

export default function TableSkeleton(): ReactElement {
  return (
    <Card isFlush>
      <SkeletonList variant="rows" count={8} />
    </Card>
  );
}
