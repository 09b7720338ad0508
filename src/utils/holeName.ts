import { formatHoleTitle } from './holeRanges';

/** For the middle of a sentence: "hole 4", "Red 4". */
export function formatHoleName(label: string): string {
  return formatHoleTitle(label).replace(/^Hole /, 'hole ');
}
