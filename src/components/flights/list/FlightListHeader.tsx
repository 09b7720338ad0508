import { isEqual, partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip, Row, Text, useBreakpoint } from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { FLIGHT_FILTERS, type FlightFilter, NEEDS_MARSHAL_FILTER } from './flightFilters';

interface FlightListHeaderProps {
  /** In the order of `FLIGHT_FILTERS`. */
  flightCounts: readonly number[];
  activeFilter: FlightFilter;
  onSelect: (filter: FlightFilter) => void;
}

/** A chip for each filter that has flights. The "Needs a marshal" filter is opened by its tile. */
function FlightListHeader({
  flightCounts,
  activeFilter,
  onSelect,
}: FlightListHeaderProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const [secondaryFilters, primaryFilters] = partition(
    FLIGHT_FILTERS,
    ({ isSecondary = false }) => isSecondary,
  );

  function renderChip(filter: FlightFilter): ReactElement | null {
    const { key, label, icon, tone } = filter;
    const isSelected = filter === activeFilter;
    const flightCount = flightCounts[FLIGHT_FILTERS.indexOf(filter)] ?? 0;
    const hasCount = key !== undefined && !filter.needsWholeDay;
    const isOffered = !hasCount || (flightCount > 0 && filter !== NEEDS_MARSHAL_FILTER);
    if (!isOffered && !isSelected) return null;
    // A phone has no title that names the selected filter.
    const countLabel = isSelected && isCompact ? `${label} ${flightCount}` : String(flightCount);
    return (
      <FilterChip
        key={label}
        label={hasCount ? countLabel : label}
        accessibilityLabel={filter.needsWholeDay ? label : `${label}: ${flightCount}`}
        icon={icon}
        tone={tone}
        isSelected={isSelected}
        onPress={() => onSelect(filter)}
      />
    );
  }

  return (
    <View role="group" aria-label="Filter flights" style={!isCompact && styles.header}>
      {isCompact ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
        >
          {FLIGHT_FILTERS.map(renderChip)}
        </ScrollView>
      ) : (
        <>
          <Row wrap gap="xs" rowGap={0} style={styles.row}>
            <Text variant="headlineSmall" headingLevel={2} style={styles.title}>
              {activeFilter.key === undefined ? 'Flights' : activeFilter.label}
            </Text>
            {secondaryFilters.map(renderChip)}
          </Row>
          <Row wrap gap="xs" rowGap={0} style={styles.row}>
            {primaryFilters.map(renderChip)}
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs, alignContent: 'center' },
  title: { flexGrow: 1 },
});

export default memo(FlightListHeader, isEqual);
