import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text, Touchable, useBreakpoint } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';
import { formatNumber, joinDetails } from '@/utils';

interface PageTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export default function PageTabs<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: PageTabsProps<Key>): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useBreakpoint() === 'compact';
  const scrollView = useRef<ScrollView>(null);
  const isInLastHalf = tabs.findIndex(({ key }) => key === activeKey) >= tabs.length / 2;

  // Keeps the active tab in view when the tabs overflow.
  useEffect(() => {
    if (isInLastHalf) scrollView.current?.scrollToEnd({ animated: false });
    else scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [isInLastHalf, isCompact]);

  return (
    <View style={[styles.container, { borderColor: colors.outlineVariant }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        contentContainerStyle={styles.tabs}
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map(({ key, label, count }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === activeKey}
            isTabStop={key === activeKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, isCompact && styles.compactTab]}
          >
            <Text variant="titleSmall" color={key === activeKey ? 'onSurface' : 'onSurfaceVariant'}>
              {joinDetails(label, count !== undefined && formatNumber(count))}
            </Text>
            {key === activeKey && (
              <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
            )}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  compactTab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  indicator: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
  },
});
