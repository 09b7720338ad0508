import { MAX_PLAYERS_PER_FLIGHT, MS_PER_MINUTE } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { CourseSummary } from '@/api/generated';
import { Row, useToast } from '@/components/common';
import {
  FormDialog,
  HOLE_COUNT_OPTIONS,
  listHoleOptions,
  SegmentedField,
  SelectField,
  TextField,
  toHoleOption,
} from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useNow } from '@/hooks/common/useNow';
import { useCreateUntrackedFlight } from '@/hooks/flights/useFlightCorrections';
import { toLocalTime } from '@/utils';

import { listPlannedHoleNumbers } from '../detail/holeTimeline';
import { createGroupSchema } from './groupSchema';
import { toNearestTimestamp } from './nearestTimestamp';

interface AddGroupDialogProps {
  course: CourseSummary;
  onDismiss: () => void;
}

const PLAYER_COUNT_OPTIONS = range(1, MAX_PLAYERS_PER_FLIGHT + 1).map((value) => ({
  value,
  label: String(value),
}));

export default function AddGroupDialog({ course, onDismiss }: AddGroupDialogProps): ReactElement {
  const showToast = useToast();
  const now = useNow(MS_PER_MINUTE);
  const { mutate, isPending, error } = useCreateUntrackedFlight(course.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createGroupSchema(course.holeCount)),
    defaultValues: {
      playerCount: 4,
      names: '',
      teeTime: toLocalTime(now, course),
      holeCount: course.holeCount,
      startHole: 1,
      currentHole: null,
    },
  });
  const [startHole, holeCount] = useWatch({ control, name: ['startHole', 'holeCount'] });
  const laterHoleNumbers = listPlannedHoleNumbers(course.holeCount, { startHole, holeCount }).slice(
    1,
  );

  const submitForm = handleSubmit(({ playerCount, names, teeTime, currentHole, ...plan }) =>
    mutate(
      {
        ...plan,
        playerNames: range(playerCount).map((index) => names[index] ?? `Player ${index + 1}`),
        teeTime: toNearestTimestamp(teeTime, now, course),
        currentHole: currentHole ?? undefined,
      },
      {
        onSuccess: () => {
          showToast('Group added');
          onDismiss();
        },
      },
    ),
  );

  return (
    <FormDialog
      title="Add a group"
      description="For golfers without a phone, so that the gaps of the flights around them stay true."
      control={control}
      error={error}
      action={{ label: 'Add group', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <SegmentedField
        control={control}
        name="playerCount"
        label="Players"
        options={PLAYER_COUNT_OPTIONS}
      />
      <TextField
        control={control}
        name="names"
        label="Names (optional)"
        hint="Separate them with commas"
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <TimeField control={control} name="teeTime" label="Tee time" style={styles.field} />
        <SelectField
          control={control}
          name="holeCount"
          label="Plays"
          options={HOLE_COUNT_OPTIONS.filter(({ value }) => value <= course.holeCount)}
          style={styles.field}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <SelectField
          control={control}
          name="startHole"
          label="Start"
          options={listHoleOptions(course.holeCount, course.nines)}
          style={styles.field}
        />
        <SelectField
          control={control}
          name="currentHole"
          label="Now on"
          options={[
            { ...toHoleOption(startHole, course.nines), value: null },
            ...laterHoleNumbers.map((number) => toHoleOption(number, course.nines)),
          ]}
          style={styles.field}
        />
      </Row>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
