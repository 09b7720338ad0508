import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface TabContentProps {
  /** Scrolls under the page's header, so that Save stays in view. */
  isScrollable: boolean;
  children: ReactNode;
}

export default function TabContent({ isScrollable, children }: TabContentProps): ReactNode {
  if (!isScrollable) return children;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margin and the padding leave room for the cards' shadows.
  viewport: { margin: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.sm },
});
