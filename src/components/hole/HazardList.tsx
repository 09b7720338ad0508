import type { HazardDistances } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/common';
import { useLayoutHeight } from '@/components/common/useLayoutHeight';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';
import { convertDistance, type DistanceUnit, formatCount } from '@/utils';

import HazardIcon from './HazardIcon';
import HazardsDialog from './HazardsDialog';
import { describeHazard, formatHazardName } from './hazardWording';

interface HazardListProps {
  /** Nearest first. */
  hazards: HazardDistances[];
  unit: DistanceUnit;
}

const MAX_ROW_COUNT = 4;
const ROW_HEIGHT = 44;
/** The padding, and the line that counts the hidden hazards. */
const RESERVED_HEIGHT = 32;
/** In a lower area, even the list without rows would reach the prompt below it. */
const MIN_AREA_HEIGHT = 24;

/** The nearest hazards that fit its height, in the map's order. A press lists all of them. */
export default function HazardList({ hazards, unit }: HazardListProps): ReactElement {
  const { map } = useAppTheme();
  const { height, onLayout } = useLayoutHeight(Infinity);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const rowCount = clamp(Math.floor((height - RESERVED_HEIGHT) / ROW_HEIGHT), 0, MAX_ROW_COUNT);
  const visibleHazards = hazards.slice(0, rowCount);
  const hiddenCount = hazards.length - visibleHazards.length;

  return (
    <View onLayout={onLayout} style={styles.area}>
      <Touchable
        aria-label={[
          `${formatCount(hazards.length, 'hazard')} ahead`,
          ...visibleHazards.map((hazard) => describeHazard(hazard, unit)),
        ].join('. ')}
        overlayColor={map.onLabel}
        onPress={() => setIsDialogOpen(true)}
        style={[
          styles.list,
          { backgroundColor: map.label },
          height < MIN_AREA_HEIGHT && styles.hidden,
        ]}
      >
        {visibleHazards.map((hazard) => (
          <Row key={hazard.hazardIndex} style={styles.row}>
            <HazardIcon type={hazard.type} />
            <Column>
              <Text
                variant="labelSmall"
                color="onBrandVariant"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {formatHazardName(hazard)}
              </Text>
              <Text
                variant="titleLarge"
                color="onBrand"
                maxFontSizeMultiplier={1.1}
                style={styles.range}
              >
                {`${convertDistance(hazard.reachMeters, unit)} – ${convertDistance(hazard.carryMeters, unit)}`}
              </Text>
            </Column>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Text variant="labelSmall" color="accent" align="center" maxFontSizeMultiplier={1.1}>
            {rowCount > 0
              ? `${hiddenCount} more ahead`
              : `See ${formatCount(hiddenCount, 'hazard')}`}
          </Text>
        )}
      </Touchable>
      {isDialogOpen && (
        <HazardsDialog hazards={hazards} unit={unit} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  list: {
    flexDirection: 'column-reverse',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    borderRadius: radii.banner,
  },
  hidden: { display: 'none' },
  row: { height: ROW_HEIGHT },
  range: { lineHeight: 20 },
});
