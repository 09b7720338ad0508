import { EVENT_FORMATS, type EventFormat, FORMAT_RULES, HOLES_PER_NINE } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { CourseSummary } from '@/api/generated';
import { TileGrid } from '@/components/common';
import { NumberField, SegmentedField, Select, SelectField, TextField } from '@/components/forms';
import { DateField } from '@/components/forms/dates';

import { FORMAT_NAMES } from '@/utils';
import type { EventValues } from './eventSettings';
import { listTeeSetOptions } from './teeSetOptions';

interface EventFieldsProps {
  control: Control<EventValues>;
  course: CourseSummary;
  /** Only a new event can choose its course. */
  courseField?: ReactElement;
}

const FORMAT_HINTS: Record<EventFormat, string> = {
  stroke: 'The fewest strokes win.',
  stableford: 'Two points for a net par, one more or less for each stroke.',
  four_ball: 'Pairs. The better score counts on each hole.',
  foursomes: 'Pairs take turns with one ball.',
  scramble: 'Teams of 2 to 4 play on from their best shot.',
  fairway: 'One point for each fairway hit on a par 4 or 5.',
};

const FORMAT_OPTIONS = EVENT_FORMATS.map((value) => ({
  value,
  label: FORMAT_NAMES[value],
  description: FORMAT_HINTS[value],
}));

const FOUR_BALL_OPTIONS = [
  { value: 'points', label: 'Stableford points' },
  { value: 'strokes', label: 'Strokes' },
];

const HOLE_OPTIONS = [
  { value: 'all', label: '18 holes' },
  { value: 'front_nine', label: 'Front nine' },
  { value: 'back_nine', label: 'Back nine' },
];

function describeAllowance(format: EventFormat): string {
  const { hasSharedBall, handicapPercentsByTeamSize } = FORMAT_RULES[format];
  if (handicapPercentsByTeamSize)
    return `Of the standard shares, such as ${handicapPercentsByTeamSize[4]?.join(', ')}% for a team of four.`;
  return `The share of ${hasSharedBall ? "the partners' combined" : 'each'} course handicap that counts.`;
}

const RANKING_OPTIONS = [
  { value: 'net', label: 'Net' },
  { value: 'gross', label: 'Gross' },
];

export default function EventFields({
  control,
  course,
  courseField,
}: EventFieldsProps): ReactElement {
  const { field: formatField } = useController({ control, name: 'format' });
  const { field: allowanceField } = useController({ control, name: 'handicapAllowancePercent' });
  const format = formatField.value;
  const { scoringMethod } = FORMAT_RULES[format];

  function selectFormat(newFormat: EventFormat): void {
    if (newFormat !== format)
      allowanceField.onChange(FORMAT_RULES[newFormat].defaultAllowancePercent);
    formatField.onChange(newFormat);
  }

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
      {course.holeCount > HOLES_PER_NINE && (
        <SegmentedField
          control={control}
          name="holeSelection"
          label="Holes"
          options={HOLE_OPTIONS}
        />
      )}
      <Select
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        hint={FORMAT_HINTS[format]}
        onChange={selectFormat}
      />
      {scoringMethod === null && (
        <SegmentedField
          control={control}
          name="fourBallScoringMethod"
          label="Scored in"
          options={FOUR_BALL_OPTIONS}
        />
      )}
      {scoringMethod !== 'fairways' && (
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
        hint={describeAllowance(format)}
        unit="%"
        inputMode="numeric"
      />
    </>
  );
}
