import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  Column,
  Figure,
  Icon,
  PACE_APPEARANCES,
  type PaceDisplayStatus,
  PaceStatusChip,
  Row,
  Text,
} from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatDelta, formatHoleName, splitHoleLabel } from '@/utils';

interface QueueRowProps {
  title: string;
  holeLabel: string;
  status: PaceDisplayStatus;
  note: string | null;
  /** Null before the start. */
  deltaMin: number | null;
  /** The gap to the flight in the next row. */
  gapAheadMin: number | null;
  isOwnFlight?: boolean;
  /** A group without a phone. It has no status, and its hole is an estimate. */
  isEstimated?: boolean;
  isLast: boolean;
}

const MARKER_SIZE = 48;
const MARKER_OFFSET = spacing.md;

export default function QueueRow({
  title,
  holeLabel,
  status,
  note,
  deltaMin,
  gapAheadMin,
  isOwnFlight = false,
  isEstimated = false,
  isLast,
}: QueueRowProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { label, tone } = PACE_APPEARANCES[status];
  const solidColors = isOwnFlight
    ? { backgroundColor: colors.primary, color: colors.onPrimary }
    : { backgroundColor: tones[tone].solid, color: tones[tone].onSolid };
  const { backgroundColor, color } = isEstimated
    ? { backgroundColor: colors.surface, color: colors.onSurfaceVariant }
    : solidColors;
  const gapText = gapAheadMin !== null && `Gap ${formatDelta(gapAheadMin)} min`;
  const deltaText = deltaMin !== null && `${formatDelta(deltaMin)} min`;
  const holeName = formatHoleName(holeLabel);
  const { nineName, numberText } = splitHoleLabel(holeLabel);
  const labelParts = isEstimated
    ? [title, `about ${holeName}`, 'estimated', note]
    : [title, holeName, label, deltaText, note, gapText];

  return (
    <Row
      accessible
      role="listitem"
      aria-label={labelParts.filter(Boolean).join(', ')}
      gap="md"
      align="stretch"
    >
      <Column align="center">
        <View
          style={[
            styles.marker,
            isEstimated && styles.estimatedMarker,
            { backgroundColor, borderColor: color },
          ]}
        >
          <Text
            variant="overline"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.markerLabel, { color }]}
          >
            {nineName || (isEstimated ? 'About' : 'Hole')}
          </Text>
          <Text variant="headlineSmall" maxFontSizeMultiplier={1} style={{ color }}>
            {numberText}
          </Text>
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
      </Column>
      <Column flex={1}>
        <Card isSelected={isOwnFlight} style={styles.card}>
          <Column flex={1} gap="xs">
            <Text variant="titleMedium">{title}</Text>
            <Row wrap>
              {isEstimated ? (
                <Chip label="Estimate" icon="help" />
              ) : (
                <PaceStatusChip status={status} />
              )}
              {note !== null && (
                <Text variant="bodySmall" color="onSurfaceVariant">
                  {note}
                </Text>
              )}
            </Row>
          </Column>
          {deltaMin !== null && <Figure value={formatDelta(deltaMin)} unit="min" />}
        </Card>
        <Row gap="xs" style={styles.gap}>
          {gapText !== false && (
            <>
              <Icon name="arrow-up-down" size={14} />
              <Text variant="bodySmall" color="onSurfaceVariant">
                {gapText}
              </Text>
            </>
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: MARKER_OFFSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  estimatedMarker: { borderWidth: 2, borderStyle: 'dashed' },
  markerLabel: {
    maxWidth: MARKER_SIZE - spacing.md,
    fontSize: 9,
    letterSpacing: 0.4,
    marginBottom: -6,
  },
  connector: { flex: 1, width: 3, marginBottom: -MARKER_OFFSET },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  gap: { minHeight: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
