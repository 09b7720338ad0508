import { formatCount } from '@/utils';

/** The sample of a figure: "From 12 rounds". */
export function describeSample(roundCount: number): string {
  return `From ${formatCount(roundCount, 'round')}`;
}
