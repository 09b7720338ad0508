import { compact } from 'es-toolkit';

import type { HoleResult } from '@/api/generated';
import { formatCount } from '@/utils';

const STATUS_TEXTS = { unscored: 'no score', picked_up: 'picked up', skipped: 'skipped' };
const FAIRWAY_TEXTS = { hit: 'fairway hit', left: 'missed left', right: 'missed right', na: '' };

/** "5 strokes, 2 putts, fairway hit". */
export function describeHoleResult({
  status,
  strokes,
  putts,
  fairway,
  penalties,
}: HoleResult): string {
  return compact([
    status === 'holed' ? formatCount(strokes ?? 0, 'stroke') : STATUS_TEXTS[status],
    putts !== null && formatCount(putts, 'putt'),
    fairway && FAIRWAY_TEXTS[fairway],
    penalties && formatCount(penalties, 'penalty', 'penalties'),
  ]).join(', ');
}
