import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { joinDetails } from '@/utils';

import type { FlightSummary } from '../flightSummaries';

interface NeedsMarshalButtonProps {
  /** In order of priority. */
  slowFlights: readonly FlightSummary[];
  onPress: () => void;
}

/** The phone's form of the "Needs a marshal" tile. */
function NeedsMarshalButton({
  slowFlights,
  onPress,
}: NeedsMarshalButtonProps): ReactElement | null {
  const { solid, onSolid: color } = useAppTheme().tones.behind;
  const [firstFlight] = slowFlights;
  if (!firstFlight) return null;

  return (
    <Touchable
      onPress={onPress}
      overlayColor={color}
      style={[styles.button, { backgroundColor: solid }]}
    >
      <Text variant="displaySmall" align="center" style={[styles.count, { color }]}>
        {slowFlights.length}
      </Text>
      <Column flex={1}>
        <Text variant="titleMedium" style={{ color }}>
          Needs a marshal
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
          {joinDetails(firstFlight.label, firstFlight.description)}
        </Text>
      </Column>
      <Icon name="chevron-right" size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  count: { minWidth: 36 },
});

export default memo(NeedsMarshalButton, isEqual);
