import { getHoleLabel } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { CourseSummary, ScoreEntry } from '@/api/generated';
import { Notice } from '@/components/common';
import { formatClockTime, formatDate, formatHoleTitle } from '@/utils';

interface CorrectionLogProps {
  entries: ScoreEntry[];
  course: CourseSummary;
}

export default function CorrectionLog({
  entries,
  course,
}: CorrectionLogProps): ReactElement | null {
  const lines = sortBy(entries, ['holeNumber']).flatMap(
    ({ holeNumber, correctedAt, correctedByName }) => {
      if (correctedAt === null) return [];
      const date = formatDate(correctedAt, course, 'short');
      const time = formatClockTime(correctedAt, course);
      const hole = formatHoleTitle(getHoleLabel(course, holeNumber));
      return `${hole} corrected by ${correctedByName ?? 'the organiser'} on ${date} at ${time}`;
    },
  );

  return lines.length > 0 ? <Notice icon="pencil-lock-outline">{lines.join('\n')}</Notice> : null;
}
