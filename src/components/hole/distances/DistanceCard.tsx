import type { GreenDistances } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { convertDistance, DISTANCE_UNIT_SYMBOLS, type DistanceUnit, formatDistance } from '@/utils';

import SidePanel, { SIDE_PANEL_MAX_FONT_SCALE } from '../SidePanel';

interface DistanceCardProps {
  distances: GreenDistances;
  unit: DistanceUnit;
  /** True when `distances` are measured from the tee and not from the golfer. */
  isFromTee: boolean;
  /** Shows only the main distance, to leave room for a prompt. */
  isCompact: boolean;
}

export default function DistanceCard({
  distances: { flagMeters, backMeters, centreMeters, frontMeters },
  unit,
  isFromTee,
  isCompact,
}: DistanceCardProps): ReactElement {
  const { colors, map, tones } = useAppTheme();
  const hasFlag = flagMeters !== null;
  const mainLabel = hasFlag ? 'Flag' : 'Centre';
  const mainMeters = flagMeters ?? centreMeters;

  function renderRow(label: string, meters: number): ReactElement {
    return (
      <Row
        accessible
        role="group"
        aria-label={`${label} ${formatDistance(meters, unit)}`}
        gap="xs"
        justify="space-between"
      >
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={SIDE_PANEL_MAX_FONT_SCALE}
        >
          {label}
        </Text>
        <Text variant="headlineSmall" maxFontSizeMultiplier={1}>
          {convertDistance(meters, unit)}
        </Text>
      </Row>
    );
  }

  return (
    <SidePanel caption={isFromTee ? 'From the tee' : undefined}>
      <Column
        accessible
        role="group"
        aria-label={`${mainLabel} ${formatDistance(mainMeters, unit)}`}
      >
        <Row gap="xs">
          <Icon
            name={hasFlag ? 'flag-variant' : 'record-circle-outline'}
            size={14}
            color={hasFlag ? map.flag : tones.ok.solid}
          />
          <Text
            variant="overline"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={SIDE_PANEL_MAX_FONT_SCALE}
          >
            {mainLabel}
          </Text>
        </Row>
        <View style={styles.figure}>
          <Text variant="displayMedium" maxFontSizeMultiplier={1}>
            {convertDistance(mainMeters, unit)}
          </Text>
          <Text variant="figureSmall" maxFontSizeMultiplier={1}>
            {DISTANCE_UNIT_SYMBOLS[unit]}
          </Text>
        </View>
      </Column>
      {!isCompact && (
        <Column style={[styles.rows, { borderColor: colors.outlineVariant }]}>
          {renderRow('Back', backMeters)}
          {hasFlag && renderRow('Centre', centreMeters)}
          {frontMeters !== null && renderRow('Front', frontMeters)}
        </Column>
      )}
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', marginTop: -spacing.xs },
  rows: { borderTopWidth: 1, paddingTop: spacing.xs, marginBottom: -spacing.xs },
});
