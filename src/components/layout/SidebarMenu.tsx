import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Menu, Text, Touchable, type MenuItem } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

export interface SidebarMenuContent {
  title: string;
  subtitle: string;
  items: MenuItem[];
}

interface SidebarMenuProps extends SidebarMenuContent {
  label: string;
  leading?: ReactNode;
  /** The text that `leading` shows. Voice control needs it in the button's name. */
  leadingText?: string;
  /** Shows only `leading`. */
  isRail: boolean;
}

export default function SidebarMenu({
  label,
  title,
  subtitle,
  items,
  leading,
  leadingText,
  isRail,
}: SidebarMenuProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Menu
      label={label}
      items={items}
      renderAnchor={(openMenu) => (
        <Touchable
          aria-label={`${label}: ${compact([leadingText, title, subtitle]).join(', ')}`}
          overlayColor={colors.onBrand}
          onPress={openMenu}
          style={[styles.anchor, { backgroundColor: colors.brandDeep }]}
        >
          {leading}
          {!isRail && (
            <>
              <Column flex={1}>
                <Text variant="titleSmall" color="onBrand" numberOfLines={1}>
                  {title}
                </Text>
                <Text variant="bodySmall" color="onBrandVariant" numberOfLines={1}>
                  {subtitle}
                </Text>
              </Column>
              <Icon name="unfold-more-horizontal" size={18} color={colors.onBrandVariant} />
            </>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  anchor: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.banner,
  },
});
