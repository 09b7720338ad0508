import type { ReactElement } from 'react';

import type { PlayedCourse } from '@/api/generated';
import { Card, IconCircle, ListRow } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { formatCount, formatScoreToPar, joinDetails } from '@/utils';

interface CoursesCardProps {
  courses: PlayedCourse[];
}

export default function CoursesCard({ courses }: CoursesCardProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card isFlush title="Your courses">
      {courses.map(({ courseId, courseName, roundCount, bestRound }, index) => (
        <ListRow
          key={courseId}
          hasDivider={index > 0}
          leading={<IconCircle icon="golf" />}
          title={courseName}
          subtitle={joinDetails(
            formatCount(roundCount, 'round'),
            bestRound && `Best ${bestRound.gross} (${formatScoreToPar(bestRound.toPar)})`,
          )}
          onPress={() => navigation.navigate('CourseGame', { courseId })}
        />
      ))}
    </Card>
  );
}
