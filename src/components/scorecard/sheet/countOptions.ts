import { range } from 'es-toolkit';

import type { ChoiceOption } from '@/components/common';

const OPTION_COUNT = 5;

/**
 * Five counts: 0 to "4+" at first. Choosing the last one records it and centres the options on it,
 * which reveals higher counts up to `maxCount`. Counts above `maxEnabledCount` are disabled.
 */
export function listCountOptions(
  value: number | null,
  maxCount: number,
  maxEnabledCount = maxCount,
): ChoiceOption<number>[] {
  const lastIndex = OPTION_COUNT - 1;
  const firstCount =
    value === null || value < lastIndex ? 0 : Math.min(value - lastIndex / 2, maxCount - lastIndex);
  return range(firstCount, firstCount + OPTION_COUNT).map((count, index) => ({
    value: count,
    label: index === lastIndex && count < maxCount ? `${count}+` : String(count),
    isDisabled: count > maxEnabledCount,
  }));
}
