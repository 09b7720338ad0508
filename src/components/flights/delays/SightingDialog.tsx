import { MS_PER_MINUTE } from '@fairpace/domain';
import { attemptAsync } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Text, useActionRunner } from '@/components/common';
import { FormDialog, SelectField } from '@/components/forms';
import { type ToastOptions, useToast } from '@/hooks/common/useFeedback';
import { getServerTime } from '@/hooks/common/useNow';
import { useCourse } from '@/hooks/courses/useCourse';
import { useDeleteSighting, useSaveSighting } from '@/hooks/pace/useSightings';
import { formatHoleTitle } from '@/utils';

import PresetChips from '../dialogs/PresetChips';
import type { UntrackedGroup } from './untrackedGroups';

interface SightingDialogProps {
  group: UntrackedGroup;
  onDismiss: () => void;
}

/** A sighting this recent is corrected. After that, the dialog adds another. */
const CORRECTION_WINDOW_MS = 10 * MS_PER_MINUTE;

const AGE_PRESETS = [0, 5, 10, 15, 20, 30].map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'Just now' : `${minutes} min ago`,
}));

export default function SightingDialog({ group, onDismiss }: SightingDialogProps): ReactElement {
  const { id: groupId, courseId, label, estimate } = group;
  const runAction = useActionRunner();
  const showToast = useToast();
  const saving = useSaveSighting(courseId);
  const deletion = useDeleteSighting(courseId);
  const currentHole = { number: estimate.holeNumber, label: estimate.holeLabel };
  const holes = useCourse(courseId).data?.holes ?? [currentHole];
  const { lastSighting } = estimate;
  const [correctedSighting] = useState(() =>
    lastSighting && getServerTime() - lastSighting.at < CORRECTION_WINDOW_MS ? lastSighting : null,
  );
  const [id] = useState(() => correctedSighting?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    defaultValues: { holeNumber: estimate.holeNumber, ageMinutes: 0 },
  });

  function createUndoAction(previousSighting: typeof lastSighting): ToastOptions['action'] {
    const sendRequest = (): Promise<unknown> =>
      previousSighting
        ? saving.mutateAsync({ ...previousSighting, groupId })
        : deletion.mutateAsync(id);
    return { label: 'Undo', onPress: () => runAction({ sendRequest }) };
  }

  // A sighting can end the section and unmount this dialog, which drops the callbacks of `mutate`.
  const submitForm = handleSubmit(async ({ holeNumber, ageMinutes }) => {
    const at = getServerTime() - ageMinutes * MS_PER_MINUTE;
    const [error] = await attemptAsync(() => saving.mutateAsync({ id, groupId, holeNumber, at }));
    if (error) return;
    onDismiss();
    showToast(correctedSighting ? 'Sighting corrected' : 'Sighting saved', {
      action: createUndoAction(correctedSighting),
    });
  });

  function removeSighting(sightingId: string): void {
    runAction({
      sendRequest: () => deletion.mutateAsync(sightingId).then(onDismiss),
      successMessage: 'Sighting removed',
      successAction: createUndoAction(lastSighting),
    });
  }

  return (
    <FormDialog
      title={`Where did you see the ${label}?`}
      control={control}
      error={saving.error}
      action={{ label: 'Save', isBusy: saving.isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <SelectField
        control={control}
        name="holeNumber"
        label="Seen on"
        options={holes.map((hole) => ({ value: hole.number, label: formatHoleTitle(hole.label) }))}
      />
      <Column role="group" aria-label="When">
        <Text variant="overline" color="onSurfaceVariant">
          When
        </Text>
        <PresetChips control={control} name="ageMinutes" presets={AGE_PRESETS} />
      </Column>
      {lastSighting && (
        <Button
          label="Remove the last sighting"
          icon="trash-can-outline"
          variant="outlined"
          isBusy={deletion.isPending}
          onPress={() => removeSighting(lastSighting.id)}
        />
      )}
    </FormDialog>
  );
}
