import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { CourseSummary, EventSettings } from '@/api/generated';
import { TileGrid } from '@/components/common';
import { NumberField, SegmentedField, SelectField, TextField } from '@/components/forms';
import { DateField } from '@/components/forms/dates';

import { listTeeSetOptions } from './teeSetOptions';

interface EventFieldsProps {
  control: Control<EventSettings>;
  course: CourseSummary;
  /** Only a new event can choose its course. */
  courseField?: ReactElement;
}

const FORMAT_OPTIONS = [
  { value: 'stroke', label: 'Stroke play' },
  { value: 'fairway', label: 'Fairway challenge' },
];

const FORMAT_HINTS = {
  stroke: 'The fewest strokes win. Ties go to countback.',
  fairway: 'One point for each fairway hit on a par 4 or 5. Ties go to the gross score.',
};

const RANKING_OPTIONS = [
  { value: 'net', label: 'Net' },
  { value: 'gross', label: 'Gross' },
];

export default function EventFields({
  control,
  course,
  courseField,
}: EventFieldsProps): ReactElement {
  const format = useWatch({ control, name: 'format' });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Event name"
        autoCapitalize="words"
        autoFocus={courseField !== undefined}
      />
      {courseField}
      <TileGrid minTileWidth={200}>
        <DateField control={control} name="date" label="Date" />
        {course.teeSets.length > 0 && (
          <SelectField
            control={control}
            name="teeSetId"
            label="Tee"
            options={listTeeSetOptions(course.teeSets)}
          />
        )}
      </TileGrid>
      <SegmentedField
        control={control}
        name="format"
        label="Format"
        options={FORMAT_OPTIONS}
        hint={FORMAT_HINTS[format]}
      />
      {format === 'stroke' && (
        <SegmentedField
          control={control}
          name="rankingBasis"
          label="Ranked by"
          options={RANKING_OPTIONS}
        />
      )}
      <NumberField
        control={control}
        name="handicapAllowancePercent"
        label="Handicap allowance"
        hint="The share of each course handicap that counts towards net scores."
        unit="%"
        inputMode="numeric"
      />
    </>
  );
}
