import { useBreakpoint } from '@/components/common';

import type { EventSelection } from '../types';

/** Whether the Live tab shows the course, either beside the leaderboard or in its place. */
export function useIsCoursePanelVisible({ view, flightId }: EventSelection): boolean {
  return useBreakpoint() === 'expanded' || view === 'course' || flightId !== undefined;
}
