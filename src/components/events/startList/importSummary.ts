import type { StartListEntry } from '@/api/generated';
import { formatCount, formatNumber, joinDetails } from '@/utils';

const MAX_LISTED_ROW_COUNT = 12;

export const CHANGE_LABELS = { added: 'New', updated: 'Updated', unchanged: 'Unchanged' };

/** "4 new · 2 unchanged · 3 flights". */
export function summarizeEntries(entries: StartListEntry[], flightCount: number): string {
  const changeCounts = Object.entries(CHANGE_LABELS).map(([change, label]) => {
    const entryCount = entries.filter((entry) => entry.change === change).length;
    return entryCount > 0 && `${formatNumber(entryCount)} ${label.toLowerCase()}`;
  });
  return joinDetails(...changeCounts, flightCount > 0 && formatCount(flightCount, 'flight'));
}

export function describeIgnoredRows(rowNumbers: number[]): string {
  if (rowNumbers.length === 1) return `Row ${rowNumbers[0]} is left out.`;
  const otherCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  const suffix = otherCount > 0 ? ` and ${otherCount} more` : '';
  return `Rows ${rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ')}${suffix} are left out.`;
}
