import { type CourseDraft, mergeCourseChanges } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep, isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { CourseSetup } from '@/api/generated';
import { useSaveCourse } from '@/hooks/courses/useCourseSetup';
import type { StoredCourse } from '@/hooks/courses/useStoredCourse';

import { includesChanges } from './courseChanges';
import { courseFormSchema } from './courseSchema';

export interface CourseForm extends Pick<UseFormReturn<CourseDraft>, 'control' | 'handleSubmit'> {
  /** The course with the unsaved edits. */
  draft: CourseDraft;
  /** The revision that the edits started from. */
  base: CourseSetup;
  isDirty: boolean;
  isSaving: boolean;
  /** Another admin has saved a different course since `base`, so a save will be refused. */
  isStale: boolean;
  editDraft: (edit: (draft: CourseDraft) => CourseDraft) => void;
  saveDraft: (course: CourseDraft) => Promise<CourseSetup>;
  /** Moves the unsaved edits onto the latest revision. */
  rebaseEdits: () => void;
  discardEdits: () => void;
}

/**
 * One form for all tabs. It starts with the unsaved edits of `stored`, if any, and follows `latest`
 * as long as that affects no unsaved edit.
 */
export function useCourseForm(latest: CourseSetup, stored: StoredCourse | null): CourseForm {
  const initialBase = stored?.editedCourse ? stored.setup : latest;
  // The form's changes since `origin` are carried over to each new `base`.
  const [rebase, setRebase] = useState({ base: initialBase, origin: initialBase.course });
  const { base } = rebase;
  const save = useSaveCourse(latest.id);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: stored?.editedCourse ?? latest.course,
    resolver: zodResolver(courseFormSchema),
    mode: 'onTouched',
  });
  // The form mutates its values, and the map relies on identity to detect a change.
  const draft = useWatch({ control, compute: (values) => cloneDeep(values) });
  const isDirty = useMemo(() => !isEqual(draft, base.course), [draft, base]);
  const isOutdated = latest.revision > base.revision && !save.isPending;
  // The newer revision can be this form's own save, whose response was lost.
  const isStale = isOutdated && isDirty && !includesChanges(draft, base.course, latest.course);

  function editDraft(edit: (course: CourseDraft) => CourseDraft): void {
    const current = getValues();
    const edited = edit(current);
    if (!isEqual(edited, current)) reset(edited);
  }

  function rebaseOnto(setup: CourseSetup, origin: CourseDraft): void {
    setRebase({ base: setup, origin });
  }

  const rebaseEdits = (): void => rebaseOnto(latest, base.course);
  if (isOutdated && !isStale) rebaseEdits();

  const applyRebase = useEffectEvent(() =>
    editDraft((course) => mergeCourseChanges(rebase.origin, course, base.course)),
  );
  useEffect(() => applyRebase(), [rebase]);

  return {
    control,
    handleSubmit,
    draft,
    base,
    isDirty,
    isSaving: save.isPending,
    isStale,
    editDraft,
    rebaseEdits,
    discardEdits: () => rebaseOnto(latest, getValues()),
    saveDraft: async (course) => {
      const saved = await save.mutateAsync({ revision: base.revision, course });
      // Keeps what the user has edited during the request.
      rebaseOnto(saved, course);
      return saved;
    },
  };
}
