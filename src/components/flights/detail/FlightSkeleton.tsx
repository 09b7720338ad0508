import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card, Row, Skeleton, useBreakpoint } from '@/components/common';

import { pageStyles } from './FlightPage';

const FIGURE_COUNT = 4;

export default function FlightSkeleton(): ReactElement {
  const isCompact = useBreakpoint() === 'compact';

  return (
    <Row flex={1} gap="md" align="stretch">
      <Card style={pageStyles.fill}>
        <Skeleton width="70%" />
        <Row gap="xl">
          {range(FIGURE_COUNT).map((index) => (
            <Skeleton key={index} flex={1} height={44} />
          ))}
        </Row>
        <Skeleton height={56} radius="field" />
        <Skeleton height={96} radius="field" />
      </Card>
      {!isCompact && (
        <Card style={pageStyles.messages}>
          <Skeleton width="35%" height={24} />
          <Skeleton width="70%" height={36} radius="banner" />
        </Card>
      )}
    </Row>
  );
}
