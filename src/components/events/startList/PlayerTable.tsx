import type { ReactElement } from 'react';

import type { CourseSummary, StartListEntry } from '@/api/generated';
import { Chip, type DataTableColumn, DialogTable } from '@/components/common';
import {
  formatHandicap,
  formatHandicapIndex,
  formatHoleName,
  formatStartHole,
  MISSING_VALUE,
} from '@/utils';

import { findTeeSetName } from '../settings/teeSetOptions';
import { CHANGE_LABELS } from './importSummary';

interface PlayerTableProps {
  entries: StartListEntry[];
  course: CourseSummary;
}

const CHANGE_TONES = { added: 'ok', updated: 'info', unchanged: 'neutral' } as const;

function describeHandicap({ handicap, courseHandicap }: StartListEntry): string {
  if (handicap !== null) return formatHandicapIndex(handicap);
  return courseHandicap === null ? MISSING_VALUE : `Course ${formatHandicap(courseHandicap)}`;
}

export default function PlayerTable({ entries, course }: PlayerTableProps): ReactElement {
  const columns: DataTableColumn<StartListEntry>[] = [
    { title: 'Row', width: 40, renderCell: ({ rowNumber }) => rowNumber },
    { title: 'Name', variant: 'titleSmall', renderCell: ({ name }) => name },
    { title: 'E-mail', minTableWidth: 700, renderCell: ({ email }) => email ?? MISSING_VALUE },
    {
      title: 'Handicap',
      width: 88,
      minTableWidth: 520,
      renderCell: describeHandicap,
    },
    {
      title: 'Tee',
      width: 72,
      minTableWidth: 820,
      renderCell: ({ teeSetId }) => findTeeSetName(course.teeSets, teeSetId) ?? MISSING_VALUE,
    },
    {
      title: 'Start',
      width: 120,
      minTableWidth: 520,
      renderCell: ({ start }) =>
        start
          ? `${start.localTime ?? MISSING_VALUE}, ${formatHoleName(formatStartHole(start, course))}`
          : MISSING_VALUE,
    },
    {
      title: 'Change',
      width: 96,
      align: 'right',
      renderCell: ({ change }) => (
        <Chip label={CHANGE_LABELS[change]} tone={CHANGE_TONES[change]} />
      ),
    },
  ];

  return <DialogTable label="Players in the file" columns={columns} items={entries} />;
}
