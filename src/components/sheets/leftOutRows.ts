import { compact } from 'es-toolkit';

import type { StartListPreview } from '@/api/generated';
import { formatCount } from '@/utils';

const MAX_LISTED_ROW_COUNT = 12;

function describeIgnoredRows(rowNumbers: number[]): string {
  if (rowNumbers.length === 1) return `Row ${rowNumbers[0]} is left out.`;
  const otherCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  const suffix = otherCount > 0 ? ` and ${otherCount} more` : '';
  return `Rows ${rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ')}${suffix} are left out.`;
}

/** "Not imported: 1 cancelled row and 2 rows for other dates. Row 9 is left out." */
export function describeLeftOutRows({
  ignoredRowNumbers,
  cancelledRowCount,
  otherDateRowCount,
}: Pick<
  StartListPreview,
  'ignoredRowNumbers' | 'cancelledRowCount' | 'otherDateRowCount'
>): string {
  const counts = compact([
    cancelledRowCount > 0 && formatCount(cancelledRowCount, 'cancelled row'),
    otherDateRowCount > 0 &&
      formatCount(otherDateRowCount, 'row for another date', 'rows for other dates'),
  ]);
  return compact([
    counts.length > 0 && `Not imported: ${counts.join(' and ')}.`,
    ignoredRowNumbers.length > 0 && describeIgnoredRows(ignoredRowNumbers),
  ]).join(' ');
}
