import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Course, LiveFlights } from '@/api/generated';
import { Button, Card, IconButton, Row, useBreakpoint } from '@/components/common';
import {
  BroadcastDialog,
  createFlightDetail,
  FlightList,
  toMapFlights,
  useFlightSummaries,
} from '@/components/flights';
import { usePaceClock } from '@/components/flights/usePaceClock';
import { CourseMap } from '@/components/map';
import { spacing } from '@/theme';

import EventFlightPanel from './EventFlightPanel';
import PaceCounts from './PaceCounts';

interface LiveFlightsViewProps {
  eventId: string;
  course: Course;
  live: LiveFlights;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string | undefined) => void;
}

export default function LiveFlightsView({
  eventId,
  course,
  live,
  selectedFlightId,
  onSelectFlight,
}: LiveFlightsViewProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const summaries = useFlightSummaries(live);
  const now = usePaceClock(live);
  const [isListOpen, setIsListOpen] = useState(false);
  const [isBroadcasting, setIsBroadcasting] = useState(false);
  const selectedSummary = summaries.find(({ flight }) => flight.id === selectedFlightId);
  const isMapVisible = !isCompact || (!isListOpen && !selectedSummary);
  const BroadcastButton = isCompact ? IconButton : Button;

  return (
    <>
      {isMapVisible && (
        <Card isFlush style={styles.map}>
          <CourseMap
            courseId={course.id}
            holes={course.holes}
            scenery={course.scenery}
            attribution={course.attribution}
            flights={toMapFlights(summaries)}
            selectedFlightId={selectedFlightId}
            onFlightPress={onSelectFlight}
          />
        </Card>
      )}
      {selectedSummary ? (
        <Card isFlush style={styles.panel}>
          <EventFlightPanel
            detail={createFlightDetail(selectedSummary.flight, live, [course], now)}
            onClose={() => onSelectFlight(undefined)}
          />
        </Card>
      ) : (
        <Card isFlush style={isListOpen && styles.panel}>
          <Row style={styles.bar}>
            <PaceCounts summaries={summaries} />
            <BroadcastButton
              variant="text"
              icon="bullhorn-outline"
              label="Message all"
              isDisabled={summaries.length === 0}
              onPress={() => setIsBroadcasting(true)}
            />
            <IconButton
              variant="tonal"
              icon={isListOpen ? 'chevron-down' : 'format-list-bulleted'}
              label={isListOpen ? 'Hide the list of flights' : 'Show the list of flights'}
              isDisabled={summaries.length === 0 && !isListOpen}
              onPress={() => setIsListOpen(!isListOpen)}
            />
          </Row>
          {isListOpen && <FlightList summaries={summaries} onFlightPress={onSelectFlight} />}
        </Card>
      )}
      {isBroadcasting && (
        <BroadcastDialog scope={{ eventId }} onDismiss={() => setIsBroadcasting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 4 },
  panel: { flex: 5 },
  bar: { padding: spacing.sm, paddingLeft: spacing.lg },
});
