import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

interface DialogBodyProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls a dialog's content, between two lines that appear when the content overflows. */
export default function DialogBody({ contentStyle, children }: DialogBodyProps): ReactElement {
  const { colors } = useAppTheme();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > visibleHeight;

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.body, { borderColor: isOverflowing ? colors.outline : colors.surface }]}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: spacing.sm, borderTopWidth: 1, borderBottomWidth: 1 },
});
