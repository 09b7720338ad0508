import type { ReactElement } from 'react';

import type { BookingChange, TeeSheet } from '@/api/generated';
import { Chip, type DataTableColumn, DialogTable, TwoLineCell } from '@/components/common';

import { formatNames, formatTeeTime } from '../sheetWording';
import { CHANGE_APPEARANCES, describeChange } from './changeWording';

interface ChangeTableProps {
  sheet: TeeSheet;
  changes: BookingChange[];
}

export default function ChangeTable({ sheet, changes }: ChangeTableProps): ReactElement {
  const columns: DataTableColumn<BookingChange>[] = [
    {
      title: 'Time',
      width: 52,
      variant: 'titleLarge',
      renderCell: ({ after }) => formatTeeTime(after),
    },
    {
      title: 'Group',
      renderCell: (change) => (
        <TwoLineCell
          title={formatNames(change.after.playerNames)}
          detail={describeChange(sheet, change).join('\n')}
        />
      ),
    },
    {
      title: 'Change',
      width: 92,
      align: 'right',
      renderCell: ({ type }) => <Chip {...CHANGE_APPEARANCES[type]} />,
    },
  ];
  return <DialogTable label="Changes to the tee sheet" columns={columns} items={changes} />;
}
