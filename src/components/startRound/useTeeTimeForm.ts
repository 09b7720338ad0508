import { type LatLng, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';

import type { ClockChange } from '@/api/generated';
import type { ChoiceOption } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { useCoursePresence } from '@/hooks/location/useCoursePresence';
import { addLocalDays, formatRelativeDate, toLocalDate } from '@/utils';

import { createTeeTimeSchema, NOW, type TeeTimeChoice, type TeeTimeValues } from './teeTimeSchema';

interface TeeTimeContext {
  centre?: LatLng;
  utcOffsetMinutes?: number;
  clockChanges?: ClockChange[];
  /** An event's flight can start only on this date. */
  eventDate?: string;
}

export interface TeeTimeForm {
  control: Control<TeeTimeValues, unknown, TeeTimeChoice>;
  now: Timestamp;
  isAway: boolean;
  dateOptions: ChoiceOption<string>[];
  date: string;
  selectDate: (date: string) => void;
  /** Resolves to null, with a message beside the field, when the time is missing or invalid. */
  submitTeeTime: () => Promise<TeeTimeChoice | null>;
}

/** The tee time is now at the course or with an unknown position; elsewhere it must be entered. */
export function useTeeTimeForm({
  centre,
  utcOffsetMinutes = 0,
  clockChanges,
  eventDate,
}: TeeTimeContext = {}): TeeTimeForm {
  const now = useNow(MS_PER_MINUTE);
  const { isAway, checkIsAway } = useCoursePresence(centre);
  const clock = { utcOffsetMinutes, clockChanges };
  const latestTeeTime = eventDate ? Infinity : undefined;
  const { control, handleSubmit, setValue } = useForm<TeeTimeValues, unknown, TeeTimeChoice>({
    resolver: zodResolver(createTeeTimeSchema(clock, now, latestTeeTime)),
    defaultValues: { date: null, time: '' },
  });

  const today = toLocalDate(now, clock);
  const firstDate = eventDate ?? today;
  const dates = eventDate ? [eventDate] : [today, addLocalDays(today, 1)];
  const dateOptions = [
    ...(firstDate === today ? [{ value: NOW, label: 'Now' }] : []),
    ...dates.map((value) => ({
      value,
      label: value === today ? 'Later today' : formatRelativeDate(value, today),
    })),
  ];
  const selectedDate = useWatch({ control, name: 'date' });

  function getDate(isAwayFromCourse: boolean): string {
    const defaultDate = isAwayFromCourse || firstDate !== today ? firstDate : NOW;
    return dateOptions.find(({ value }) => value === selectedDate)?.value ?? defaultDate;
  }

  return {
    control,
    now,
    isAway,
    dateOptions,
    date: getDate(isAway),
    selectDate: (date) => setValue('date', date),
    submitTeeTime: async () => {
      setValue('date', getDate(selectedDate === null ? await checkIsAway() : isAway));
      return new Promise((resolve) => void handleSubmit(resolve, () => resolve(null))());
    },
  };
}
