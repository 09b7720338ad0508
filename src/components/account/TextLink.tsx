import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { Strong, Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

interface TextLinkProps {
  /** Leads up to the link: "New here?" */
  prefix: string;
  label: string;
  onPress: () => void;
}

export default function TextLink({ prefix, label, onPress }: TextLinkProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text color="onSurfaceVariant" align="center">
        {prefix}{' '}
        <NativeText style={{ color: colors.primary }}>
          <Strong>{label}</Strong>
        </NativeText>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
