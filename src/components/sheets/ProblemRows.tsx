import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { StartListEntry } from '@/api/generated';
import {
  Button,
  type DataTableColumn,
  Notice,
  TwoLineCell,
  DialogTable,
} from '@/components/common';
import { formatCount } from '@/utils';

export type ProblemPlayer = Pick<StartListEntry, 'rowNumber' | 'name' | 'problems'>;

interface ProblemRowsProps {
  entries: ProblemPlayer[];
  onSkip: (rowNumbers: number[]) => void;
}

export default function ProblemRows({ entries, onSkip }: ProblemRowsProps): ReactElement {
  const rowNumbers = uniq(entries.map(({ rowNumber }) => rowNumber));
  const skipAllAction = {
    label: 'Skip them all',
    onPress: () => onSkip(rowNumbers),
  };
  const columns: DataTableColumn<ProblemPlayer>[] = [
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
        title={formatCount(rowNumbers.length, 'row has a problem', 'rows have a problem')}
        action={rowNumbers.length > 1 ? skipAllAction : undefined}
      >
        Correct the file and choose it again, change a column above, or skip the row.
      </Notice>
      <DialogTable label="Rows with problems" columns={columns} items={entries} />
    </>
  );
}
