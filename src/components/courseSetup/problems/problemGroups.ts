import type { CourseProblem } from '@fairpace/domain';
import { compact, uniqBy } from 'es-toolkit';

import { formatHoleRanges } from '@/utils';

import { describeProblems } from '../courseWording';

interface ProblemGroup {
  title: string;
  description: string;
  firstProblem: CourseProblem;
}

/** One group for the course's own problems, and one for all holes that have the same problems. */
export function groupProblems(problems: CourseProblem[]): ProblemGroup[] {
  const holes = uniqBy(problems, ({ holeNumber }) => holeNumber).map((firstProblem) => ({
    firstProblem,
    description: describeProblems(
      problems.filter(({ holeNumber }) => holeNumber === firstProblem.holeNumber),
    ),
  }));

  return uniqBy(holes, ({ description }) => description).map((group) => {
    const holeNumbers = compact(
      holes
        .filter(({ description }) => description === group.description)
        .map(({ firstProblem }) => firstProblem.holeNumber),
    ).sort((first, second) => first - second);
    return { ...group, title: holeNumbers.length > 0 ? formatHoleRanges(holeNumbers) : 'Course' };
  });
}
