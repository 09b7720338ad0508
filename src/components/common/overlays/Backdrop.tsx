import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAppTheme } from '@/theme';

import { useDoubleTapGuard } from '../controls/useDoubleTapGuard';

interface BackdropProps {
  onPress: () => void;
  isDimmed?: boolean;
}

/** Closes a menu on a press outside it. Render it last, so that the menu receives focus first. */
export default function Backdrop({ onPress, isDimmed = true }: BackdropProps): ReactElement {
  const { colors } = useAppTheme();
  const acceptPress = useDoubleTapGuard();

  return (
    <Pressable
      role="button"
      aria-label="Close menu"
      onPress={(event) => {
        if (acceptPress(event)) onPress();
      }}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        isDimmed && { backgroundColor: colors.backdrop },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { zIndex: -1, cursor: 'auto' },
});
