import { MS_PER_MINUTE } from '@fairpace/domain';
import { attemptAsync } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Text, useActionRunner } from '@/components/common';
import { FormDialog, SelectField } from '@/components/forms';
import { getServerTime } from '@/hooks/common/useNow';
import { useOfflineCourse } from '@/hooks/courses/useOfflineCourse';
import { useLastSighting } from '@/hooks/pace/useSightings';
import { formatHoleTitle } from '@/utils';

import PresetChips from '../dialogs/PresetChips';
import type { UntrackedGroup } from './untrackedGroups';
import { useSightingActions } from './useSightingActions';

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
  const saving = useSightingActions(group);
  const removal = useSightingActions(group);
  const currentHole = { number: estimate.holeNumber, label: estimate.holeLabel };
  const holes = useOfflineCourse(courseId).data?.holes ?? [currentHole];
  const lastSighting = useLastSighting(groupId, estimate);
  const [correctedSighting] = useState(() =>
    lastSighting && getServerTime() - lastSighting.at < CORRECTION_WINDOW_MS ? lastSighting : null,
  );
  const [id] = useState(() => correctedSighting?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    defaultValues: { holeNumber: (correctedSighting ?? estimate).holeNumber, ageMinutes: 0 },
  });

  const submitForm = handleSubmit(async ({ holeNumber, ageMinutes }) => {
    const sighting = { holeNumber, at: getServerTime() - ageMinutes * MS_PER_MINUTE };
    const message = correctedSighting ? 'Sighting corrected' : 'Sighting saved';
    const [error] = await attemptAsync(() => saving.changeSighting(id, sighting, message));
    if (!error) onDismiss();
  });

  function removeSighting(sightingId: string): void {
    runAction({
      sendRequest: () =>
        removal.changeSighting(sightingId, null, 'Sighting removed').then(onDismiss),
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
          isBusy={removal.isPending}
          onPress={() => removeSighting(lastSighting.id)}
        />
      )}
    </FormDialog>
  );
}
