import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';

import { radii, spacing, useAppTheme } from '@/theme';

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  size?: number;
}

/** Not exported from the index, which keeps the encoder out of the console's first download. */
export default function QrCode({ value, label, size = 168 }: QrCodeProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.container, { backgroundColor: colors.fixedLight }]}
    >
      <QRCode
        value={value}
        size={size}
        level="M"
        fgColor={colors.onFixedLight}
        bgColor={colors.fixedLight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg, borderRadius: radii.banner },
});
