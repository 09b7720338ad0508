import type { HazardDistances } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog, Figure, Row, Text } from '@/components/common';
import { convertDistance, DISTANCE_UNIT_SYMBOLS, type DistanceUnit } from '@/utils';

import HazardIcon from './HazardIcon';
import { describeHazard, formatHazardName } from './hazardWording';

interface HazardsDialogProps {
  hazards: HazardDistances[];
  unit: DistanceUnit;
  onDismiss: () => void;
}

/** Larger figures would outgrow their columns. */
const MAX_CELL_FONT_SCALE = 1.1;

export default function HazardsDialog({
  hazards,
  unit,
  onDismiss,
}: HazardsDialogProps): ReactElement {
  const renderDistance = (meters: number): ReactElement => (
    <Figure
      variant="headlineSmall"
      value={convertDistance(meters, unit)}
      unit={DISTANCE_UNIT_SYMBOLS[unit]}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={styles.cell}
    />
  );

  return (
    <Dialog title="Hazards ahead" onDismiss={onDismiss}>
      <Row aria-hidden justify="flex-end">
        {['Reach', 'Carry'].map((title) => (
          <Text
            key={title}
            variant="overline"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </Row>
      {hazards.map((hazard) => (
        <Row
          key={hazard.hazardIndex}
          accessible
          role="group"
          aria-label={describeHazard(hazard, unit)}
        >
          <HazardIcon type={hazard.type} />
          <Text variant="titleSmall" style={styles.name}>
            {formatHazardName(hazard)}
          </Text>
          {renderDistance(hazard.reachMeters)}
          {renderDistance(hazard.carryMeters)}
        </Row>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  cell: { minWidth: 64, textAlign: 'right' },
});
