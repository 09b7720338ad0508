import type { ReactElement } from 'react';

import type { StartListEntry } from '@/api/generated';
import { Button, type DataTableColumn, Notice, TwoLineCell } from '@/components/common';
import { formatCount } from '@/utils';

import DialogTable from '../DialogTable';

interface ProblemRowsProps {
  entries: StartListEntry[];
  onSkip: (rowNumbers: number[]) => void;
}

export default function ProblemRows({ entries, onSkip }: ProblemRowsProps): ReactElement {
  const skipAllAction = {
    label: 'Skip them all',
    onPress: () => onSkip(entries.map(({ rowNumber }) => rowNumber)),
  };
  const columns: DataTableColumn<StartListEntry>[] = [
    { title: 'Row', width: 40, renderCell: ({ rowNumber }) => rowNumber },
    {
      title: 'Problem',
      renderCell: ({ name, problems }) => (
        <TwoLineCell
          title={name || 'No name'}
          detail={problems.map(({ message }) => message).join('\n')}
          detailTone="behind"
        />
      ),
    },
    {
      title: 'Leave out',
      width: 80,
      align: 'center',
      renderCell: ({ rowNumber }) => (
        <Button
          variant="text"
          label="Skip"
          accessibilityLabel={`Skip row ${rowNumber}`}
          onPress={() => onSkip([rowNumber])}
        />
      ),
    },
  ];

  return (
    <>
      <Notice
        tone="behind"
        title={formatCount(entries.length, 'row has a problem', 'rows have a problem')}
        action={entries.length > 1 ? skipAllAction : undefined}
      >
        Correct the file and choose it again, change a column above, or skip the row.
      </Notice>
      <DialogTable
        label="Rows with problems"
        columns={columns}
        items={entries}
        getKey={({ rowNumber }) => String(rowNumber)}
      />
    </>
  );
}
