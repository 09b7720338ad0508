import { type CourseDraft, listChangedHoleNumbers, mergeCourseChanges } from '@fairpace/domain';
import { useMemo, useState } from 'react';

import { includesChanges } from '../courseChanges';
import type { CourseForm } from '../useCourseForm';

/** Each step holds a copy of the course. */
const MAX_STEP_COUNT = 50;

interface EditStep {
  before: CourseDraft;
  after: CourseDraft;
}

interface EditHistory {
  canUndo: boolean;
  applyEdit: (after: CourseDraft) => void;
  /** Returns the number of the hole that it restored, or null for a course setting. */
  undoEdit: () => number | null;
}

/** Undo for map edits. It reverts only the fields of one edit, so values typed since then stay. */
export function useEditHistory({ draft, editDraft }: CourseForm): EditHistory {
  const [steps, setSteps] = useState<EditStep[]>([]);
  const lastStep = steps.at(-1);
  // An import or a discard can have overwritten the edit.
  const canUndo = useMemo(
    () => lastStep !== undefined && includesChanges(draft, lastStep.before, lastStep.after),
    [lastStep, draft],
  );

  return {
    canUndo,
    applyEdit: (after) => {
      setSteps([...steps, { before: draft, after }].slice(-MAX_STEP_COUNT));
      editDraft(() => after);
    },
    undoEdit: () => {
      if (!lastStep) return null;
      const { before, after } = lastStep;
      setSteps(steps.slice(0, -1));
      editDraft((course) => mergeCourseChanges(after, before, course));
      return listChangedHoleNumbers(before, after)[0] ?? null;
    },
  };
}
