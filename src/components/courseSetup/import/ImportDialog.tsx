import {
  BYTES_PER_MEGABYTE,
  type CourseDraft,
  findCourseLocation,
  MAX_IMPORT_FILE_BYTES,
} from '@fairpace/domain';
import { noop } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Dialog, Notice } from '@/components/common';
import { SwitchRow } from '@/components/forms';
import { useServices } from '@/hooks/common/useServices';
import { useCoursePreview } from '@/hooks/courses/useCourseFiles';
import { useCreateCourses } from '@/hooks/courses/useCreateCourses';

import { findDefaultCourse, listOtherCombinations, listReplacementWarnings } from './importEffects';
import ImportInstructions from './ImportInstructions';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';

interface ImportDialogProps {
  /** The course whose holes the import replaces. */
  replacedCourse?: CourseDraft;
  isSaving?: boolean;
  saveError?: unknown;
  onImport: (course: CourseDraft) => void;
  onDismiss: () => void;
}

/** The server recognises a format by its content, and some exports have no extension. */
const FILE_TYPES = ['*/*'];
const OVERSIZE_MESSAGE = `This file is over ${MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB. Export a smaller area.`;

export default function ImportDialog({
  replacedCourse,
  isSaving,
  saveError,
  onImport,
  onDismiss,
}: ImportDialogProps): ReactElement {
  const { files } = useServices();
  const { upload, uploadedRatio } = useCoursePreview();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isOversized, setIsOversized] = useState(false);
  const [addsCombinations, setAddsCombinations] = useState(true);
  const combinationCreation = useCreateCourses();
  const selected =
    selectedIndex === null ? findDefaultCourse(upload.data) : upload.data?.[selectedIndex];

  async function chooseFile(): Promise<void> {
    const file = await files.pickFile(FILE_TYPES);
    if (!file) return;
    const exceedsLimit = file.sizeBytes > MAX_IMPORT_FILE_BYTES;
    setIsOversized(exceedsLimit);
    if (exceedsLimit) return;
    setSelectedIndex(null);
    upload.mutate(file);
  }

  const error = upload.error ?? combinationCreation.error ?? saveError;
  const notice = (isOversized || Boolean(error)) && (
    <Notice tone="behind">{isOversized ? OVERSIZE_MESSAGE : getErrorMessage(error)}</Notice>
  );

  if (upload.isPending) {
    return (
      <Dialog title="Import a course" dismissLabel="Cancel" maxWidth={560} onDismiss={onDismiss}>
        <ImportProgress fileName={upload.variables.name} uploadedRatio={uploadedRatio} />
      </Dialog>
    );
  }
  if (!upload.isSuccess || !selected) {
    return (
      <Dialog
        title="Import a course"
        description="Get your course from OpenStreetMap, the free map of the world."
        maxWidth={560}
        notice={notice}
        action={{ label: 'Choose a file', icon: 'tray-arrow-up', onPress: chooseFile }}
        onDismiss={onDismiss}
      >
        <ImportInstructions />
      </Dialog>
    );
  }

  const combinations = listOtherCombinations(upload.data, selected);
  function importCourses(course: CourseDraft): void {
    if (!addsCombinations || combinations.length === 0) return onImport(course);
    // The club's first course unmounts this dialog, which would drop the callbacks of `mutate`.
    combinationCreation.mutateAsync(combinations).then(() => onImport(course), noop);
  }

  return (
    <Dialog
      title={upload.data.length > 1 ? 'Choose your course' : 'Check the course'}
      description={
        replacedCourse && findCourseLocation(replacedCourse)
          ? `Nothing is saved yet. This replaces the holes of ${replacedCourse.name}, and any tee sets and details that the file has.`
          : 'Nothing is saved yet. You can correct everything before you publish.'
      }
      maxWidth={1040}
      notice={notice}
      action={{
        label: 'Use this course',
        isBusy: isSaving || combinationCreation.isPending,
        onPress: () => importCourses(selected.course),
      }}
      onDismiss={onDismiss}
    >
      <ImportPreview
        fileName={upload.variables.name}
        courses={upload.data}
        selected={selected}
        replacementWarnings={
          replacedCourse ? listReplacementWarnings(replacedCourse, selected.course) : []
        }
        onSelect={setSelectedIndex}
        onChooseFile={chooseFile}
      >
        {combinations.length > 0 && (
          <SwitchRow
            label="Also add the other combinations"
            hint={`${combinations.map(({ name }) => name).join(', ')}. They share their nines with this course.`}
            value={addsCombinations}
            onChange={setAddsCombinations}
          />
        )}
      </ImportPreview>
    </Dialog>
  );
}
