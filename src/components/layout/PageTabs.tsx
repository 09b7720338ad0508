import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';
import { joinDetails } from '@/utils';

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

  return (
    <View style={[styles.container, { borderColor: colors.outlineVariant }]}>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
        {tabs.map(({ key, label, count }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === activeKey}
            isTabStop={key === activeKey}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Text variant="titleSmall" color={key === activeKey ? 'onSurface' : 'onSurfaceVariant'}>
              {joinDetails(label, count?.toString())}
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
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  indicator: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
  },
});
