import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape, Wordmark } from '@/components/brand';
import { Column, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

interface AuthHeroProps {
  /** `large` is a full-height pane beside the form; the others are above it. */
  size: 'small' | 'medium' | 'large';
  tagline: string;
}

const WORDMARK_SIZES = { small: 36, medium: 50, large: 64 };
const LANDSCAPE_HEIGHTS = { small: 68, medium: 124, large: 240 };

export default function AuthHero({ size, tagline }: AuthHeroProps): ReactElement {
  const { colors } = useAppTheme();
  const isPane = size === 'large';

  return (
    <View style={[isPane && styles.pane, { backgroundColor: colors.brand }]}>
      <Column gap="sm" style={[styles.text, styles[size]]}>
        <Wordmark size={WORDMARK_SIZES[size]} isOnBrand />
        <Text variant={size === 'small' ? 'bodyMedium' : 'tagline'} color="onBrandVariant">
          {tagline}
        </Text>
      </Column>
      <Landscape variant={isPane ? 'landscape' : 'hero'} height={LANDSCAPE_HEIGHTS[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  text: { paddingHorizontal: spacing.xxl },
  small: { paddingTop: spacing.xl },
  medium: { paddingTop: 52, paddingBottom: spacing.xxl },
  large: { flex: 1, justifyContent: 'center', paddingHorizontal: '12%' },
});
