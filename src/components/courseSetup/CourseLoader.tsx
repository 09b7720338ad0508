import type { ReactElement } from 'react';

import { isRejectedRequest } from '@/api/errors';
import type { CourseSummary } from '@/api/generated';
import { QueryView } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { useCourseSetup } from '@/hooks/courses/useCourseSetup';
import { useStoredCourse } from '@/hooks/courses/useStoredCourse';

import CourseEditor, { type CourseEditorProps } from './CourseEditor';
import EditorSkeleton from './EditorSkeleton';

interface CourseLoaderProps extends Omit<CourseEditorProps, 'setup' | 'fetchedAt' | 'stored'> {
  course: CourseSummary;
}

/** Without a response it uses the phone's copy. A failed refetch leaves the editor mounted. */
export default function CourseLoader({ course, ...editorProps }: CourseLoaderProps): ReactElement {
  const query = useCourseSetup(course.id);
  const { data: stored = null, isPending: isReadingStorage } = useStoredCourse(course.id);
  const latest = query.data ? { setup: query.data, fetchedAt: query.dataUpdatedAt } : stored;

  if (latest && !isReadingStorage && !isRejectedRequest(query.error)) {
    return (
      <CourseEditor
        setup={latest.setup}
        fetchedAt={latest.fetchedAt}
        stored={stored}
        {...editorProps}
      />
    );
  }
  return (
    <ConsolePage title={course.name}>
      <QueryView query={query} skeleton={<EditorSkeleton />}>
        {() => <EditorSkeleton />}
      </QueryView>
    </ConsolePage>
  );
}
