import { type ReactElement, useEffect } from 'react';

import CourseLoader from '@/components/courseSetup/CourseLoader';
import NewCoursePage from '@/components/courseSetup/newCourse/NewCoursePage';
import { SETUP_TABS } from '@/components/courseSetup/setupTabs';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';

const NEW_COURSE_TAB = 'new';

export default function CourseSetupScreen({
  navigation,
  route: { params },
}: StaffScreenProps<'CourseSetup'>): ReactElement {
  const { club, course } = useStaffScope();
  const courseId = course?.id;

  // The default course changes when a course is published, which would replace the open editor.
  useEffect(() => {
    if (courseId !== params?.courseId) navigation.setParams({ courseId });
  }, [navigation, courseId, params?.courseId]);

  if (!course || params?.tab === NEW_COURSE_TAB) {
    return (
      <NewCoursePage
        onCreated={(id) => navigation.setParams({ courseId: id, tab: 'map', hole: undefined })}
        onBack={course && (() => navigation.setParams({ tab: undefined }))}
      />
    );
  }
  return (
    <CourseLoader
      key={course.id}
      course={course}
      view={{
        tab: SETUP_TABS.find(({ key }) => key === params?.tab)?.key,
        holeNumber: Number(params?.hole) || null,
      }}
      onViewChange={({ tab, holeNumber }) =>
        navigation.setParams({ tab, hole: holeNumber?.toString() })
      }
      onAddCourse={() =>
        navigation.replace('CourseSetup', { clubId: club.id, courseId, tab: NEW_COURSE_TAB })
      }
    />
  );
}
