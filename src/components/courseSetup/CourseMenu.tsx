import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { CourseSetup } from '@/api/generated';
import { IconButton, Menu, type MenuItem, useActionRunner } from '@/components/common';
import { useConfirmDiscard } from '@/components/forms';
import { useServices } from '@/hooks/common/useServices';
import { useCourseExport } from '@/hooks/courses/useCourseFiles';
import { useDeleteCourse, useUnpublishCourse } from '@/hooks/courses/useCourseSetup';

import type { CourseForm } from './useCourseForm';

interface CourseMenuProps {
  setup: CourseSetup;
  form: CourseForm;
  onImport: () => void;
  onAddCourse: () => void;
}

const LABEL = 'More course actions';

export default function CourseMenu({
  setup: { id, course, isPublished, isInUse },
  form: { isDirty, discardEdits },
  onImport,
  onAddCourse,
}: CourseMenuProps): ReactElement {
  const { browser } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const runAction = useActionRunner();
  const { exportCourse, isExporting } = useCourseExport(id, course.name);
  const unpublication = useUnpublishCourse(id);
  const deletion = useDeleteCourse(id);

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) discardEdits();
  }

  function handleUnpublish(): void {
    runAction({
      confirmation: {
        title: `Unpublish ${course.name}?`,
        message: 'Golfers can no longer find it or start a round. Rounds in progress carry on.',
        confirmLabel: 'Unpublish',
        isDestructive: true,
      },
      sendRequest: () => unpublication.mutateAsync(),
      successMessage: `${course.name} is a draft again`,
    });
  }

  function handleDelete(): void {
    runAction({
      confirmation: {
        title: `Delete ${course.name}?`,
        message: 'Its holes and map are deleted for good.',
        confirmLabel: 'Delete course',
        isDestructive: true,
      },
      sendRequest: () => deletion.mutateAsync(),
      successMessage: `${course.name} was deleted`,
    });
  }

  const items = compact<MenuItem | false | null>([
    browser && { label: 'Import a file', icon: 'tray-arrow-up', onPress: onImport },
    {
      label: 'Export GeoJSON',
      description: isDirty ? 'Without your unsaved edits' : undefined,
      icon: 'tray-arrow-down',
      onPress: exportCourse,
    },
    { label: 'Add another course', icon: 'plus', onPress: onAddCourse },
    isDirty && { label: 'Discard my edits', icon: 'restore', onPress: handleDiscard },
    isPublished && {
      label: 'Unpublish',
      icon: 'eye-off-outline',
      isDestructive: true,
      onPress: handleUnpublish,
    },
    !(isPublished || isInUse) && {
      label: 'Delete course',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: handleDelete,
    },
  ]);
  const isBusy = isExporting || unpublication.isPending || deletion.isPending;

  return (
    <Menu
      label={LABEL}
      items={items}
      renderAnchor={(openMenu) => (
        <IconButton icon="dots-vertical" label={LABEL} isBusy={isBusy} onPress={openMenu} />
      )}
    />
  );
}
