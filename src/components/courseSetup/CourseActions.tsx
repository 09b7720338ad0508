import type { ReactElement, ReactNode } from 'react';

import { Button, Chip } from '@/components/common';

import type { CourseForm } from './useCourseForm';

interface CourseActionsProps {
  isPublished: boolean;
  form: CourseForm;
  onSave: () => void;
  onPublish: () => void;
  children: ReactNode;
}

export default function CourseActions({
  isPublished,
  form: { isDirty, isSaving },
  onSave,
  onPublish,
  children,
}: CourseActionsProps): ReactElement {
  return (
    <>
      {isPublished ? (
        <Chip label="Published" tone="ok" icon="check-circle" />
      ) : (
        <Chip label="Draft" icon="pencil-outline" />
      )}
      <Button
        label={isDirty ? 'Save' : 'Saved'}
        variant={isPublished && isDirty ? 'primary' : 'outlined'}
        isBusy={isSaving}
        isDisabled={!isDirty}
        onPress={onSave}
      />
      {!isPublished && <Button label="Publish" isDisabled={isSaving} onPress={onPublish} />}
      {children}
    </>
  );
}
