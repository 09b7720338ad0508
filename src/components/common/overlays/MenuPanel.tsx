import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/theme';

import Text from '../Text';
import { useBreakpoint } from '../useBreakpoint';
import Backdrop from './Backdrop';
import MenuRow, { type MenuItem } from './MenuRow';
import Overlay from './Overlay';
import { calculatePopoverPosition } from './popoverPosition';

interface MenuPanelProps {
  label: string;
  items: MenuItem[];
  /** Undefined until the anchor has been measured. */
  anchorFrame: LayoutRectangle | undefined;
  onDismiss: () => void;
}

/** `items` can change during a press. Keyed by index, the pressed row would run another item's `onPress`. */
function getItemKey({ label }: MenuItem, precedingItems: MenuItem[]): string {
  return `${label} ${precedingItems.filter((item) => item.label === label).length}`;
}

/** A bottom sheet on a phone, and a popover at the anchor on wider screens. */
export default function MenuPanel({
  label,
  items,
  anchorFrame,
  onDismiss,
}: MenuPanelProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSheet = useBreakpoint() === 'compact';
  const positionStyle = isSheet
    ? [styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]
    : [
        styles.popover,
        anchorFrame ? calculatePopoverPosition(anchorFrame, windowSize) : styles.hidden,
      ];

  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <View
        style={[
          positionStyle,
          { backgroundColor: colors.elevation.level2, boxShadow: shadows.raised },
        ]}
      >
        {isSheet && (
          <Text variant="headlineSmall" headingLevel={2} numberOfLines={2} style={styles.title}>
            {label}
          </Text>
        )}
        <ScrollView role="menu" alwaysBounceVertical={false} contentContainerStyle={styles.items}>
          {items.map((item, index) => (
            <MenuRow
              key={getItemKey(item, items.slice(0, index))}
              {...item}
              onPress={() => selectItem(item)}
            />
          ))}
        </ScrollView>
      </View>
      <Backdrop isDimmed={isSheet} onPress={onDismiss} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  popover: { position: 'absolute', borderRadius: radii.card },
  hidden: { opacity: 0 },
  title: { marginHorizontal: spacing.xl, marginTop: spacing.xl },
  items: { padding: spacing.sm },
});
