import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRanking } from '@/api/generated';
import { Column, Figure, Row, Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import { findOwnStanding, formatOwnPosition } from './challengeWording';

interface ResultHeadingProps {
  value: string | number;
  unit: string;
  description: string;
  /** Adds the golfer's position. */
  ranking?: EventRanking;
}

export default function ResultHeading({
  value,
  unit,
  description,
  ranking,
}: ResultHeadingProps): ReactElement {
  const { tones } = useAppTheme();
  const standing = findOwnStanding(ranking);
  const isRanked = standing?.position !== null;
  const { solid, onSolid } = isRanked ? tones.leader : tones.neutral;

  return (
    <Row>
      <Column flex={1}>
        <Figure variant="displayMedium" value={value} unit={unit} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      </Column>
      {ranking && standing && (
        <Column accessible align="center" style={[styles.position, { backgroundColor: solid }]}>
          <Text variant="headlineMedium" style={{ color: onSolid }}>
            {formatOwnPosition(standing)}
          </Text>
          {isRanked && (
            <Text
              variant="labelSmall"
              style={{ color: onSolid }}
            >{`of ${ranking.rankedCount}`}</Text>
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  position: {
    minWidth: 64,
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
