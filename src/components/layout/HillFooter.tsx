import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Hills } from '@/components/brand';
import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import HillFooterTab from './HillFooterTab';
import type { NavigationItem } from './navigationItem';

interface HillFooterProps<Key extends string> {
  /** Half of the tabs are on each side of the main button. */
  tabs: NavigationItem<Key>[];
  activeKey: Key | undefined;
  onSelect: (key: Key) => void;
  mainAction: { label: string; icon: IconName; onPress: () => void };
}

const BUTTON_SIZE = 80;
const TAB_HEIGHT = 56;
const HILLS_HEIGHT = 28;
const HEIGHT_ABOVE_TABS = 32;

/** The height that the footer covers, from the top of its main button to the screen's edge. */
export function useHillFooterHeight(): number {
  return HEIGHT_ABOVE_TABS + TAB_HEIGHT + Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Overlays the bottom of its parent. */
export default function HillFooter<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  mainAction,
}: HillFooterProps<Key>): ReactElement {
  const { colors, shadows } = useAppTheme();
  const height = useHillFooterHeight();
  const middleIndex = Math.ceil(tabs.length / 2);
  const tabElements = tabs.map((tab) => (
    <HillFooterTab
      key={tab.key}
      tab={tab}
      isActive={tab.key === activeKey}
      onPress={() => onSelect(tab.key)}
    />
  ));

  return (
    <View role="navigation" style={[styles.footer, { height }]}>
      <Hills variant="footer" height={HILLS_HEIGHT + 1} style={styles.hills} />
      <View style={[styles.bar, { backgroundColor: colors.brand }]} />
      <View style={styles.tabs}>{tabElements.slice(0, middleIndex)}</View>
      <Touchable
        aria-label={mainAction.label}
        overlayColor={colors.brand}
        onPress={mainAction.onPress}
        style={[styles.button, { backgroundColor: colors.fixedLight, boxShadow: shadows.raised }]}
      >
        <Icon name={mainAction.icon} size={26} color={colors.brand} />
        <Text
          variant="labelSmall"
          color="brand"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.buttonLabel}
        >
          {mainAction.label}
        </Text>
      </Touchable>
      <View style={styles.tabs}>{tabElements.slice(middleIndex)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  hills: { position: 'absolute', left: 0, right: 0, top: HEIGHT_ABOVE_TABS - HILLS_HEIGHT },
  bar: { position: 'absolute', left: 0, right: 0, top: HEIGHT_ABOVE_TABS, bottom: 0 },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    height: TAB_HEIGHT,
    marginTop: HEIGHT_ABOVE_TABS,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  buttonLabel: { lineHeight: 14 },
});
