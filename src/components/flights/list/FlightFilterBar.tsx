import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip, useBreakpoint } from '@/components/common';
import { spacing } from '@/theme';

import type { FlightSummary } from '../flightSummaries';
import { FLIGHT_FILTERS, type FlightFilter, NEEDS_MARSHAL_FILTER } from './flightFilters';

interface FlightFilterBarProps {
  summaries: readonly FlightSummary[];
  activeFilter: FlightFilter;
  onSelect: (filter: FlightFilter) => void;
}

/** A chip for each filter that has flights. The "Needs a marshal" filter is opened by its tile. */
export default function FlightFilterBar({
  summaries,
  activeFilter,
  onSelect,
}: FlightFilterBarProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';

  const chips = FLIGHT_FILTERS.map((filter) => {
    const { label, icon, tone } = filter;
    const isSelected = filter === activeFilter;
    const flightCount = filter.selectFlights(summaries).length;
    const isOffered = !icon || (flightCount > 0 && filter !== NEEDS_MARSHAL_FILTER);
    if (!isOffered && !isSelected) return null;
    // On a wide screen, the list's title names the selected filter.
    const countLabel = isSelected && isCompact ? `${label} ${flightCount}` : String(flightCount);
    return (
      <FilterChip
        key={label}
        label={icon ? countLabel : label}
        accessibilityLabel={`${label}: ${flightCount}`}
        icon={icon}
        tone={tone}
        isSelected={isSelected}
        onPress={() => onSelect(filter)}
      />
    );
  });

  return (
    <View role="group" aria-label="Filter flights">
      {isCompact ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
        >
          {chips}
        </ScrollView>
      ) : (
        <View style={styles.wrapped}>{chips}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
