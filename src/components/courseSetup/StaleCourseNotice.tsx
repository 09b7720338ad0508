import type { CourseDraft } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Notice, useToast } from '@/components/common';

import { describeChanges } from './courseWording';
import type { CourseForm } from './useCourseForm';

interface StaleCourseNoticeProps {
  form: CourseForm;
  latestCourse: CourseDraft;
}

export default function StaleCourseNotice({
  form: { base, rebaseEdits },
  latestCourse,
}: StaleCourseNoticeProps): ReactElement {
  const showToast = useToast();

  function handleCombine(): void {
    rebaseEdits();
    showToast('Changes combined. Check them, then save.');
  }

  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={`Another admin changed ${describeChanges(base.course, latestCourse)}`}
      action={{ label: 'Combine changes', onPress: handleCombine }}
    >
      Combine their changes with yours before you save. Where you both changed the same thing, yours
      is kept.
    </Notice>
  );
}
