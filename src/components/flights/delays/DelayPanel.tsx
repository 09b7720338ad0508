import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { LiveFlights } from '@/api/generated';
import { Column, Dialog, IconButton, Notice, Row, Text, useBreakpoint } from '@/components/common';
import { StaffScopeContext, useStaffScope } from '@/hooks/staff/useStaffScope';
import { spacing } from '@/theme';

import SectionDetails from './SectionDetails';
import type { SectionSummary } from './sectionSummaries';
import SightingRow from './SightingRow';
import { findUntrackedGroup } from './untrackedGroups';

interface DelayPanelProps {
  /** The id of a delay section or of an inferred group. */
  subjectId: string;
  sections: readonly SectionSummary[];
  live: LiveFlights;
  onOpenFlight: (flightId: string) => void;
  onClose: () => void;
}

function createContent({ subjectId, sections, live, onOpenFlight }: DelayPanelProps): {
  title: string;
  body: ReactElement;
} {
  const { utcOffsetMinutes } = live;
  const section = sections.find(({ id }) => id === subjectId);
  if (section) {
    return {
      title: `Delay on ${section.holesText}`,
      body: <SectionDetails {...{ section, utcOffsetMinutes, onOpenFlight }} />,
    };
  }

  const group = findUntrackedGroup(subjectId, live);
  if (group?.isInferred) {
    return {
      title: `Possible group at ${group.label}`,
      body: (
        <Column gap="lg">
          <Notice tone="neutral" icon="help">
            There was room for a group between two starts. With the day’s tee sheet, Fairpace knows
            whether one went out.
          </Notice>
          <SightingRow group={group} utcOffsetMinutes={utcOffsetMinutes} />
        </Column>
      ),
    };
  }

  const rearFlight = live.flights.find(({ id }) => id === subjectId);
  const slowFlightId =
    rearFlight?.pace.delayCause === 'own_pace' ? subjectId : rearFlight?.blockingFlightId;
  if (!slowFlightId) {
    return {
      title: 'Nothing to check here',
      body: <Notice tone="neutral">The groups have caught up or finished.</Notice>,
    };
  }
  const action = { label: 'Open the flight', onPress: () => onOpenFlight(slowFlightId) };
  return {
    title: 'The slow group is known',
    body: (
      <Notice tone="behind" action={action}>
        The evidence now points to one flight.
      </Notice>
    ),
  };
}

/** Beside the map on a wide screen, and a dialog otherwise. It stays open when the delay ends. */
export default function DelayPanel(props: DelayPanelProps): ReactElement {
  const { title, body } = createContent(props);
  const scope = useStaffScope();

  if (useBreakpoint() !== 'expanded') {
    return (
      <Dialog title={title} dismissLabel="Close" onDismiss={props.onClose}>
        {/* A dialog renders outside the staff screen's tree. */}
        <StaffScopeContext value={scope}>{body}</StaffScopeContext>
      </Dialog>
    );
  }
  return (
    <Column role="region" aria-label="Delay detail" flex={1}>
      <Row style={styles.header}>
        <Text variant="headlineSmall" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close delay detail" onPress={props.onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.body}>{body}</ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingVertical: spacing.xs, paddingLeft: spacing.lg },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
