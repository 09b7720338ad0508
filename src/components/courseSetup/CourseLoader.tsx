import type { ReactElement } from 'react';

import { isRejectedRequest } from '@/api/errors';
import type { CourseSummary } from '@/api/generated';
import { QueryView, Row, Skeleton, useBreakpoint } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { useCourseSetup } from '@/hooks/useCourseSetup';

import CourseEditor, { type CourseEditorProps } from './CourseEditor';

interface CourseLoaderProps extends Omit<CourseEditorProps, 'setup' | 'fetchedAt'> {
  course: CourseSummary;
}

/** A failed refetch leaves the editor mounted, with its unsaved edits. */
export default function CourseLoader({ course, ...editorProps }: CourseLoaderProps): ReactElement {
  const query = useCourseSetup(course.id);
  const isExpanded = useBreakpoint() === 'expanded';
  if (query.data && !isRejectedRequest(query.error))
    return <CourseEditor setup={query.data} fetchedAt={query.dataUpdatedAt} {...editorProps} />;

  const skeleton = (
    <>
      <Skeleton width={280} height={40} radius="chip" />
      <Row gap="md">
        {isExpanded && <Skeleton flex={2} height={560} radius="card" />}
        <Skeleton flex={5} height={560} radius="card" />
      </Row>
    </>
  );
  return (
    <ConsolePage title={course.name}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </ConsolePage>
  );
}
