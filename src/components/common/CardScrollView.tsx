import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface CardScrollViewProps {
  maxWidth?: number;
  children: ReactNode;
}

/** Scrolls a column of cards below a page's fixed header. */
export default function CardScrollView({ maxWidth, children }: CardScrollViewProps): ReactElement {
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
