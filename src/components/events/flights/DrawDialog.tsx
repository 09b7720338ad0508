import { drawFields, FORMAT_RULES, isActiveParticipant, listEventHoles } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { DrawRequest, StartSheet } from '@/api/generated';
import { Notice, TileGrid, useToast } from '@/components/common';
import { FormDialog, NumberField, SegmentedField, SwitchField } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useCourse } from '@/hooks/courses/useCourse';
import { useDrawFlights } from '@/hooks/events/useStartSheet';
import { formatCount } from '@/utils';

import type { EventProps } from '../types';
import { previewDraw } from './drawPreview';
import { getFirstLocalTime, listParticipants } from './startSheet';

interface DrawDialogProps extends EventProps {
  sheet: StartSheet;
  onDismiss: () => void;
}

const drawSchema = z.object(drawFields);

const START_OPTIONS = [
  { value: 'one_tee', label: 'One tee' },
  { value: 'two_tees', label: 'Two tees' },
  { value: 'shotgun', label: 'Shotgun' },
];

const START_HINTS = {
  one_tee: 'Every flight starts on the first hole.',
  two_tees: 'Two flights at a time: one on hole 1 and one at the turn.',
  shotgun: 'A flight on every hole at once. B flights follow one interval later, on par 5s first.',
};

const ORDER_OPTIONS = [
  { value: 'random', label: 'At random' },
  { value: 'handicap', label: 'By handicap' },
  { value: 'name', label: 'By name' },
];

const SIZE_OPTIONS = [2, 3, 4, 5].map((size) => ({ value: size, label: String(size) }));

export default function DrawDialog({
  event,
  course,
  sheet,
  onDismiss,
}: DrawDialogProps): ReactElement {
  const showToast = useToast();
  const { maxTeamSize } = FORMAT_RULES[event.format];
  const courseQuery = useCourse(event.courseId);
  const holes = courseQuery.data?.holes;
  const { mutate, isPending, error } = useDrawFlights(event.id);
  const { control, handleSubmit } = useForm<DrawRequest>({
    resolver: zodResolver(drawSchema),
    defaultValues: {
      startType: 'one_tee',
      order: 'random',
      firstLocalTime: getFirstLocalTime(sheet),
      intervalMinutes: course.teeIntervalMin,
      flightSize: 4,
      ...(maxTeamSize > 1 && { teamSize: maxTeamSize, replacesTeams: false }),
    },
  });
  const startType = useWatch({ control, name: 'startType' });
  const request = drawSchema.safeParse(useWatch({ control })).data;
  const players = listParticipants(sheet).filter(isActiveParticipant);
  const playerCount = players.length;
  const preview =
    request && holes && playerCount > 0
      ? previewDraw(request, { players, event, holes: listEventHoles(event, holes) })
      : undefined;
  const isRedraw = sheet.flights.length > 0;

  function handleDrawn({ flights }: StartSheet): void {
    onDismiss();
    showToast(`${formatCount(flights.length, 'flight')} drawn`);
  }

  return (
    <FormDialog
      title={`Draw ${formatCount(playerCount, 'player')}`}
      description={
        isRedraw
          ? 'This replaces the current flights, so print the start sheet and flight cards again.'
          : undefined
      }
      control={control}
      error={error}
      maxWidth={520}
      onDismiss={onDismiss}
      action={{
        label: isRedraw ? 'Replace flights' : 'Draw',
        variant: isRedraw ? 'danger' : 'primary',
        isBusy: isPending,
        isDisabled: playerCount === 0 || preview?.isPossible === false,
        onPress: handleSubmit((values) => mutate(values, { onSuccess: handleDrawn })),
      }}
    >
      <SegmentedField
        control={control}
        name="startType"
        label="Start"
        options={START_OPTIONS.filter(
          ({ value }) => value !== 'two_tees' || event.holeSelection === 'all',
        )}
        hint={START_HINTS[startType]}
      />
      <TileGrid minTileWidth={140}>
        <TimeField control={control} name="firstLocalTime" label="First tee time" />
        <NumberField
          control={control}
          name="intervalMinutes"
          label="Interval"
          unit="min"
          inputMode="numeric"
        />
      </TileGrid>
      <SegmentedField
        control={control}
        name="flightSize"
        label="Players per flight"
        options={SIZE_OPTIONS}
      />
      <SegmentedField
        control={control}
        name="order"
        label="Group players"
        options={ORDER_OPTIONS}
        hint={
          maxTeamSize > 1
            ? 'Players without a team get one. By handicap, each team gets low and high ones.'
            : undefined
        }
      />
      {maxTeamSize > 2 && (
        <SegmentedField
          control={control}
          name="teamSize"
          label="Players per team"
          options={SIZE_OPTIONS.filter(({ value }) => value <= maxTeamSize)}
        />
      )}
      {maxTeamSize > 1 && players.some(({ team }) => team !== null) && (
        <SwitchField
          control={control}
          name="replacesTeams"
          label="Draw new teams"
          hint="When this is off, the existing teams stay together."
        />
      )}
      {/* A placeholder for `preview`, which prevents a layout shift of the dialog's action. */}
      {courseQuery.isPending && playerCount > 0 && (
        <Notice title="Working out the flights">The course is loading.</Notice>
      )}
      {preview && (
        <Notice tone={preview.isPossible ? 'ok' : 'warning'} title={preview.title}>
          {preview.message}
        </Notice>
      )}
    </FormDialog>
  );
}
