import { countBy } from 'es-toolkit';

import { formatCount } from '@/utils';

import type { Operation } from './operations';

/** Such as "3 scores and 1 other change". Null when nothing but fixes waits. */
export function summarizeOperations(operations: Operation[]): string | null {
  const counts = countBy(operations, ({ type }) => (type === 'score' ? 'score' : 'update'));
  const parts = Object.entries(counts).map(([noun, count]) => formatCount(count, noun));
  return parts.length > 0 ? parts.join(' and ') : null;
}
