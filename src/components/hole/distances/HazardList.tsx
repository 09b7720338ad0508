import type { HazardDistances } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DistanceUnit, formatCount } from '@/utils';

import { describeHazard } from './hazardWording';

interface HazardListProps {
  /** Nearest first. */
  hazards: HazardDistances[];
  unit: DistanceUnit;
}

/** Invisible. It gives screen readers the distances that the map draws beside each hazard. */
export default function HazardList({ hazards, unit }: HazardListProps): ReactElement {
  return (
    <View
      role="list"
      aria-label={`${formatCount(hazards.length, 'hazard')} ahead`}
      style={styles.list}
    >
      {hazards.map((hazard) => (
        <View
          key={hazard.hazardIndex}
          accessible
          role="listitem"
          aria-label={describeHazard(hazard, unit)}
          style={styles.item}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  // Screen readers skip a view without a size.
  item: { width: 1, height: 1 },
});
