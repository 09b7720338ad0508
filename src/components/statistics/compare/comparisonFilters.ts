import type { ChoiceOption } from '@/components/common';
import type { ComparisonQuery } from '@/hooks/statistics/useReports';

export type ComparisonFilters = Pick<ComparisonQuery, 'days' | 'groupSize' | 'transport' | 'play'>;

type Filter = {
  [Name in keyof ComparisonFilters]-?: {
    name: Name;
    title: string;
    /** The first one filters nothing. */
    options: ChoiceOption<ComparisonFilters[Name]>[];
  };
}[keyof ComparisonFilters];

export const COMPARISON_FILTERS: Filter[] = [
  {
    name: 'days',
    title: 'Day of the week',
    options: [
      { value: undefined, label: 'All days' },
      { value: 'weekdays', label: 'Weekdays' },
      { value: 'weekends', label: 'Weekends' },
      { value: 'mon', label: 'Mondays' },
      { value: 'tue', label: 'Tuesdays' },
      { value: 'wed', label: 'Wednesdays' },
      { value: 'thu', label: 'Thursdays' },
      { value: 'fri', label: 'Fridays' },
      { value: 'sat', label: 'Saturdays' },
      { value: 'sun', label: 'Sundays' },
    ],
  },
  {
    name: 'groupSize',
    title: 'Group size',
    options: [
      { value: undefined, label: 'All group sizes' },
      { value: 1, label: 'Single players' },
      { value: 2, label: 'Two-balls' },
      { value: 3, label: 'Three-balls' },
      { value: 4, label: 'Four-balls' },
    ],
  },
  {
    name: 'transport',
    title: 'Carts',
    options: [
      { value: undefined, label: 'Walking and carts' },
      { value: 'walking', label: 'Walking' },
      { value: 'carts', label: 'In carts' },
    ],
  },
  {
    name: 'play',
    title: 'Events',
    options: [
      { value: undefined, label: 'All play' },
      { value: 'general', label: 'Without events' },
      { value: 'events', label: 'Events only' },
    ],
  },
];
