import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { type ChoiceOption, FilterChip, Row } from '@/components/common';

interface PresetChipsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  presets: readonly ChoiceOption<unknown>[];
}

/** Fills the field `name` with a common value, so that no typing is needed. */
export default function PresetChips<Values extends FieldValues, Output>({
  control,
  name,
  presets,
}: PresetChipsProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });

  return (
    <Row wrap rowGap={0}>
      {presets.map(({ label, value, icon }) => (
        <FilterChip
          key={label}
          label={label}
          icon={icon}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Row>
  );
}
