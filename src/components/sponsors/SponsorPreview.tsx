import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Sponsor } from '@/api/generated';
import { Column, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import SponsorLogo from './SponsorLogo';

interface SponsorPreviewProps {
  /** Undefined before the upload. Its space is reserved, so that the controls below do not move. */
  logo: Sponsor['logo'] | undefined;
  isOnLeaderboard: boolean;
  /** Empty without a hole. */
  holeTitle: string;
}

/** The logo at the size and on the surfaces where golfers see it. */
export default function SponsorPreview({
  logo,
  isOnLeaderboard,
  holeTitle,
}: SponsorPreviewProps): ReactElement {
  const { colors } = useAppTheme();

  function renderPlacement(title: string, isOnBrand: boolean): ReactElement {
    const backgroundColor = isOnBrand ? colors.brand : colors.background;
    return (
      <Row justify="space-between" style={[styles.placement, { backgroundColor }]}>
        <Text variant="titleLarge" color={isOnBrand ? 'onBrand' : 'onSurface'} style={styles.title}>
          {title}
        </Text>
        {logo ? (
          <SponsorLogo sponsor={{ name: 'Logo', logo }} isOnBrand={isOnBrand} />
        ) : (
          <Text variant="bodySmall" color={isOnBrand ? 'onBrandVariant' : 'onSurfaceVariant'}>
            Your logo
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Column role="group" aria-label="Preview" gap="xs">
      <Text variant="labelMedium" color="onSurfaceVariant">
        What golfers see
      </Text>
      {(holeTitle !== '' || !isOnLeaderboard) && renderPlacement(holeTitle || 'Hole view', true)}
      {isOnLeaderboard && renderPlacement('Leaderboard', true)}
      {renderPlacement('Round summary', false)}
    </Column>
  );
}

const styles = StyleSheet.create({
  placement: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  title: { flexShrink: 1 },
});
