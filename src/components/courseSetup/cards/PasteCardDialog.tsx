import { type CourseDraft, pasteCard } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Notice } from '@/components/common';
import { FormDialog, SegmentedField, TextField } from '@/components/forms';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { METERS_PER_UNIT } from '@/utils';

interface PasteCardDialogProps {
  course: CourseDraft;
  onApply: (course: CourseDraft) => void;
  onDismiss: () => void;
}

const UNIT_OPTIONS = [
  { value: 'meters', label: 'Metres' },
  { value: 'yards', label: 'Yards' },
];

const EXAMPLE =
  'White 71.1/129  352 478 164 …\nPar  4 5 3 …\nStroke index  7 3 15 …\nWomen’s par  5 5 3 …';

export default function PasteCardDialog({
  course,
  onApply,
  onDismiss,
}: PasteCardDialogProps): ReactElement {
  const { control } = useForm({ defaultValues: { text: '', unit: useDistanceUnit() } });
  const [text, unit] = useWatch({ control, name: ['text', 'unit'] });
  const pasted = pasteCard(course, text, METERS_PER_UNIT[unit]);
  const { usedLabels, skippedLabels } = pasted;

  return (
    <FormDialog
      title="Paste a card"
      description="Copy the whole table from a spreadsheet, your website or a PDF. The holes can run across or down."
      control={control}
      maxWidth={640}
      action={{
        label: 'Use these rows',
        isDisabled: usedLabels.length === 0,
        onPress: () => onApply(pasted.course),
      }}
      onDismiss={onDismiss}
    >
      <TextField
        control={control}
        name="text"
        label="Card"
        placeholder={EXAMPLE}
        multiline
        numberOfLines={7}
        autoFocus
      />
      <SegmentedField control={control} name="unit" label="Lengths are in" options={UNIT_OPTIONS} />
      {usedLabels.length > 0 && (
        <Notice tone="ok" title="Ready to use">
          {usedLabels.join(', ')}
        </Notice>
      )}
      {text.trim() !== '' && (skippedLabels.length > 0 || usedLabels.length === 0) && (
        <Notice
          tone="warning"
          title={
            skippedLabels.length > 0 ? `Left out: ${skippedLabels.join(', ')}` : 'No rows found'
          }
        >
          Start each row with a tee’s name, Par or Stroke index, and give it at least nine holes.
        </Notice>
      )}
    </FormDialog>
  );
}
