import type { ClubhouseRow } from '@/api/generated';
import { compareNames } from '@/utils';

function isUnstarted({ status, thru, position }: ClubhouseRow): boolean {
  return status === 'active' && thru === 0 && position === null;
}

/**
 * Sorts the players without a score by name, and leaves every other row at its index. The API
 * orders them by player number, which is random so that it reveals no name to other flights.
 */
export function sortUnstartedRows<Row extends ClubhouseRow>(rows: Row[]): Row[] {
  const unstartedRows = rows.filter(isUnstarted).sort(compareNames);
  return rows.map((row) => (isUnstarted(row) ? (unstartedRows.shift() ?? row) : row));
}
