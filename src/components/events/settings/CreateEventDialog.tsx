import { DEFAULT_EVENT_OPTIONS, FORMAT_RULES } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CourseSummary, EventDetail } from '@/api/generated';
import { FormDialog, Select } from '@/components/forms';
import { useCreateEvent } from '@/hooks/events/useEvents';

import EventFields from './EventFields';
import { eventSettingsSchema, type EventValues } from './eventSettings';

interface CreateEventDialogProps {
  courses: CourseSummary[];
  initialCourse: CourseSummary;
  onCreated: (event: EventDetail) => void;
  onDismiss: () => void;
}

export default function CreateEventDialog({
  courses,
  initialCourse,
  onCreated,
  onDismiss,
}: CreateEventDialogProps): ReactElement {
  const [id] = useState(randomUUID);
  const [course, setCourse] = useState(initialCourse);
  const { mutate, isPending, error } = useCreateEvent();
  const { control, handleSubmit, setValue } = useForm<EventValues>({
    resolver: zodResolver(eventSettingsSchema),
    defaultValues: {
      ...DEFAULT_EVENT_OPTIONS,
      name: '',
      date: course.today,
      format: 'stroke',
      rankingBasis: 'net',
      teeSetId: course.teeSets[0]?.id ?? null,
      handicapAllowancePercent: FORMAT_RULES.stroke.defaultAllowancePercent,
      isLiveScoringEnabled: true,
      isOpenEntryEnabled: false,
    },
  });
  const submitForm = handleSubmit((settings) =>
    mutate({ ...settings, id, courseId: course.id }, { onSuccess: onCreated }),
  );

  function selectCourse(selectedCourse: CourseSummary): void {
    setCourse(selectedCourse);
    setValue('holeSelection', 'all');
    setValue('teeSetId', selectedCourse.teeSets[0]?.id ?? null);
  }

  return (
    <FormDialog
      title="New event"
      description="It starts as a draft, which golfers cannot see."
      control={control}
      error={error}
      maxWidth={540}
      onDismiss={onDismiss}
      action={{ label: 'Create event', isBusy: isPending, onPress: submitForm }}
    >
      <EventFields
        control={control}
        course={course}
        courseField={
          <Select
            label="Course"
            options={courses.map((option) => ({ value: option, label: option.name }))}
            value={courses.find((option) => option.id === course.id)}
            onChange={selectCourse}
          />
        }
      />
    </FormDialog>
  );
}
