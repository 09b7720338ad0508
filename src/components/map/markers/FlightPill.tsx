import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PACE_APPEARANCES, Text, type PaceDisplayStatus } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

import { POINTER_HEIGHT } from './flightLayout';

interface FlightPillProps {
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

export default function FlightPill({
  status,
  text,
  hasPointer,
  isSelected,
}: FlightPillProps): ReactElement {
  const theme = useAppTheme();
  const { icon, tone } = PACE_APPEARANCES[status];
  const { solid, onSolid } = theme.tones[tone];
  const selectedColor = theme.dark ? theme.colors.accent : theme.colors.onSurface;
  const borderColor = isSelected ? selectedColor : theme.map.markerOutline;

  return (
    <>
      {hasPointer && <View style={[styles.pointer, { backgroundColor: borderColor }]} />}
      <View
        style={[
          styles.pill,
          { backgroundColor: solid, borderColor, boxShadow: theme.shadows.card },
        ]}
      >
        <Icon name={icon} size={13} color={onSolid} />
        {text !== null && (
          <Text
            variant="figureSmall"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ color: onSolid }}
          >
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
  pointer: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: POINTER_SIDE,
    height: POINTER_SIDE,
    transform: [{ rotate: '45deg' }],
  },
});
