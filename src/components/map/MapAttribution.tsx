import { memo, type ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import { setOpacity } from './colors';

interface MapAttributionProps {
  attribution: string;
}

export const ATTRIBUTION_HEIGHT = 24;
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The credit that the ODbL requires wherever a course imported from OpenStreetMap is shown. */
function MapAttribution({ attribution }: MapAttributionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="link"
      hitSlop={spacing.sm}
      onPress={() => Linking.openURL(COPYRIGHT_URL)}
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
