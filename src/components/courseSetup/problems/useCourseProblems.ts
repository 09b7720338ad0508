import { type CourseDraft, type CourseProblem, listCourseProblems } from '@fairpace/domain';
import { useEffect, useState } from 'react';

const CHECK_DELAY_MS = 250;

/** Debounced, because the check visits every vertex of the course. */
export function useCourseProblems(draft: CourseDraft): CourseProblem[] {
  const [problems, setProblems] = useState(() => listCourseProblems(draft));
  useEffect(() => {
    const timer = setTimeout(() => setProblems(listCourseProblems(draft)), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return problems;
}
