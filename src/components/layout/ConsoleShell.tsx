import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/components/common';
import { useAppTheme } from '@/theme';

import ConsoleTopBar from './ConsoleTopBar';
import Sidebar, { type SidebarContent } from './Sidebar';

interface ConsoleShellProps<Key extends string> extends SidebarContent<Key> {
  children: ReactNode;
}

export default function ConsoleShell<Key extends string>({
  children,
  ...sidebarContent
}: ConsoleShellProps<Key>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const breakpoint = useBreakpoint();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      {breakpoint === 'compact' && <ConsoleTopBar {...sidebarContent} />}
      <View style={styles.panes}>
        {breakpoint !== 'compact' && (
          <Sidebar {...sidebarContent} variant={breakpoint === 'medium' ? 'rail' : 'sidebar'} />
        )}
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
});
