import type { CourseDraft, Timestamp } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Notice, OfflineNotice } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';

import StaleCourseNotice from './StaleCourseNotice';
import type { CourseForm } from './useCourseForm';

interface EditorNoticesProps {
  form: CourseForm;
  latestCourse: CourseDraft;
  fetchedAt: Timestamp;
  hasStoredEdits: boolean;
  /** The unsaved edits come from an earlier visit to the editor. */
  hasRestoredEdits: boolean;
}

export default function EditorNotices({
  form,
  latestCourse,
  fetchedAt,
  hasStoredEdits,
  hasRestoredEdits,
}: EditorNoticesProps): ReactElement | null {
  const isOnline = useIsOnline();

  if (!isOnline) {
    const pendingSummary = hasStoredEdits ? 'Edits saved on this phone' : 'Edits not saved yet';
    return (
      <OfflineNotice
        updatedAt={fetchedAt}
        pendingSummary={form.isDirty ? pendingSummary : undefined}
      />
    );
  }
  if (form.isStale) return <StaleCourseNotice form={form} latestCourse={latestCourse} />;
  if (!hasRestoredEdits || form.isSaving) return null;
  return (
    <Notice icon="cellphone" title="Your earlier edits are back">
      They are only on this phone until you save.
    </Notice>
  );
}
