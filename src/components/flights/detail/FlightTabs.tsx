import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/components/common';
import { PageTabs } from '@/components/layout';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { spacing, useAppTheme } from '@/theme';

import FlightActions from './FlightActions';
import FlightConversation from './FlightConversation';
import type { FlightDetail } from './flightDetail';
import FlightFigures from './FlightFigures';
import FlightPace from './FlightPace';
import HoleTimesTable from './HoleTimesTable';
import InterventionLog from './InterventionLog';

interface FlightTabsProps {
  detail: FlightDetail;
  onOpenFlight: (flightId: string) => void;
}

/** The CourseOverview route has the same `tab` parameter. */
type ScreenProps = StaffScreenProps<'FlightDetail'>;

const TABS = [
  { key: 'messages', label: 'Messages' },
  { key: 'holes', label: 'Holes' },
  { key: 'interventions', label: 'Interventions' },
] as const;

/** Flight detail in one column, for the overview's panel and for a phone. */
export default function FlightTabs({ detail, onOpenFlight }: FlightTabsProps): ReactElement {
  const { flight, timeline, utcOffsetMinutes, isPast } = detail;
  const isCompact = useBreakpoint() === 'compact';
  const { colors } = useAppTheme();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  const tabKey = TABS.find(({ key }) => key === params.tab)?.key ?? 'messages';
  const selectTab = (tab?: string): void => navigation.setParams({ tab });
  // Called when sending starts: a slow response must not undo a later choice of tab.
  const showMessages = (): void => selectTab(undefined);
  const actions = (
    <FlightActions
      detail={detail}
      onSkipRequested={showMessages}
      style={[styles.actions, { borderColor: colors.outlineVariant }]}
    />
  );
  const table = (
    <View style={styles.table}>
      {tabKey === 'holes' ? (
        <HoleTimesTable timeline={timeline} utcOffsetMinutes={utcOffsetMinutes} />
      ) : (
        <InterventionLog
          flightId={flight.id}
          course={detail.course}
          utcOffsetMinutes={utcOffsetMinutes}
        />
      )}
    </View>
  );
  const figures = (
    <View
      style={
        isCompact
          ? styles.scrollingFigures
          : [styles.pinnedFigures, { borderColor: colors.outlineVariant }]
      }
    >
      <FlightFigures detail={detail} />
    </View>
  );

  // A phone with its keyboard open has no room to pin the figures.
  return (
    <>
      {!isCompact && figures}
      <FlightConversation
        flightId={flight.id}
        utcOffsetMinutes={utcOffsetMinutes}
        canSend={flight.hasPhone && !isPast}
        header={
          <View style={styles.header}>
            {isCompact && figures}
            <FlightPace detail={detail} onOpenFlight={onOpenFlight} />
            <PageTabs tabs={TABS} activeKey={tabKey} onSelect={selectTab} />
          </View>
        }
        content={tabKey === 'messages' ? undefined : table}
        footer={actions}
        onSend={showMessages}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  scrollingFigures: { paddingVertical: spacing.sm },
  pinnedFigures: { borderBottomWidth: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  actions: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  table: { flexGrow: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
