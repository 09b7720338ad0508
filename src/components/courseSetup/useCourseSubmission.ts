import { type CourseDraft, type CourseProblem, listCourseProblems } from '@fairpace/domain';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import type { CourseSetup } from '@/api/generated';
import { useToast } from '@/components/common';

import type { SetupTab } from './setupTabs';
import type { CourseForm } from './useCourseForm';

/** The result of checking the course before `purpose`. */
export interface CourseCheck {
  purpose: 'save' | 'publish';
  problems: CourseProblem[];
}

interface CourseSubmission {
  check: CourseCheck | null;
  dismissCheck: () => void;
  saveCourse: () => Promise<void>;
  startPublishing: () => Promise<void>;
}

function findInvalidTab(errors: FieldErrors<CourseDraft>): SetupTab {
  if (errors.holes ?? errors.nines) return 'holes';
  if (!errors.teeSets) return 'details';
  return errors.teeSets.some?.((teeSet) => teeSet?.name) ? 'tees' : 'cards';
}

/** What Save and Publish do: validate the fields, check the course, and report the outcome. */
export function useCourseSubmission(
  { isPublished, isInUse }: CourseSetup,
  { handleSubmit, saveDraft }: CourseForm,
  onOpenTab: (tab: SetupTab) => void,
): CourseSubmission {
  const showToast = useToast();
  const [check, setCheck] = useState<CourseCheck | null>(null);

  function showFieldErrors(errors: FieldErrors<CourseDraft>): void {
    onOpenTab(findInvalidTab(errors));
    showToast('Not saved. Check the marked fields.', { isError: true });
  }

  async function saveValidCourse(course: CourseDraft): Promise<void> {
    const problems = isPublished || isInUse ? listCourseProblems(course) : [];
    if (problems.length > 0) return setCheck({ purpose: 'save', problems });
    try {
      await saveDraft(course);
      showToast(isPublished ? 'Saved. Golfers see the changes now.' : 'Draft saved');
    } catch (error) {
      showToast(`${getErrorMessage(error)} Your edits are still here.`, { isError: true });
    }
  }

  return {
    check,
    dismissCheck: () => setCheck(null),
    saveCourse: handleSubmit(saveValidCourse, showFieldErrors),
    startPublishing: handleSubmit(
      (course) => setCheck({ purpose: 'publish', problems: listCourseProblems(course) }),
      showFieldErrors,
    ),
  };
}
