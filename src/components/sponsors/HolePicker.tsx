import { range, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sponsor } from '@/api/generated';
import { Text, Touchable, useBreakpoint } from '@/components/common';
import FieldMessage from '@/components/forms/FieldMessage';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { findHoleSponsor } from './placements';

interface HolePickerProps {
  holeCount: number;
  /** Their holes cannot be selected. */
  otherSponsors: Sponsor[];
  value: number[];
  onChange: (holeNumbers: number[]) => void;
  errorMessage?: string;
}

export default function HolePicker({
  holeCount,
  otherSponsors,
  value,
  onChange,
  errorMessage,
}: HolePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const columnCount = useBreakpoint() === 'compact' ? 6 : 9;
  const hasUnavailableHoles = otherSponsors.some(({ holeNumbers }) => holeNumbers.length > 0);

  function renderHole(holeNumber: number): ReactElement {
    const isChecked = value.includes(holeNumber);
    const owner = isChecked ? undefined : findHoleSponsor(otherSponsors, holeNumber);
    const uncheckedColor = owner ? 'onSurfaceDisabled' : 'onSurface';
    return (
      <Touchable
        key={holeNumber}
        role="checkbox"
        aria-label={owner ? `Hole ${holeNumber}, taken by ${owner.name}` : `Hole ${holeNumber}`}
        aria-checked={isChecked}
        disabled={owner !== undefined}
        onPress={() => onChange(xor(value, [holeNumber]).sort((first, second) => first - second))}
        style={[styles.target, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}
      >
        <View
          style={[
            styles.circle,
            { borderColor: colors.outline },
            owner && { borderWidth: 0, backgroundColor: colors.surfaceVariant },
            isChecked && { borderWidth: 0, backgroundColor: colors.primary },
          ]}
        >
          <Text variant="titleLarge" color={isChecked ? 'onPrimary' : uncheckedColor}>
            {holeNumber}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Text variant="labelMedium" color="onSurfaceVariant">
        Show on holes
      </Text>
      <View role="group" aria-label="Holes" style={styles.grid}>
        {range(1, holeCount + 1).map(renderHole)}
      </View>
      <FieldMessage
        errorMessage={errorMessage}
        hint={hasUnavailableHoles ? 'Grey holes already have a sponsor.' : undefined}
      />
    </View>
  );
}

const CIRCLE_SIZE = MIN_TOUCH_SIZE - spacing.sm;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  target: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
