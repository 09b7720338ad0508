import type { ReactElement } from 'react';

import { Card, EmptyView, Icon, ListRow, Notice, QueryView } from '@/components/common';
import { describeSample } from '@/components/game/gameWording';
import HoleAveragesCard from '@/components/game/HoleAveragesCard';
import { Screen } from '@/components/layout';
import { useCourse } from '@/hooks/courses/useCourse';
import { useGame, useHoleAverages } from '@/hooks/history/useGame';
import type { RootScreenProps } from '@/navigation/types';
import { useAppTheme } from '@/theme';
import { formatLocalDate, formatScoreToPar } from '@/utils';

export default function CourseGameScreen({
  route,
  navigation,
}: RootScreenProps<'CourseGame'>): ReactElement {
  const { colors } = useAppTheme();
  const { courseId } = route.params;
  const course = useGame().data?.courses.find((candidate) => candidate.courseId === courseId);
  const query = useHoleAverages(courseId);
  const nines = useCourse(courseId).data?.nines;
  const best = course?.bestRound;

  return (
    <Screen
      title={course?.courseName ?? 'My game'}
      subtitle={course && describeSample(course.roundCount)}
      onBack={navigation.goBack}
    >
      {best && (
        <Card isFlush>
          <ListRow
            leading={<Icon name="crown" size={28} color={colors.crown} />}
            title={`Best round: ${best.gross} (${formatScoreToPar(best.toPar)})`}
            subtitle={`${formatLocalDate(best.playDate, 'withYear')} · ${best.holeCount} holes`}
            onPress={() => navigation.navigate('RoundSummary', { roundId: best.roundId })}
          />
        </Card>
      )}
      {best === null && (
        <Notice tone="ok" icon="crown">
          Score every hole of a round here to set your best.
        </Notice>
      )}
      <QueryView
        query={query}
        isEmpty={(averages) => averages.length === 0}
        empty={
          <EmptyView
            illustration="flag"
            title="No averages yet"
            message="Each hole that you hole out here gets its average."
          />
        }
      >
        {(averages) => <HoleAveragesCard averages={averages} nines={nines} />}
      </QueryView>
    </Screen>
  );
}
