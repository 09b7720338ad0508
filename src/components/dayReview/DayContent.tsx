import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Course, DayReview } from '@/api/generated';
import { Card, Column, Row, Text, useBreakpoint } from '@/components/common';
import { useLinkedHoles } from '@/hooks/pace/useLinkedHoles';
import { spacing } from '@/theme';
import { abbreviateHoleLabel } from '@/utils';

import DayChart from './DayChart';
import DayHeading from './DayHeading';
import { getTimeRange } from './dayLines';
import DayTable from './DayTable';
import FlightExplanation from './FlightExplanation';
import ReplayControls from './ReplayControls';
import ReplayMap from './ReplayMap';
import { useChartZoom } from './useChartZoom';
import { useReplay } from './useReplay';

interface DayContentProps {
  course: Course;
  /** Must have a flight. */
  day: DayReview;
  selectedFlightId: string | undefined;
  /** Keep the identity of this and the next function between renders. */
  onSelectFlight: (flightId: string) => void;
  onOpenFlight: (flightId: string) => void;
}

/** The page's header, and the card's heading, time axis and replay controls. */
const NON_PLOT_HEIGHT = 348;
const STACKED_PLOT_HEIGHT = 324;

export default function DayContent({
  course,
  day,
  selectedFlightId,
  onSelectFlight,
  onOpenFlight,
}: DayContentProps): ReactElement {
  const breakpoint = useBreakpoint();
  const isExpanded = breakpoint === 'expanded';
  const isCompact = breakpoint === 'compact';
  const windowHeight = useWindowDimensions().height;
  const { holes, scenery } = useLinkedHoles(course, day.courseIds);
  const chartHoles = useMemo(() => {
    const labels = holes.map(({ label }) => label);
    return isCompact
      ? holes.map(({ id, label }) => ({ id, label: abbreviateHoleLabel(label, labels) }))
      : holes;
  }, [holes, isCompact]);
  const range = useMemo(() => getTimeRange(day), [day]);
  const flight = day.flights.find(({ id }) => id === selectedFlightId);
  const replay = useReplay(day, range, flight);
  const zoom = useChartZoom(range, isCompact);
  // The map is the costly part of a frame, so it may lag behind the scrubber.
  const mapTime = useDeferredValue(replay.time);
  const [showsTable, setShowsTable] = useState(false);
  const selection = { day, selectedFlightId, onSelectFlight };

  const heading = (
    <DayHeading day={day} showsTable={showsTable} zoom={zoom} onChangeView={setShowsTable} />
  );
  const groups = showsTable ? (
    <DayTable {...selection} isVirtualized={isExpanded} />
  ) : (
    <DayChart
      {...selection}
      holes={chartHoles}
      range={range}
      scale={zoom.scale}
      onSeek={replay.seekTo}
      cursorTime={replay.time}
      height={isExpanded ? windowHeight - NON_PLOT_HEIGHT : STACKED_PLOT_HEIGHT}
    />
  );
  const controls = <ReplayControls replay={replay} range={range} clock={day} />;
  const map = (
    <ReplayMap {...selection} course={course} holes={holes} scenery={scenery} time={mapTime} />
  );
  const explanation = flight ? (
    <FlightExplanation
      flight={flight}
      day={day}
      onSelectFlight={onSelectFlight}
      onOpenFlight={onOpenFlight}
    />
  ) : (
    <Text color="onSurfaceVariant">
      Choose a line by pointer or arrow key, a row of the table or a flight on the map to see where
      its time went.
    </Text>
  );

  if (!isExpanded) {
    return (
      <>
        <Card>
          {heading}
          {showsTable ? (
            <ScrollView nestedScrollEnabled style={styles.stackedTable}>
              {groups}
            </ScrollView>
          ) : (
            groups
          )}
        </Card>
        <Card>{explanation}</Card>
        <Card isFlush>
          <Column style={styles.stackedMap}>{map}</Column>
          <Column style={styles.stackedControls}>{controls}</Column>
        </Card>
      </>
    );
  }
  return (
    <Row flex={1} gap="md" align="stretch">
      <Card style={styles.fill}>
        {heading}
        {showsTable ? groups : <ScrollView style={styles.fill}>{groups}</ScrollView>}
        {controls}
      </Card>
      <Column gap="md" style={styles.side}>
        <Card isFlush style={styles.map}>
          {map}
        </Card>
        <Card isFlush style={styles.explanation}>
          <ScrollView contentContainerStyle={styles.explanationContent}>{explanation}</ScrollView>
        </Card>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  side: { width: 360 },
  map: { flex: 1, minHeight: 200 },
  explanation: { maxHeight: '58%' },
  explanationContent: { padding: spacing.lg },
  stackedTable: { maxHeight: STACKED_PLOT_HEIGHT },
  stackedMap: { height: 420 },
  stackedControls: { padding: spacing.md },
});
