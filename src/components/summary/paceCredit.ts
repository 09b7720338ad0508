import { getPaceStatus } from '@fairpace/domain';

import type { RoundTime } from '@/api/generated';

/** Praise for a flight that lost no time of its own. Null otherwise: history does not reproach. */
export function getPaceCredit(time: RoundTime, waitMinutes: number | null): string | null {
  if (time.paceStatus === 'ok') return 'On pace';
  return getPaceStatus(time.deltaMin - (waitMinutes ?? 0)) === 'ok' ? 'Kept your place' : null;
}
