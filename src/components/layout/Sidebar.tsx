import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Hills, Logo, Wordmark } from '@/components/brand';
import { Avatar, Icon } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { getInitials } from '@/utils';

import type { NavigationItem } from './navigationItem';
import SidebarItem from './SidebarItem';
import SidebarMenu, { type SidebarMenuContent } from './SidebarMenu';

export interface SidebarContent<Key extends string> {
  items: NavigationItem<Key>[];
  activeKey: Key | undefined;
  onSelect: (key: Key) => void;
  /** The current course and club, with the others as items. */
  switcher?: SidebarMenuContent;
  /** The user's name and role, with the account actions as items. */
  userMenu: SidebarMenuContent;
}

interface SidebarProps<Key extends string> extends SidebarContent<Key> {
  variant: keyof typeof WIDTHS;
}

const WIDTHS = { rail: 96, sidebar: 216, drawer: 288 };

export default function Sidebar<Key extends string>({
  variant,
  items,
  activeKey,
  onSelect,
  switcher,
  userMenu,
}: SidebarProps<Key>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isRail = variant === 'rail';

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={{ width: WIDTHS[variant], backgroundColor: colors.brand }}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.logo, isRail && styles.railLogo]}>
          {isRail ? <Logo size={36} isOnBrand /> : <Wordmark size={30} isOnBrand />}
        </View>
        {switcher && (
          <SidebarMenu
            {...switcher}
            label="Switch course"
            isRail={isRail}
            leading={isRail && <Icon name="swap-horizontal" size={24} color={colors.onBrand} />}
          />
        )}
        <View>
          {items.map((item) => (
            <SidebarItem
              key={item.key}
              item={item}
              isActive={item.key === activeKey}
              isRail={isRail}
              onPress={() => onSelect(item.key)}
            />
          ))}
        </View>
      </ScrollView>
      <Hills variant="sidebar" height={isRail ? 24 : 48} />
      <View
        style={[
          styles.user,
          { backgroundColor: colors.brandDeep, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <SidebarMenu
          {...userMenu}
          label="Account"
          isRail={isRail}
          leading={<Avatar name={userMenu.title} />}
          leadingText={getInitials(userMenu.title)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.sm },
  logo: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  railLogo: { alignItems: 'center' },
  user: { padding: spacing.xs },
});
