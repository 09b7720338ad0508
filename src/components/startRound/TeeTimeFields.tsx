import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SegmentedChoice, Text } from '@/components/common';
import { TimeField } from '@/components/forms/dates';
import { spacing } from '@/theme';

import { NOW } from './teeTimeSchema';
import type { TeeTimeForm } from './useTeeTimeForm';

interface TeeTimeFieldsProps {
  form: TeeTimeForm;
}

export default function TeeTimeFields({ form }: TeeTimeFieldsProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="labelMedium" color="onSurfaceVariant">
        {form.isAway ? 'You are not at the course. When do you tee off?' : 'Tee off'}
      </Text>
      <SegmentedChoice
        label="Tee off"
        options={form.dateOptions}
        value={form.date}
        onChange={form.selectDate}
      />
      {form.date !== NOW && (
        <TimeField control={form.control} name="time" label="Tee time" style={styles.time} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { marginTop: spacing.xs },
});
