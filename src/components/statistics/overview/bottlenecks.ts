import { round, sortBy } from 'es-toolkit';

import type { HoleFigures } from '@/api/generated';

interface Bottleneck {
  hole: HoleFigures;
  rank: number;
  delayMinutes: number;
  waitMinutes: number;
}

const MAX_BOTTLENECK_COUNT = 5;

/** The top-ranked holes. One whose delay is displayed as 0.0 or less is not a bottleneck. */
export function listBottlenecks(holes: HoleFigures[]): Bottleneck[] {
  const bottlenecks = holes.flatMap((hole) => {
    const {
      bottleneckRank: rank,
      meanOwnDelayMinutes: delayMinutes,
      meanWaitMinutes: waitMinutes,
    } = hole;
    if (rank === null || delayMinutes === null || waitMinutes === null) return [];
    return round(delayMinutes, 1) > 0 ? { hole, rank, delayMinutes, waitMinutes } : [];
  });
  return sortBy(bottlenecks, ['rank']).slice(0, MAX_BOTTLENECK_COUNT);
}
