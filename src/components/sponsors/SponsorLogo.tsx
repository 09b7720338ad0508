import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/apiClient';
import type { Sponsor } from '@/api/generated';
import { radii, useAppTheme } from '@/theme';

import { calculateLogoLayout } from './logoLayout';

interface SponsorLogoProps {
  sponsor: Pick<Sponsor, 'name' | 'logo'>;
  /** The maximum height. The width is at most 3.5 times this. */
  height?: number;
  /** True on a dark green surface. */
  isOnBrand?: boolean;
}

export default function SponsorLogo({
  sponsor: { name, logo },
  height = 32,
  isOnBrand = false,
}: SponsorLogoProps): ReactElement {
  const { dark, colors } = useAppTheme();
  const surfaceTone = isOnBrand || dark ? 'dark' : 'light';
  const { backgroundColor, padding, ...size } = calculateLogoLayout(logo, height, surfaceTone);

  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.rounded,
        backgroundColor && { padding, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Image
        accessibilityLabel=""
        source={resolveApiUrl(logo.path)}
        recyclingKey={logo.id}
        contentFit="contain"
        style={[size, logo.isOpaque && styles.rounded]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.sm },
});
