import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconName,
  PACE_APPEARANCES,
  Text,
  type PaceDisplayStatus,
} from '@/components/common';
import { type AppTheme, radii, useAppTheme } from '@/theme';

import { POINTER_HEIGHT } from './flightLayout';

/** Solid for a flight's own pace, tinted for an unknown cause, outlined when held up, dashed when estimated. */
export type PillVariant = 'solid' | 'tinted' | 'outlined' | 'dashed';

interface PillStyle {
  icon: IconName;
  color: string;
  backgroundColor: string;
  borderColor: string;
}

interface FlightPillProps {
  variant: PillVariant;
  status: PaceDisplayStatus;
  /** Null shows only the status icon. */
  text: string | null;
  hasPointer: boolean;
  isSelected: boolean;
}

/** The space around the pill in the marker's box. It holds the pointer and shadow, and takes presses. */
export const PILL_MARGIN = POINTER_HEIGHT;
const POINTER_SIDE = 9;
const WIDTH_WITHOUT_TEXT = 31;
const CHARACTER_WIDTH = 6.3;

/** An estimate, because the layout needs each pill's width before any is rendered. */
export function calculatePillWidth(text: string): number {
  return Math.ceil(WIDTH_WITHOUT_TEXT + text.length * CHARACTER_WIDTH);
}

function getPillStyle(
  variant: PillVariant,
  status: PaceDisplayStatus,
  { tones, colors, map }: AppTheme,
): PillStyle {
  const { icon, tone } = PACE_APPEARANCES[status];
  const { solid, onSolid, text, tint } = tones[tone];
  const backgroundColor = colors.surface;
  const { solid: borderColor, text: color } = tones.neutral;
  const pillStyles: Record<PillVariant, PillStyle> = {
    solid: { icon, color: onSolid, backgroundColor: solid, borderColor: map.markerOutline },
    tinted: { icon, color: text, backgroundColor: tint, borderColor: solid },
    outlined: { icon: 'timer-sand', color: text, backgroundColor, borderColor: solid },
    dashed: { icon: 'help', color, backgroundColor, borderColor },
  };
  return pillStyles[variant];
}

export default function FlightPill({
  variant,
  status,
  text,
  hasPointer,
  isSelected,
}: FlightPillProps): ReactElement {
  const theme = useAppTheme();
  const pillStyle = getPillStyle(variant, status, theme);
  const { icon, color, backgroundColor } = pillStyle;
  const selectedColor = theme.dark ? theme.colors.accent : theme.colors.onSurface;
  const borderColor = isSelected ? selectedColor : pillStyle.borderColor;

  return (
    <>
      {hasPointer && <View style={[styles.pointer, { backgroundColor: borderColor }]} />}
      <View
        style={[
          styles.pill,
          { backgroundColor, borderColor, boxShadow: theme.shadows.card },
          variant === 'dashed' && styles.dashed,
        ]}
      >
        <Icon name={icon} size={13} color={color} />
        {text !== null && (
          <Text variant="figureSmall" allowFontScaling={false} numberOfLines={1} style={{ color }}>
            {text}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    margin: PILL_MARGIN,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  dashed: { borderStyle: 'dashed' },
  pointer: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: POINTER_SIDE,
    height: POINTER_SIDE,
    transform: [{ rotate: '45deg' }],
  },
});
