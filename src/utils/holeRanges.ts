import { formatHoleTitle, getNineIndex, getNumberInNine, type NineDraft } from '@fairpace/domain';
import { groupBy } from 'es-toolkit';

const MIN_RANGE_LENGTH = 3;

/** "Hole 7", "Holes 1–9, 12". `holeNumbers` must be in ascending order. */
export function formatHoleRanges(
  holeNumbers: number[],
  prefix = holeNumbers.length === 1 ? 'Hole' : 'Holes',
): string {
  const runs: number[][] = [];
  for (const holeNumber of holeNumbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === holeNumber - 1) run.push(holeNumber);
    else runs.push([holeNumber]);
  }
  const ranges = runs.map((run) =>
    run.length < MIN_RANGE_LENGTH ? run.join(', ') : `${run[0]}–${run.at(-1)}`,
  );
  return `${prefix} ${ranges.join(', ')}`;
}

/** As `formatHoleRanges`, or "Red 1–9, White 3" on named nines. */
export function formatCourseHoleRanges(
  { nines = [] }: { nines?: NineDraft[] },
  holeNumbers: number[],
): string {
  if (!nines.some(({ name }) => name)) return formatHoleRanges(holeNumbers);
  return Object.entries(groupBy(holeNumbers, getNineIndex))
    .map(([nineIndex, numbers]) => {
      const name = nines[Number(nineIndex)]?.name;
      return name
        ? formatHoleRanges(numbers.map(getNumberInNine), name)
        : formatHoleRanges(numbers);
    })
    .join(', ');
}

/** "hole 8", "holes 8 to 10", "Red 8 to White 1". `holeLabels` must be consecutive holes in playing order. */
export function formatHoleSpan([firstLabel = '', ...laterLabels]: readonly string[]): string {
  const span = laterLabels.length > 0 ? `${firstLabel} to ${laterLabels.at(-1)}` : firstLabel;
  if (formatHoleTitle(firstLabel) === firstLabel) return span;
  return `${laterLabels.length > 0 ? 'holes' : 'hole'} ${span}`;
}
