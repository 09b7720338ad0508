import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface ThreadScrollViewProps {
  /** The view scrolls to its end for each new id. Without one, it stays where it is. */
  latestMessageId: string | undefined;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills its parent, and keeps the latest message in view, also when the keyboard opens. */
export default function ThreadScrollView({
  latestMessageId,
  contentStyle,
  children,
}: ThreadScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const revealedMessageId = useRef<string>(undefined);

  function revealLatestMessage(): void {
    revealedMessageId.current = latestMessageId;
    if (latestMessageId !== undefined) scrollView.current?.scrollToEnd({ animated: false });
  }

  function handleContentSizeChange(): void {
    if (revealedMessageId.current !== latestMessageId) revealLatestMessage();
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealLatestMessage}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
