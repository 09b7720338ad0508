import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, useAppTheme } from '@/theme';

import Logo from './Logo';

interface WordmarkProps {
  size: number;
  isOnBrand?: boolean;
}

export default function Wordmark({ size, isOnBrand = false }: WordmarkProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isOnBrand ? colors.onBrand : colors.primary;

  return (
    <View style={[styles.row, { gap: size / 4 }]}>
      <Logo size={size} isOnBrand={isOnBrand} />
      <Text allowFontScaling={false} style={[styles.name, { color, fontSize: size * 0.95 }]}>
        Fairpace
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { fontFamily: fontFamilies.display },
});
