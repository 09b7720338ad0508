import { nameField, nineNameField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { CourseSummary } from '@/api/generated';
import { FormDialog, Select, TextField } from '@/components/forms';
import { type ClubNine, useCreateCombination } from '@/hooks/courses/useCreateCombination';
import { useStaffScope } from '@/hooks/staff/useStaffScope';

import { getNineTitle } from './courseWording';

interface CombinationDialogProps {
  onCreated: (courseId: string) => void;
  onDismiss: () => void;
}

const POSITIONS = [
  { key: 'first', label: 'First nine' },
  { key: 'second', label: 'Second nine' },
] as const;

const nineSchema = z.object(
  { id: z.string(), courseId: z.string(), nineIndex: z.number(), name: nineNameField },
  'Choose a nine',
);

const schema = z
  .object({ name: nameField, first: nineSchema, second: nineSchema })
  .superRefine(({ first, second }, context) => {
    if (first.id === second.id) return;
    for (const [key, { name }] of Object.entries({ first, second })) {
      if (name !== '' && (key === 'first' || name !== first.name)) continue;
      context.addIssue({
        code: 'custom',
        path: [key, 'name'],
        message: 'Give this nine a name of its own, like Red',
      });
    }
  });

function listClubNines(courses: CourseSummary[]): (ClubNine & { title: string })[] {
  const nines = courses.flatMap((course) =>
    course.nines.map((nine, nineIndex) => ({
      ...nine,
      courseId: course.id,
      nineIndex,
      title: nine.name || `${course.name}, ${getNineTitle(course, nineIndex).toLowerCase()}`,
    })),
  );
  return uniqBy(nines, ({ id }) => id);
}

export default function CombinationDialog({
  onCreated,
  onDismiss,
}: CombinationDialogProps): ReactElement {
  const clubNines = listClubNines(useStaffScope().courses);
  const creation = useCreateCombination();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  const values = useWatch({ control });
  const submitForm = handleSubmit((combination) =>
    creation.mutate(combination, { onSuccess: ({ id }) => onCreated(id) }),
  );

  return (
    <FormDialog
      title="Combine two nines"
      description="Courses that share a nine share its map, flags and queue. The new course starts as a draft with the cards of its nines."
      control={control}
      error={creation.error}
      action={{ label: 'Create course', isBusy: creation.isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      {POSITIONS.flatMap(({ key, label }) => {
        const selectedNine = clubNines.find(({ id }) => id === values[key]?.id);
        return [
          <Select
            key={key}
            label={label}
            options={clubNines.map((nine) => ({ value: nine, label: nine.title }))}
            value={selectedNine}
            onChange={(nine) =>
              setValue(
                key,
                { ...nine },
                { shouldDirty: true, shouldValidate: formState.isSubmitted },
              )
            }
            errorMessage={formState.errors[key]?.message}
          />,
          selectedNine?.name === '' && (
            <TextField
              key={`${key} name`}
              control={control}
              name={`${key}.name`}
              label={`Name of the ${label.toLowerCase()}`}
              hint="With “Red”, golfers and staff see “Red 4”."
              autoCapitalize="words"
            />
          ),
        ];
      })}
      <TextField
        control={control}
        name="name"
        label="Course name"
        hint="What golfers choose, like Sugar Creek Red/Blue."
        autoCapitalize="words"
      />
    </FormDialog>
  );
}
