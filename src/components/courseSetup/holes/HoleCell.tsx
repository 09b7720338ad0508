import type { CourseDraft } from '@fairpace/domain';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/common';
import { NumberField } from '@/components/forms';

const LABELS = { par: 'Par', strokeIndex: 'Stroke index', parTimeMin: 'Par time' };

interface HoleCellProps {
  control: Control<CourseDraft>;
  holeNumber: number;
  field: keyof typeof LABELS;
  placeholder?: string;
  /** A problem that prevents publishing, but not saving a draft. */
  warning?: string;
}

function HoleCell({
  control,
  holeNumber,
  field,
  placeholder,
  warning,
}: HoleCellProps): ReactElement {
  return (
    <Column gap="xs" style={styles.cell}>
      <NumberField
        control={control}
        name={`holes.${holeNumber - 1}.${field}`}
        label={`${LABELS[field]} of hole ${holeNumber}`}
        isLabelHidden
        inputMode={field === 'parTimeMin' ? 'decimal' : 'numeric'}
        placeholder={placeholder}
        messageStyle={styles.message}
      />
      {warning !== undefined && (
        <Text role="status" variant="bodySmall" tone="warning">
          {warning}
        </Text>
      )}
    </Column>
  );
}

// A keystroke would otherwise render all 54 inputs.
export default memo(HoleCell);

const styles = StyleSheet.create({
  cell: { width: 128, maxWidth: '100%' },
  message: { paddingHorizontal: 0 },
});
