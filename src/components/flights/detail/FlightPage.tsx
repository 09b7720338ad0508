import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardScrollView, Column, Row, useBreakpoint } from '@/components/common';

import FlightActions from './FlightActions';
import FlightConversation from './FlightConversation';
import type { FlightDetail } from './flightDetail';
import FlightFigures from './FlightFigures';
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
      <Card isFlush style={pageStyles.fill}>
        <FlightTabs detail={detail} onOpenFlight={onOpenFlight} />
      </Card>
    );
  }
  return (
    <Row flex={1} gap="md" align="stretch">
      <Column flex={1}>
        <CardScrollView>
          <Card title="Pace">
            <FlightFigures detail={detail} />
            <FlightPace detail={detail} plotHeight={96} onOpenFlight={onOpenFlight} />
            <FlightActions detail={detail} />
          </Card>
          <Card isFlush title="Interventions">
            <InterventionLog
              flightId={flight.id}
              course={detail.course}
              utcOffsetMinutes={utcOffsetMinutes}
            />
          </Card>
          <Card isFlush title="Holes">
            <HoleTimesTable timeline={timeline} utcOffsetMinutes={utcOffsetMinutes} />
          </Card>
        </CardScrollView>
      </Column>
      <Card isFlush title="Messages" style={pageStyles.messages}>
        <FlightConversation
          flightId={flight.id}
          utcOffsetMinutes={utcOffsetMinutes}
          canSend={flight.hasPhone && !isPast}
        />
      </Card>
    </Row>
  );
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { width: '44%', minWidth: 332, maxWidth: 480 },
});
