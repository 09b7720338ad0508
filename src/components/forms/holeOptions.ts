import { range } from 'es-toolkit';

import type { ChoiceOption } from '@/components/common';

export const HOLE_COUNT_OPTIONS = [
  { value: 9, label: '9 holes' },
  { value: 18, label: '18 holes' },
] as const;

export function toHoleOption(holeNumber: number): ChoiceOption<number> {
  return { value: holeNumber, label: `Hole ${holeNumber}` };
}

export function listHoleOptions(holeCount: number): ChoiceOption<number>[] {
  return range(1, holeCount + 1).map(toHoleOption);
}
