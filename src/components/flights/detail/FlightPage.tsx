import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row, useBreakpoint } from '@/components/common';
import { spacing } from '@/theme';

import FlightActions from './FlightActions';
import FlightConversation from './FlightConversation';
import type { FlightDetail } from './flightDetail';
import FlightPace from './FlightPace';
import FlightTabs from './FlightTabs';
import HoleTimesTable from './HoleTimesTable';
import InterventionLog from './InterventionLog';

interface FlightPageProps {
  detail: FlightDetail;
  onOpenFlight: (flightId: string) => void;
}

/** Flight detail as a screen's content: one card on a phone, and two columns otherwise. */
export default function FlightPage({ detail, onOpenFlight }: FlightPageProps): ReactElement {
  const { flight, timeline, utcOffsetMinutes, isPast } = detail;

  if (useBreakpoint() === 'compact') {
    return (
      <Card isFlush style={styles.fill}>
        <FlightTabs detail={detail} onOpenFlight={onOpenFlight} />
      </Card>
    );
  }
  return (
    <Row flex={1} gap="md" align="stretch">
      <ScrollView tabIndex={0} style={styles.records} contentContainerStyle={styles.cards}>
        <Card title="Pace">
          <FlightPace detail={detail} plotHeight={96} onOpenFlight={onOpenFlight} />
          <FlightActions detail={detail} />
        </Card>
        <Card isFlush title="Interventions">
          <InterventionLog flightId={flight.id} utcOffsetMinutes={utcOffsetMinutes} />
        </Card>
        <Card isFlush title="Holes">
          <HoleTimesTable timeline={timeline} utcOffsetMinutes={utcOffsetMinutes} />
        </Card>
      </ScrollView>
      <Card isFlush title="Messages" style={styles.messages}>
        <FlightConversation
          flightId={flight.id}
          utcOffsetMinutes={utcOffsetMinutes}
          canSend={flight.hasPhone && !isPast}
        />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The margin and padding leave room for the cards' shadows inside the scroll view.
  records: { flex: 1, margin: -spacing.xs },
  cards: { gap: spacing.md, padding: spacing.xs },
  messages: { width: '44%', maxWidth: 480 },
});
