import type { ReactElement, ReactNode } from 'react';

import type { CourseSearchResult } from '@/api/generated';
import { IconCircle, ListRow } from '@/components/common';
import { joinDetails } from '@/utils';

interface CourseRowProps {
  course: CourseSearchResult;
  onPress: () => void;
  hasDivider?: boolean;
  trailing?: ReactNode;
}

export default function CourseRow({ course, ...rowProps }: CourseRowProps): ReactElement {
  const isNamedAfterClub =
    course.clubName.includes(course.name) || course.name.includes(course.clubName);
  return (
    <ListRow
      title={course.name}
      subtitle={joinDetails(
        !isNamedAfterClub && course.clubName,
        course.town,
        `${course.holeCount}\u00A0holes`,
        `Par\u00A0${course.par}`,
      )}
      leading={<IconCircle icon="golf" />}
      {...rowProps}
    />
  );
}
