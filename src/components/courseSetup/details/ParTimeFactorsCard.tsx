import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/common';
import { NumberField, SwitchRow } from '@/components/forms';
import { formatDuration } from '@/utils';

import { calculateTotals } from '../holes/holeTotals';
import type { CourseForm } from '../useCourseForm';

interface ParTimeFactorsCardProps {
  form: CourseForm;
}

const NEUTRAL_FACTORS = { twoBall: 1, threeBall: 1, fourBall: 1 };

const TRANSPORTS = [
  { key: 'walking', title: 'Walking' },
  { key: 'carts', title: 'In carts' },
] as const;

const GROUP_SIZES = [
  { key: 'twoBall', label: 'Two-ball' },
  { key: 'threeBall', label: 'Three-ball' },
  { key: 'fourBall', label: 'Four-ball' },
] as const;

export default function ParTimeFactorsCard({
  form: { control, draft, editDraft },
}: ParTimeFactorsCardProps): ReactElement {
  const { parTimeFactors } = draft;
  const { parTimeMin } = calculateTotals(draft.holes);

  function setHasFactors(hasFactors: boolean): void {
    const factors = hasFactors
      ? { walking: { ...NEUTRAL_FACTORS }, carts: { ...NEUTRAL_FACTORS } }
      : null;
    editDraft((course) => ({ ...course, parTimeFactors: factors }));
  }

  return (
    <Card title="Par times by group" subtitle="What a smaller group, or one in carts, is held to">
      <SwitchRow
        label="Vary par times by group"
        hint="Each hole’s par time is multiplied by the group’s factor. A group of unknown size counts as a four-ball."
        value={Boolean(parTimeFactors)}
        onChange={setHasFactors}
      />
      {parTimeFactors &&
        TRANSPORTS.map((transport) => (
          <Column key={transport.key} gap="xs">
            <Text variant="titleSmall">{transport.title}</Text>
            <Row gap="sm" align="flex-start">
              {GROUP_SIZES.map(({ key, label }) => {
                const roundMinutes = parTimeMin * parTimeFactors[transport.key][key];
                return (
                  <NumberField
                    key={key}
                    control={control}
                    name={`parTimeFactors.${transport.key}.${key}`}
                    label={label}
                    aria-label={`${label}, ${transport.title.toLowerCase()}`}
                    hint={roundMinutes > 0 ? formatDuration(roundMinutes) : undefined}
                    style={styles.field}
                  />
                );
              })}
            </Row>
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
