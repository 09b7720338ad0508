import { type CourseDraft, getHoleLabel } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { ChoiceOption } from '@/components/common';
import { formatHoleTitle } from '@/utils';

export const HOLE_COUNT_OPTIONS = [
  { value: 9, label: '9 holes' },
  { value: 18, label: '18 holes' },
] as const;

/** With `nines`, a hole of a named nine is offered as "Red 4". */
export function toHoleOption(
  holeNumber: number,
  nines?: CourseDraft['nines'],
): ChoiceOption<number> {
  return { value: holeNumber, label: formatHoleTitle(getHoleLabel({ nines }, holeNumber)) };
}

export function listHoleOptions(
  holeCount: number,
  nines?: CourseDraft['nines'],
): ChoiceOption<number>[] {
  return range(1, holeCount + 1).map((holeNumber) => toHoleOption(holeNumber, nines));
}
