import type { ReactElement } from 'react';

import { Column, SegmentedChoice, Text } from '@/components/common';
import { TimeField } from '@/components/forms/dates';

import { NOW } from './teeTimeSchema';
import type { TeeTimeForm } from './useTeeTimeForm';

interface TeeTimeFieldsProps {
  form: TeeTimeForm;
}

export default function TeeTimeFields({ form }: TeeTimeFieldsProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="labelMedium" color="onSurfaceVariant">
        Tee off
      </Text>
      <SegmentedChoice
        label="Tee off"
        options={form.dateOptions}
        value={form.date}
        onChange={form.selectDate}
      />
      {form.date !== NOW && (
        <TimeField
          control={form.control}
          name="time"
          label="Tee time"
          hint={form.isAway ? 'You are not at the course yet. When do you tee off?' : undefined}
        />
      )}
    </Column>
  );
}
