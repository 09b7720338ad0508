import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hills } from '@/components/brand';
import { spacing, useAppTheme } from '@/theme';

interface HillHeaderProps {
  children: ReactNode;
}

const HILLS_HEIGHT = 72;
const CONTENT_OVERLAP = 44;

/** A tall green header that ends in hills, which the first card below it overlaps. */
export default function HillHeader({ children }: HillHeaderProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.header, { backgroundColor: colors.brand }]}>
      <StatusBar style="light" />
      <Hills variant="header" height={HILLS_HEIGHT} style={styles.hills} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: -CONTENT_OVERLAP,
    paddingHorizontal: spacing.xl,
    paddingBottom: CONTENT_OVERLAP + spacing.lg,
  },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
