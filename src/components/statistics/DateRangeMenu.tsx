import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { DateRange } from '@/api/generated';
import { Button, Menu } from '@/components/common';
import { formatDateRange } from '@/utils';

import { createRecentRange, getMonthRange, getPreviousRange } from './dateRanges';

interface DateRangeMenuProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
  onChooseDates: () => void;
}

function listPresets(today: string): [label: string, range: DateRange][] {
  const thisMonth = getMonthRange(today);
  return [
    ['Today', createRecentRange(today, 1)],
    ['Last 7 days', createRecentRange(today, 7)],
    ['Last 30 days', createRecentRange(today, 30)],
    ['This month', { from: thisMonth.from, to: today }],
    ['Last month', getPreviousRange(thisMonth)],
    ['Last 90 days', createRecentRange(today, 90)],
    ['Last 12 months', createRecentRange(today, 365)],
  ];
}

export default function DateRangeMenu({
  range,
  today,
  onChange,
  onChooseDates,
}: DateRangeMenuProps): ReactElement {
  const rangeLabel = formatDateRange(range.from, range.to);
  const presetItems = listPresets(today).map(([label, preset]) => ({
    label,
    isSelected: isEqual(preset, range),
    onPress: () => onChange(preset),
  }));
  return (
    <Menu
      label="Period"
      items={[...presetItems, { label: 'Choose dates…', onPress: onChooseDates }]}
      renderAnchor={(openMenu) => (
        <Button
          variant="outlined"
          icon="calendar-range"
          label={rangeLabel}
          accessibilityLabel={`Period: ${rangeLabel}`}
          onPress={openMenu}
        />
      )}
    />
  );
}
