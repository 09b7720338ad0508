import type { ReactElement } from 'react';

import type { DateRange } from '@/api/generated';

export const STATISTICS_TABS = [
  { key: 'overview', label: 'Overview' },
  { key: 'holes', label: 'Holes' },
  { key: 'rounds', label: 'Rounds' },
  { key: 'flights', label: 'Flights' },
  { key: 'compare', label: 'Compare' },
] as const;

export interface StatisticsTabProps {
  range: DateRange;
  /** Shown when no flight played in `range`. */
  empty: ReactElement;
}
