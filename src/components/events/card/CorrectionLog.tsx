import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ScoreEntry } from '@/api/generated';
import { Notice } from '@/components/common';
import { formatClockTime, formatDate, type LocalClock } from '@/utils';

interface CorrectionLogProps {
  entries: ScoreEntry[];
  clock: LocalClock;
}

export default function CorrectionLog({ entries, clock }: CorrectionLogProps): ReactElement | null {
  const lines = sortBy(entries, ['holeNumber']).flatMap(
    ({ holeNumber, correctedAt, correctedByName }) => {
      if (correctedAt === null) return [];
      const date = formatDate(correctedAt, clock, 'short');
      const time = formatClockTime(correctedAt, clock);
      return `Hole ${holeNumber} corrected by ${correctedByName ?? 'the organiser'} on ${date} at ${time}`;
    },
  );

  return lines.length > 0 ? <Notice icon="pencil-lock-outline">{lines.join('\n')}</Notice> : null;
}
