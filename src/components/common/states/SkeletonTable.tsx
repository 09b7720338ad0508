import type { ReactElement } from 'react';

import Card from '../Card';
import SkeletonList from './SkeletonList';

export default function SkeletonTable(): ReactElement {
  return (
    <Card isFlush>
      <SkeletonList variant="rows" count={8} />
    </Card>
  );
}
