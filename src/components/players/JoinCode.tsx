import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/common';
import { spacing } from '@/theme';

interface JoinCodeProps {
  label: string;
  code: string;
}

/** For a brand surface. The code is large enough to read from a playing partner's hand. */
export default function JoinCode({ label, code }: JoinCodeProps): ReactElement {
  return (
    <Column align="center">
      <Text variant="overline" color="accent">
        {label}
      </Text>
      <Text
        selectable
        variant="displayMedium"
        color="onBrand"
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {code}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The padding balances the letter spacing after the last character.
  code: { letterSpacing: spacing.sm, paddingLeft: spacing.sm },
});
