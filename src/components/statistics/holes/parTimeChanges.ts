import { sumBy } from 'es-toolkit';

import type { HoleFigures } from '@/api/generated';
import { formatHoursMinutes } from '@/utils';

export interface ParTimeChange {
  hole: HoleFigures;
  parTimeMin: number;
}

/** The suggestions that differ from the current par time. */
export function listParTimeChanges(holes: HoleFigures[]): ParTimeChange[] {
  return holes.flatMap((hole) => {
    const parTimeMin = hole.suggestedParTimeMin;
    return parTimeMin === null || parTimeMin === hole.parTimeMin ? [] : { hole, parTimeMin };
  });
}

/** "14 → 13.5 min". */
export function describeParTimeChange(currentMinutes: number, suggestedMinutes: number): string {
  return currentMinutes === suggestedMinutes
    ? `Keep ${currentMinutes} min`
    : `${currentMinutes} → ${suggestedMinutes} min`;
}

export function describeRoundParTime(holes: HoleFigures[], changes: ParTimeChange[]): string {
  const currentMinutes = sumBy(holes, ({ parTimeMin }) => parTimeMin);
  const changeMinutes = sumBy(changes, ({ hole, parTimeMin }) => parTimeMin - hole.parTimeMin);
  const current = formatHoursMinutes(currentMinutes);
  const changed = formatHoursMinutes(currentMinutes + changeMinutes);
  return current === changed
    ? `The round's par time would stay ${current}.`
    : `The round's par time would go from ${current} to ${changed}.`;
}
