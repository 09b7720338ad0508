import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, SectionHeading, useBreakpoint } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

interface ConsolePageProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons and chips beside the title. They wrap below it on a narrow screen. */
  actions?: ReactNode;
  /** Keeps the header to one row, with a smaller title. `actions` must fit beside it. */
  isHeaderCompact?: boolean;
  /** `fixed` gives the content the remaining height, for maps and virtualised lists. */
  layout?: 'scroll' | 'fixed';
  children: ReactNode;
}

export default function ConsolePage({
  title,
  subtitle,
  onBack,
  actions,
  isHeaderCompact,
  layout = 'scroll',
  children,
}: ConsolePageProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = [styles.page, { backgroundColor: colors.background }];
  const contentStyle = [
    styles.content,
    {
      paddingHorizontal: useBreakpoint() === 'compact' ? spacing.lg : spacing.xl,
      paddingBottom: insets.bottom + spacing.lg,
    },
  ];
  const content = (
    <>
      <Row gap="xs" align="flex-start">
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} style={styles.back} />
        )}
        <SectionHeading
          level={1}
          title={title}
          subtitle={subtitle}
          trailing={actions}
          isCompact={isHeaderCompact}
          style={styles.heading}
        />
      </Row>
      {children}
    </>
  );

  if (layout === 'fixed') return <View style={[pageStyle, contentStyle]}>{content}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={pageStyle}
      contentContainerStyle={contentStyle}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
  back: { marginLeft: -spacing.md },
  heading: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
});
