import { lazy, type ReactElement, Suspense } from 'react';

import type { CourseSummary } from '@/api/generated';

import BroadcastDialog from '../dialogs/BroadcastDialog';
import DelayDialog from '../dialogs/DelayDialog';
import SuspendDialog from '../dialogs/SuspendDialog';

// Its time picker is too large for the console's first load.
const AddGroupDialog = lazy(() => import('../dialogs/AddGroupDialog'));

export type CourseDialogName = 'broadcast' | 'suspend' | 'delay' | 'add_group';

interface CourseDialogProps {
  name: CourseDialogName;
  course: CourseSummary;
  onDismiss: () => void;
}

export default function CourseDialog({ name, course, onDismiss }: CourseDialogProps): ReactElement {
  switch (name) {
    case 'broadcast':
      return <BroadcastDialog scope={{ courseId: course.id }} onDismiss={onDismiss} />;
    case 'delay':
      return <DelayDialog scope={{ courseId: course.id }} onDismiss={onDismiss} />;
    case 'suspend':
      return <SuspendDialog courseId={course.id} onDismiss={onDismiss} />;
    case 'add_group':
      return (
        <Suspense>
          <AddGroupDialog course={course} onDismiss={onDismiss} />
        </Suspense>
      );
  }
}
