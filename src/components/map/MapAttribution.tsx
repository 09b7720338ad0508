import { memo, type ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import { setOpacity } from './colors';

interface MapAttributionProps {
  attribution: string;
  /** Null for a credit without a link. */
  url?: string | null;
}

export const ATTRIBUTION_HEIGHT = 24;
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** By default, the credit that the ODbL requires for a course imported from OpenStreetMap. */
function MapAttribution({ attribution, url = COPYRIGHT_URL }: MapAttributionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role={url ? 'link' : undefined}
      disabled={!url}
      hitSlop={spacing.sm}
      onPress={() => url && Linking.openURL(url)}
      style={({ pressed }) => [
        styles.link,
        { backgroundColor: setOpacity(colors.surface, pressed ? 1 : 0.7) },
      ]}
    >
      <Text variant="caption">{attribution}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    borderRadius: radii.sm,
    paddingHorizontal: spacing.sm,
    minHeight: ATTRIBUTION_HEIGHT,
    justifyContent: 'center',
  },
});

export default memo(MapAttribution);
