import { type ReactElement, useState } from 'react';

import type { DateRange } from '@/api/generated';
import {
  Button,
  FilterChip,
  Menu,
  QueryView,
  Row,
  SkeletonTable,
  Text,
  TileGrid,
} from '@/components/common';
import { DateRangePickerDialog } from '@/components/forms/dates';
import { usePeriodComparison } from '@/hooks/statistics/useReports';
import { formatDateRange } from '@/utils';

import { getPreviousRange, getRangeYearEarlier } from '../dateRanges';
import { COMPARISON_FILTERS, type ComparisonFilters } from './comparisonFilters';
import DifferenceCard from './DifferenceCard';

interface CompareTabProps {
  range: DateRange;
  today: string;
}

const OTHER_PERIODS = [
  { label: 'The period before', getRange: getPreviousRange },
  { label: 'A year earlier', getRange: getRangeYearEarlier },
];

const MIN_CARD_WIDTH = 300;

export default function CompareTab({ range, today }: CompareTabProps): ReactElement {
  // A preset follows the selected period, and chosen dates stay.
  const [otherPeriod, setOtherPeriod] = useState({ getRange: getPreviousRange });
  const [filters, setFilters] = useState<ComparisonFilters>({});
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const otherRange = otherPeriod.getRange(range);
  const otherLabel = formatDateRange(otherRange.from, otherRange.to);
  const query = usePeriodComparison({
    ...range,
    ...filters,
    otherFrom: otherRange.from,
    otherTo: otherRange.to,
  });

  return (
    <>
      <Row wrap>
        <Menu
          label="Compare with"
          items={[
            ...OTHER_PERIODS.map(({ label, getRange }) => ({
              label,
              isSelected: getRange === otherPeriod.getRange,
              onPress: () => setOtherPeriod({ getRange }),
            })),
            { label: 'Choose dates…', onPress: () => setIsCalendarOpen(true) },
          ]}
          renderAnchor={(openMenu) => (
            <Button
              variant="outlined"
              icon="swap-horizontal"
              label={`Against ${otherLabel}`}
              onPress={openMenu}
            />
          )}
        />
        {COMPARISON_FILTERS.map(({ name, title, options }) => (
          <Menu
            key={name}
            label={title}
            items={options.map(({ value, label }) => ({
              label,
              isSelected: value === filters[name],
              onPress: () => setFilters({ ...filters, [name]: value }),
            }))}
            renderAnchor={(openMenu) => (
              <FilterChip
                label={options.find(({ value }) => value === filters[name])?.label ?? title}
                icon="chevron-down"
                tone={filters[name] === undefined ? undefined : 'ok'}
                onPress={openMenu}
              />
            )}
          />
        ))}
      </Row>
      <QueryView query={query} skeleton={<SkeletonTable />}>
        {({ differences }) => (
          <TileGrid minTileWidth={MIN_CARD_WIDTH}>
            {differences.map((result) => (
              <DifferenceCard
                key={result.measure}
                result={result}
                periodLabel={formatDateRange(range.from, range.to)}
                otherPeriodLabel={otherLabel}
              />
            ))}
          </TileGrid>
        )}
      </QueryView>
      <Text variant="bodySmall" color="onSurfaceVariant">
        Full rounds with a time on every hole. A difference shows that play changed, not why.
      </Text>
      {isCalendarOpen && (
        <DateRangePickerDialog
          title="Compare with"
          value={otherRange}
          maxDate={today}
          onChange={(dates) => setOtherPeriod({ getRange: () => dates })}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
