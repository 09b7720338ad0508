import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import {
  type ChoiceOption,
  Column,
  QueryView,
  Row,
  SegmentedChoice,
  useBreakpoint,
} from '@/components/common';
import { useLeaderboard } from '@/hooks/useLeaderboard';

import TableSkeleton from '../TableSkeleton';
import type { EventSelection } from '../types';
import CoursePanel from './CoursePanel';
import LeaderboardCard from './LeaderboardCard';
import Podium from './Podium';

interface LiveTabProps {
  event: EventDetail;
  selection: EventSelection;
  onSelect: (selection: EventSelection) => void;
}

type Panel = 'leaderboard' | 'course';

const PANEL_OPTIONS: ChoiceOption<Panel>[] = [
  { value: 'leaderboard', label: 'Leaderboard', icon: 'trophy-outline' },
  { value: 'course', label: 'On the course', icon: 'map-outline' },
];

export default function LiveTab({ event, selection, onSelect }: LiveTabProps): ReactElement {
  const breakpoint = useBreakpoint();
  const query = useLeaderboard(event.id);
  const [chosenPanel, setChosenPanel] = useState<Panel>('leaderboard');
  const panel = selection.flightId ? 'course' : chosenPanel;
  const isClosed = event.status === 'closed';
  const openCard = (participantId: string): void => onSelect({ participantId });

  function choosePanel(nextPanel: Panel): void {
    setChosenPanel(nextPanel);
    onSelect({ flightId: undefined });
  }

  const leaderboardPanel = (
    <QueryView query={query} skeleton={<TableSkeleton />}>
      {(leaderboard) => (
        <>
          {isClosed && breakpoint !== 'compact' && (
            <Podium leaderboard={leaderboard} onOpenCard={openCard} />
          )}
          <LeaderboardCard leaderboard={leaderboard} onOpenCard={openCard} />
        </>
      )}
    </QueryView>
  );
  if (isClosed) return leaderboardPanel;

  const coursePanel = (
    <CoursePanel
      event={event}
      selectedFlightId={selection.flightId}
      onSelectFlight={(flightId) => onSelect({ flightId })}
    />
  );
  if (breakpoint !== 'expanded') {
    return (
      <>
        <SegmentedChoice
          label="View"
          options={PANEL_OPTIONS}
          value={panel}
          onChange={choosePanel}
        />
        {panel === 'course' ? coursePanel : leaderboardPanel}
      </>
    );
  }
  return (
    <Row flex={1} gap="md" align="stretch">
      <Column gap="md" style={styles.leaderboard}>
        {leaderboardPanel}
      </Column>
      <Column flex={1} gap="md">
        {coursePanel}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  leaderboard: { width: '46%', minWidth: 480, maxWidth: 720 },
});
