import type { StartListEntry } from '@/api/generated';
import { formatCount, formatNumber, joinDetails } from '@/utils';

export const CHANGE_LABELS = { added: 'New', updated: 'Updated', unchanged: 'Unchanged' };

/** "4 new · 2 unchanged · 3 flights". */
export function summarizePlayers(entries: StartListEntry[], flightCount: number): string {
  const changeCounts = Object.entries(CHANGE_LABELS).map(([change, label]) => {
    const entryCount = entries.filter((entry) => entry.change === change).length;
    return entryCount > 0 && `${formatNumber(entryCount)} ${label.toLowerCase()}`;
  });
  return joinDetails(...changeCounts, flightCount > 0 && formatCount(flightCount, 'flight'));
}
