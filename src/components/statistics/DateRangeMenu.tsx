import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { DateRange } from '@/api/generated';
import { Button, Menu } from '@/components/common';
import { formatDateRange } from '@/utils';

import { createRecentRange } from './dateRanges';

interface DateRangeMenuProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
  onChooseDates: () => void;
}

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
  { label: 'Last 90 days', dayCount: 90 },
  { label: 'Last 12 months', dayCount: 365 },
];

export default function DateRangeMenu({
  range,
  today,
  onChange,
  onChooseDates,
}: DateRangeMenuProps): ReactElement {
  const rangeLabel = formatDateRange(range.from, range.to);
  const presetItems = PRESETS.map(({ label, dayCount }) => {
    const preset = createRecentRange(today, dayCount);
    return { label, isSelected: isEqual(preset, range), onPress: () => onChange(preset) };
  });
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
