import type { ReactElement } from 'react';

import { Column, EmptyView, QueryView, Skeleton } from '@/components/common';
import CoursesCard from '@/components/game/CoursesCard';
import ScoringCard from '@/components/game/ScoringCard';
import TeeShotCard from '@/components/game/TeeShotCard';
import TrendCard from '@/components/game/TrendCard';
import { Screen } from '@/components/layout';
import { useGame } from '@/hooks/history/useGame';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import type { RootScreenProps } from '@/navigation/types';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={360} radius="card" />
    <Skeleton height={150} radius="card" />
  </Column>
);

export default function GameScreen({ navigation }: RootScreenProps<'Game'>): ReactElement {
  const query = useGame();
  const closeScreen = useCloseScreen();

  return (
    <Screen title="My game" onBack={closeScreen}>
      <QueryView
        query={query}
        skeleton={SKELETON}
        isEmpty={({ roundCount }) => roundCount === 0}
        empty={
          <EmptyView
            illustration="scorecard"
            title="Your game, in figures"
            message="Score one round to see your averages, your usual miss and what it costs you."
            action={{ label: 'Start a round', onPress: () => navigation.replace('StartRound') }}
          />
        }
      >
        {(game) => (
          <>
            <TrendCard rounds={game.trend} />
            <ScoringCard game={game} />
            <TeeShotCard fairways={game.fairways} />
            <CoursesCard courses={game.courses} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
