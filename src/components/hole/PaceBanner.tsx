import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import { Chip, Column, Figure, Icon, Text, Touchable } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useSyncedAt, useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useLocalPace } from '@/hooks/activeFlight/useLocalPace';
import { durationsMs, radii, spacing, useAppTheme } from '@/theme';

import { describePace, getPaceFigure } from './paceWording';

export const PACE_BANNER_HEIGHT = 48;
/** Larger text would take the map's room. The icon gives way to it, as the title names the status. */
const MAX_FONT_SCALE = 1.15;

export default function PaceBanner(): ReactElement {
  const { animation, colors, shadows, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const cachedFlight = useActiveFlight();
  const { now, deltaMin } = useLocalPace(cachedFlight);
  const syncedAt = useSyncedAt();
  const isOnline = useIsOnline();
  const { pendingSummary } = useSyncStatus();

  const state = { cachedFlight, now, deltaMin, syncedAt, isOnline, pendingSummary };
  const { tone, icon, title, detail } = describePace(state);
  const figure = getPaceFigure(state);
  const isQuiet = tone === 'ok';
  const backgroundColor = isQuiet ? colors.surface : tones[tone].solid;
  const color = isQuiet ? colors.onSurface : tones[tone].onSolid;

  function openDetails(): void {
    if (!isOnline && pendingSummary) navigation.navigate('SyncStatus');
    else navigation.navigate('Round', { screen: 'FlightsAhead' });
  }

  return (
    <Animated.View
      style={{
        backgroundColor,
        borderRadius: radii.banner,
        boxShadow: isQuiet ? shadows.card : shadows.raised,
        transitionProperty: 'backgroundColor',
        transitionDuration: durationsMs.medium * animation.scale,
      }}
    >
      <Touchable overlayColor={color} onPress={openDetails} style={styles.content}>
        {isQuiet ? (
          <>
            <Chip label={title} tone={tone} icon={icon} />
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.detail}
            >
              {detail}
            </Text>
            {figure && <Figure {...figure} variant="headlineSmall" maxFontSizeMultiplier={1} />}
          </>
        ) : (
          <>
            {figure && <Figure {...figure} maxFontSizeMultiplier={1} style={{ color }} />}
            <Column flex={1}>
              <Text variant="labelLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
                {title}
              </Text>
              <Text
                variant="bodySmall"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={{ color }}
              >
                {detail}
              </Text>
            </Column>
            {fontScale <= 1 && <Icon name={icon} size={22} color={color} />}
          </>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: PACE_BANNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.banner,
  },
});
