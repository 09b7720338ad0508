import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInsetContext } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import { useHillFooterHeight } from './HillFooter';
import HillHeader from './HillHeader';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /**
   * `scroll` pads and scrolls the content. `fixed` gives it the area above the footer, unpadded.
   * `fullBleed` extends it under the footer and provides that height in `BottomInsetContext`.
   */
  layout?: 'scroll' | 'fixed' | 'fullBleed';
  /** The content of a tall header with hills, at the top of a `scroll` layout. */
  hero?: ReactNode;
  hasHillFooter?: boolean;
  /** The main actions, pinned below the content and above the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
}

const MAX_CONTENT_WIDTH = 640;

export default function Screen({
  title,
  layout = 'scroll',
  hero,
  hasHillFooter = false,
  actions,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hillFooterHeight = useHillFooterHeight();
  const bottomInset = hasHillFooter ? hillFooterHeight : insets.bottom;
  const contentInset = actions ? 0 : bottomInset;

  return (
    // The keyboard covers the bottom inset, so the offset subtracts it from the added padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={actions || layout === 'fixed' ? -bottomInset : 0}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {title === undefined ? (
        <View
          style={{ height: insets.top, backgroundColor: hero ? colors.brand : colors.background }}
        />
      ) : (
        <ScreenHeader title={title} {...headerProps} />
      )}
      {layout === 'scroll' && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, { paddingBottom: contentInset }]}
        >
          {Boolean(hero) && <HillHeader>{hero}</HillHeader>}
          <View style={[styles.column, styles.grow]}>{children}</View>
        </ScrollView>
      )}
      {layout === 'fixed' && (
        <View style={[styles.fill, { marginBottom: contentInset }]}>{children}</View>
      )}
      {layout === 'fullBleed' && (
        <View style={styles.fill}>
          <BottomInsetContext value={contentInset}>{children}</BottomInsetContext>
        </View>
      )}
      {Boolean(actions) && (
        <View style={[styles.column, styles.actions, { marginBottom: bottomInset }]}>
          {actions}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  actions: { gap: spacing.sm, paddingVertical: spacing.md },
});
