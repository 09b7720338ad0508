import {
  formatHandicapDivision,
  listedHandicapField,
  MAX_DIVISION_LIMIT_COUNT,
} from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { isNotNil, range, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { TileGrid } from '@/components/common';
import { FormDialog, NumberField, useEditForm } from '@/components/forms';

interface DivisionLimitsDialogProps {
  limits: number[];
  onSave: (limits: number[]) => void;
  onDismiss: () => void;
}

const FIELD_INDEXES = range(MAX_DIVISION_LIMIT_COUNT);

const limitsSchema = z
  .object({ limits: z.array(listedHandicapField.nullable()) })
  .refine(({ limits }) => limits.some(isNotNil), {
    path: ['limits', 0],
    error: 'Enter at least one limit',
  });

export default function DivisionLimitsDialog({
  limits,
  onSave,
  onDismiss,
}: DivisionLimitsDialogProps): ReactElement {
  const { control, handleSubmit } = useEditForm({
    resolver: zodResolver(limitsSchema),
    values: { limits: FIELD_INDEXES.map((index) => limits[index] ?? null) },
  });
  const submitForm = handleSubmit((values) => {
    onSave(uniq(values.limits.filter(isNotNil)).sort((first, second) => first - second));
    onDismiss();
  });

  return (
    <FormDialog
      title="Handicap limits"
      description="Enter the highest index of each division. The players above your last limit form one more."
      control={control}
      onDismiss={onDismiss}
      action={{ label: 'Save', onPress: submitForm }}
    >
      <TileGrid minTileWidth={120}>
        {FIELD_INDEXES.map((index) => (
          <NumberField
            key={index}
            control={control}
            name={`limits.${index}`}
            label={formatHandicapDivision(index)}
          />
        ))}
      </TileGrid>
    </FormDialog>
  );
}
