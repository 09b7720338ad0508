import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import {
  type ChoiceOption,
  Column,
  QueryView,
  Row,
  SegmentedChoice,
  SkeletonTable,
  useBreakpoint,
} from '@/components/common';
import { useLeaderboard } from '@/hooks/events/useLeaderboard';

import type { EventSelection } from '../types';
import CoursePanel from './CoursePanel';
import LeaderboardCard from './LeaderboardCard';
import Podium from './Podium';
import { useIsCoursePanelVisible } from './useIsCoursePanelVisible';

interface LiveTabProps {
  event: EventDetail;
  selection: EventSelection;
  onSelect: (selection: EventSelection) => void;
}

const VIEW_OPTIONS: ChoiceOption<string>[] = [
  { value: 'leaderboard', label: 'Leaderboard', icon: 'trophy-outline' },
  { value: 'course', label: 'On the course', icon: 'map-outline' },
];

export default function LiveTab({ event, selection, onSelect }: LiveTabProps): ReactElement {
  const breakpoint = useBreakpoint();
  const [boardIndex, setBoardIndex] = useState<number>();
  const query = useLeaderboard(event.id, boardIndex);
  const isCourseVisible = useIsCoursePanelVisible(selection);
  const isClosed = event.status === 'closed';
  const openCard = (participantId: string): void => onSelect({ participantId });

  const leaderboardPanel = (
    <QueryView query={query} skeleton={<SkeletonTable />}>
      {(leaderboard) => (
        <>
          {isClosed && breakpoint !== 'compact' && (
            <Podium leaderboard={leaderboard} onOpenCard={openCard} />
          )}
          <LeaderboardCard
            leaderboard={leaderboard}
            onBoardChange={setBoardIndex}
            onOpenCard={openCard}
          />
        </>
      )}
    </QueryView>
  );
  if (isClosed) return leaderboardPanel;

  const coursePanel = (
    <CoursePanel
      event={event}
      selectedFlightId={selection.flightId}
      onSelectFlight={(flightId) => onSelect({ view: 'course', flightId })}
    />
  );
  if (breakpoint !== 'expanded') {
    return (
      <>
        {(breakpoint === 'medium' || !selection.flightId) && (
          <SegmentedChoice
            label="View"
            options={VIEW_OPTIONS}
            value={isCourseVisible ? 'course' : 'leaderboard'}
            onChange={(view) => onSelect({ view, flightId: undefined })}
          />
        )}
        {isCourseVisible ? coursePanel : leaderboardPanel}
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
