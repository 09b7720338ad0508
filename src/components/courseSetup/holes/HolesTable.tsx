import { type CourseDraft, type CourseProblem, type HoleDraft, suggestPar } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { Card, DataTable, type DataTableColumn, Text } from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { formatDistance, MISSING_VALUE } from '@/utils';

import { describeTotals } from '../courseWording';
import HoleCell from './HoleCell';
import { calculateTotals } from './holeTotals';

interface HolesTableProps {
  title: string;
  /** Shown between the title and the table. */
  children: ReactNode;
  control: Control<CourseDraft>;
  holes: HoleDraft[];
  problems: CourseProblem[];
}

export default function HolesTable({
  title,
  control,
  holes,
  problems,
  children,
}: HolesTableProps): ReactElement {
  const unit = useDistanceUnit();
  const repetitions = problems.filter(({ code }) => code === 'repeated_stroke_index');

  const columns: DataTableColumn<HoleDraft>[] = [
    {
      title: 'Hole',
      width: 40,
      isTopAligned: true,
      variant: 'headlineSmall',
      renderCell: ({ number }) => number,
    },
    {
      title: 'Par',
      isTopAligned: true,
      renderCell: (hole) => (
        <HoleCell
          control={control}
          holeNumber={hole.number}
          field="par"
          placeholder={String(suggestPar(hole) ?? '')}
        />
      ),
    },
    {
      title: 'Stroke index',
      isTopAligned: true,
      renderCell: ({ number }) => (
        <HoleCell
          control={control}
          holeNumber={number}
          field="strokeIndex"
          warning={repetitions.find(({ holeNumber }) => holeNumber === number)?.message}
        />
      ),
    },
    {
      title: 'Par time, min',
      isTopAligned: true,
      renderCell: (hole) => (
        <HoleCell
          control={control}
          holeNumber={hole.number}
          field="parTimeMin"
          placeholder={String(calculateTotals([hole]).parTimeMin || '')}
        />
      ),
    },
    {
      title: 'Length',
      width: 64,
      align: 'right',
      variant: 'titleLarge',
      minTableWidth: 520,
      isTopAligned: true,
      renderCell: (hole) => {
        const { lengthMeters } = calculateTotals([hole]);
        return lengthMeters > 0 ? formatDistance(lengthMeters, unit) : MISSING_VALUE;
      },
    },
  ];

  return (
    <Card
      isFlush
      title={title}
      trailing={
        <Text variant="labelMedium" color="onSurfaceVariant">
          {describeTotals(holes)}
        </Text>
      }
    >
      {children}
      <DataTable
        label={title}
        columns={columns}
        items={holes}
        getKey={({ number }) => String(number)}
      />
    </Card>
  );
}
