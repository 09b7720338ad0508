import type { CourseProblem } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';

import { describeProblems } from '../courseWording';

interface ProblemNoticeProps {
  problems: CourseProblem[];
}

export default function ProblemNotice({ problems }: ProblemNoticeProps): ReactElement | null {
  if (problems.length === 0) return null;
  return <Notice tone="warning">{describeProblems(problems)}</Notice>;
}
