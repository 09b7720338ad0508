import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, useBreakpoint } from '@/components/common';

interface CardPairProps {
  /** The width of the first card, as a multiple of the second's. */
  widthRatio?: number;
  children: [ReactElement, ReactElement];
}

/** The `widthRatio` of a chart beside a list. */
export const CHART_WIDTH_RATIO = 2.2;

/** Two cards: side by side and filling the page on a wide screen, otherwise stacked. */
export default function CardPair({
  widthRatio = 1,
  children: [first, second],
}: CardPairProps): ReactElement {
  if (useBreakpoint() !== 'expanded')
    return (
      <Column gap="md">
        {first}
        {second}
      </Column>
    );
  return (
    <Row gap="md" align="stretch" style={pairStyles.card}>
      <Column flex={widthRatio}>{first}</Column>
      <Column flex={1}>{second}</Column>
    </Row>
  );
}

/** Lets a card fill the height of its pair. */
export const pairStyles = StyleSheet.create({
  card: { flexGrow: 1 },
});
