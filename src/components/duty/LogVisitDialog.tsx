import { VISIT_OUTCOMES, visitNoteField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { VisitOutcome } from '@/api/generated';
import { Button, Column, useActionRunner, useToast } from '@/components/common';
import { FormDialog, TextField } from '@/components/forms';
import { useLogVisit } from '@/hooks/duty/useLogVisit';

import { VISIT_APPEARANCES } from './visitWording';

interface LogVisitDialogProps {
  flightId: string;
  flightLabel: string;
  onDismiss: () => void;
}

const schema = z.object({ note: visitNoteField });

/** A press on an outcome saves the visit. */
export default function LogVisitDialog({
  flightId,
  flightLabel,
  onDismiss,
}: LogVisitDialogProps): ReactElement {
  const showToast = useToast();
  const runAction = useActionRunner();
  const { logVisit, undoVisit } = useLogVisit(flightId);
  const [id] = useState(randomUUID);
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: '' },
  });

  async function saveVisit(outcome: VisitOutcome, note: string): Promise<void> {
    await logVisit({ id, outcome, note });
    const undoAction = {
      label: 'Undo',
      onPress: () =>
        runAction({ sendRequest: () => undoVisit(id), successMessage: 'Visit removed' }),
    };
    showToast(`${VISIT_APPEARANCES[outcome].label} logged`, { action: undoAction });
    onDismiss();
  }

  return (
    <FormDialog
      title={`Visit to the ${flightLabel} flight`}
      description="Only the club's marshals and admins see the note."
      control={control}
      error={error}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    >
      <TextField control={control} name="note" label="Note (optional)" />
      <Column gap="sm">
        {VISIT_OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            variant="tonal"
            {...VISIT_APPEARANCES[outcome]}
            isDisabled={formState.isSubmitting}
            onPress={handleSubmit(({ note }) => saveVisit(outcome, note).catch(setError))}
          />
        ))}
      </Column>
    </FormDialog>
  );
}
