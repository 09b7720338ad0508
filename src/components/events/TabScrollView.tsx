import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface TabScrollViewProps {
  maxWidth?: number;
  children: ReactNode;
}

/** Scrolls a tab's cards below the fixed header. */
export default function TabScrollView({ maxWidth, children }: TabScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={cardListStyles.list}
      contentContainerStyle={[cardListStyles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

/** The list extends past its cards, so that it does not clip their shadows. */
export const cardListStyles = StyleSheet.create({
  list: { margin: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.sm },
});
