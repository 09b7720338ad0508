import type { CourseDraft } from '@fairpace/domain';
import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { useCreateCourse } from '@/hooks/courses/useCourseSetup';
import { useStaffScope } from '@/hooks/staff/useStaffScope';

import CombinationDialog from '../CombinationDialog';
import ImportDialog from '../import/ImportDialog';
import NewCourseDialog from './NewCourseDialog';
import SetupMethods from './SetupMethods';

interface NewCoursePageProps {
  onCreated: (courseId: string) => void;
  onBack?: () => void;
}

export default function NewCoursePage({ onCreated, onBack }: NewCoursePageProps): ReactElement {
  const { club, course: existingCourse } = useStaffScope();
  const creation = useCreateCourse();
  const [openDialog, setOpenDialog] = useState<'import' | 'details' | 'combination' | null>(null);

  function createCourse(course: CourseDraft): void {
    // The club's first course unmounts this page, which would drop the callbacks of `mutate`.
    creation.mutateAsync(course).then(({ id }) => onCreated(id), noop);
  }

  const dialogProps = {
    isSaving: creation.isPending,
    saveError: creation.error,
    onDismiss: () => {
      setOpenDialog(null);
      creation.reset();
    },
  };

  return (
    <ConsolePage
      title={existingCourse ? 'New course' : 'Course setup'}
      subtitle={club.name}
      onBack={onBack}
    >
      {existingCourse && (
        <Notice
          icon="swap-horizontal"
          title="Does it use holes that you already have?"
          action={{ label: 'Combine two nines', onPress: () => setOpenDialog('combination') }}
        >
          With 27 holes, map each nine once and combine them into the courses that golfers play.
        </Notice>
      )}
      <SetupMethods
        onImport={() => setOpenDialog('import')}
        onStart={() => setOpenDialog('details')}
      />
      {openDialog === 'import' && <ImportDialog {...dialogProps} onImport={createCourse} />}
      {openDialog === 'details' && <NewCourseDialog {...dialogProps} onCreate={createCourse} />}
      {openDialog === 'combination' && (
        <CombinationDialog onCreated={onCreated} onDismiss={dialogProps.onDismiss} />
      )}
    </ConsolePage>
  );
}
