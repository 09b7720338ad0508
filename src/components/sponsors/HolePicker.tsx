import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sponsor } from '@/api/generated';
import { Text, Touchable, useBreakpoint } from '@/components/common';
import FieldMessage from '@/components/forms/inputs/FieldMessage';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import type { GroupHole, HoleGroup } from './holeGroups';

interface HolePickerProps {
  groups: HoleGroup[];
  /** Their holes cannot be selected. */
  otherSponsors: Sponsor[];
  value: string[];
  onChange: (holeIds: string[]) => void;
  errorMessage?: string;
}

export default function HolePicker({
  groups,
  otherSponsors,
  value,
  onChange,
  errorMessage,
}: HolePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const columnCount = useBreakpoint() === 'compact' ? 6 : 9;
  const hasUnavailableHoles = otherSponsors.some(({ holeIds }) => holeIds.length > 0);

  function renderHole({ id, number }: GroupHole, groupName: string): ReactElement {
    const label = `${groupName || 'Hole'} ${number}`;
    const isChecked = value.includes(id);
    const owner = isChecked ? undefined : otherSponsors.find(({ holeIds }) => holeIds.includes(id));
    const uncheckedColor = owner ? 'onSurfaceDisabled' : 'onSurface';
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-label={owner ? `${label}, taken by ${owner.name}` : label}
        aria-checked={isChecked}
        disabled={owner !== undefined}
        onPress={() => onChange(xor(value, [id]))}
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
            {number}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      {groups.map(({ name, holes }) => (
        <View key={name}>
          <Text variant="labelMedium" color="onSurfaceVariant">
            {name ? `Show on ${name}` : 'Show on holes'}
          </Text>
          <View role="group" aria-label={name || 'Holes'} style={styles.grid}>
            {holes.map((hole) => renderHole(hole, name))}
          </View>
        </View>
      ))}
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
