import { getGreenPolygon, isFlagOnGreen } from '@fairpace/domain';
import { isEqual, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useUpcomingFlags } from '@/hooks/flags/useUpcomingFlags';
import { formatLocalDate } from '@/utils';

import { formatHoleNumbers } from './courseWording';
import type { CourseForm } from './useCourseForm';

interface RemovedFlagsNoticeProps {
  form: CourseForm;
}

/** Warns of the flags that a save would remove, because their green no longer contains them. */
export default function RemovedFlagsNotice({
  form: { base, draft },
}: RemovedFlagsNoticeProps): ReactElement | null {
  const hasChangedGreen = base.course.holes.some((hole, index) => {
    const [oldGreen, editedHole] = [getGreenPolygon(hole), draft.holes[index]];
    return oldGreen && !isEqual(oldGreen, editedHole && getGreenPolygon(editedHole));
  });
  const { data: flags = [] } = useUpcomingFlags(base.id, hasChangedGreen);
  const removedFlags = flags.filter(
    (flag) => isFlagOnGreen(flag, base.course.holes) && !isFlagOnGreen(flag, draft.holes),
  );
  if (removedFlags.length === 0) return null;

  const holeNumbers = uniq(removedFlags.map(({ holeNumber }) => holeNumber));
  const dates = uniq(removedFlags.map(({ date }) => formatLocalDate(date)));
  const isSingle = removedFlags.length === 1;
  return (
    <Notice
      tone="warning"
      icon="flag-remove-outline"
      title={`Saving removes ${isSingle ? 'a flag' : `${removedFlags.length} flags`} on ${formatHoleNumbers(holeNumbers)}`}
    >
      {`${isSingle ? 'It is' : 'They are'} no longer on the green (${dates.join(', ')}). Place ${isSingle ? 'it' : 'them'} again in Daily flags.`}
    </Notice>
  );
}
