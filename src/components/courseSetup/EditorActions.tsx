import type { ReactElement, ReactNode } from 'react';

import { Button, Chip, useBreakpoint } from '@/components/common';

import type { CourseForm } from './useCourseForm';

interface EditorActionsProps {
  isPublished: boolean;
  form: CourseForm;
  onSave: () => void;
  onPublish: () => void;
  children: ReactNode;
}

const PUBLISHED_CHIP = { label: 'Published', tone: 'ok', icon: 'check-circle' } as const;
const DRAFT_CHIP = { label: 'Draft', icon: 'pencil-outline' } as const;

/** A phone has room for one button: Save, or Publish once a draft is saved. */
export default function EditorActions({
  isPublished,
  form: { isDirty, isSaving },
  onSave,
  onPublish,
  children,
}: EditorActionsProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const showsPublish = !isPublished && !(isCompact && isDirty);
  const showsSave = !(isCompact && showsPublish);

  return (
    <>
      {!isCompact && <Chip {...(isPublished ? PUBLISHED_CHIP : DRAFT_CHIP)} />}
      {showsSave && (
        <Button
          label={isDirty ? 'Save' : 'Saved'}
          variant={isDirty && !showsPublish ? 'primary' : 'outlined'}
          isBusy={isSaving}
          isDisabled={!isDirty}
          onPress={onSave}
        />
      )}
      {showsPublish && <Button label="Publish" isDisabled={isSaving} onPress={onPublish} />}
      {children}
    </>
  );
}
