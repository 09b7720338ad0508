import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/brand';
import { Backdrop, IconButton, Overlay, Row } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import Sidebar, { type SidebarContent } from './Sidebar';
import type { SidebarMenuContent } from './SidebarMenu';

/** The console's navigation on a phone: a bar whose button opens the sidebar as a drawer. */
export default function ConsoleTopBar<Key extends string>({
  items,
  activeKey,
  onSelect,
  switcher,
  userMenu,
}: SidebarContent<Key>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  function openDrawer(): void {
    Keyboard.dismiss();
    setIsDrawerOpen(true);
  }

  function closeDrawer(): void {
    setIsDrawerOpen(false);
  }

  function runDrawerAction(action: () => void): void {
    closeDrawer();
    action();
  }

  function createDrawerMenu(menu: SidebarMenuContent): SidebarMenuContent {
    return {
      ...menu,
      items: menu.items.map((item) => ({ ...item, onPress: () => runDrawerAction(item.onPress) })),
    };
  }

  return (
    <Row gap="xs" style={[styles.bar, { backgroundColor: colors.brand }]}>
      <IconButton icon="menu" label="Open menu" variant="onBrand" onPress={openDrawer} />
      <Wordmark size={26} isOnBrand />
      {isDrawerOpen && (
        <Overlay label="Menu" onDismiss={closeDrawer}>
          <View style={[styles.drawer, { backgroundColor: colors.brand, paddingTop: insets.top }]}>
            <Sidebar
              variant="drawer"
              items={items}
              activeKey={activeKey}
              onSelect={(key) => runDrawerAction(() => onSelect(key))}
              switcher={switcher && createDrawerMenu(switcher)}
              userMenu={createDrawerMenu(userMenu)}
            />
          </View>
          <Backdrop onPress={closeDrawer} />
        </Overlay>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
  drawer: { flex: 1, flexDirection: 'row', alignSelf: 'flex-start' },
});
