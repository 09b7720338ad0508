import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  type ChoiceOption,
  IconCircle,
  Row,
  SegmentedChoice,
  Text,
} from '@/components/common';
import { setDistanceUnit, useDistanceUnit } from '@/hooks/account/usePreferences';
import { spacing } from '@/theme';
import type { DistanceUnit } from '@/utils';

const UNIT_OPTIONS: ChoiceOption<DistanceUnit>[] = [
  { value: 'meters', label: 'Metres' },
  { value: 'yards', label: 'Yards' },
];

export default function DistanceUnitCard(): ReactElement {
  const distanceUnit = useDistanceUnit();

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Row gap="md">
          <IconCircle icon="ruler" />
          <Text variant="titleMedium">Distances</Text>
        </Row>
        <SegmentedChoice
          label="Distances"
          options={UNIT_OPTIONS}
          value={distanceUnit}
          onChange={setDistanceUnit}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
