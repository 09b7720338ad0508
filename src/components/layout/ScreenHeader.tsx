import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header does not scroll, so larger text would take its room from every screen's content. */
const MAX_FONT_SCALE = 1.15;

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading = onBack && (
    <IconButton icon="arrow-left" label="Back" variant="onBrand" onPress={onBack} />
  ),
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Row
      gap="xs"
      style={[
        styles.header,
        { backgroundColor: colors.brand, paddingTop: insets.top + spacing.sm },
      ]}
    >
      <StatusBar style="light" />
      {Boolean(leading) && <Row style={styles.leading}>{leading}</Row>}
      <Column flex={1} style={styles.titles}>
        <Text
          variant="headlineLarge"
          color="onBrand"
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text color="onBrandVariant" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xl, paddingRight: spacing.md, paddingBottom: spacing.sm },
  leading: { marginLeft: -spacing.lg },
  titles: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
