import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import Skeleton from './Skeleton';

interface SkeletonListProps {
  count?: number;
  /** `rows` is for use inside a flush card. */
  variant?: 'cards' | 'rows';
}

export default function SkeletonList({
  count = 4,
  variant = 'cards',
}: SkeletonListProps): ReactElement {
  const Container = variant === 'cards' ? Card : View;

  return (
    <Column gap={variant === 'cards' ? 'md' : undefined}>
      {Array.from({ length: count }, (_, index) => (
        <Container key={index} style={variant === 'rows' && styles.row}>
          <Row gap="md">
            <Skeleton width={36} height={36} radius="pill" />
            <Column flex={1} gap="sm">
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
              <Skeleton width="35%" height={10} />
            </Column>
            <Skeleton width={32} height={24} />
          </Row>
        </Container>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
