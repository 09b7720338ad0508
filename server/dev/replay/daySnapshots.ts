import {
  completeHole,
  type CourseDraft,
  type CourseSnapshot,
  type PaceCourse,
  type PaceFlight,
  type Timestamp,
} from '@fairpace/domain';
import { isNotNil } from 'es-toolkit';

import type { ReplayStep } from './detectHoles.ts';

const TEE_INTERVAL_MINUTES = 10;
/** The pace rules only compare the dates of flights. */
const PLAY_DATE = '2000-01-01';

export interface RecordedGroup {
  id: string;
  teeTime: Timestamp;
  startHole: number;
  isOnTeeSheet: boolean;
  /** Empty for a group without a phone. */
  steps: readonly ReplayStep[];
}

function createPaceCourse({ holes, halfwayBreak }: CourseDraft): PaceCourse {
  return {
    holes: holes
      .map(completeHole)
      .filter(isNotNil)
      .map(({ id, number, par, parTimeMin }) => ({ id, number, par, parTimeMin, history: null })),
    teeIntervalMin: TEE_INTERVAL_MINUTES,
    halfwayBreak,
  };
}

/** What a server without history knows at each of `times`, which must ascend. */
export function* generateSnapshots(
  draft: CourseDraft,
  groups: readonly RecordedGroup[],
  times: readonly Timestamp[],
): Generator<CourseSnapshot> {
  const course = createPaceCourse(draft);
  const cursors = groups.map((group) => ({ group, stepCount: 0 }));
  for (const now of times) {
    const flights = cursors.flatMap((cursor): PaceFlight[] => {
      const { id, teeTime, startHole, isOnTeeSheet, steps } = cursor.group;
      while ((steps[cursor.stepCount]?.fix.at ?? Infinity) <= now) cursor.stepCount += 1;
      const progress = steps[cursor.stepCount - 1]?.progress;
      if (!progress && !isOnTeeSheet) return [];
      return [
        {
          id,
          status: progress?.status ?? 'waiting',
          placement:
            isOnTeeSheet && progress?.placement !== 'gps'
              ? 'staff'
              : (progress?.placement ?? 'none'),
          isRemoved: false,
          booking: isOnTeeSheet ? 'tee_sheet' : null,
          course,
          playDate: PLAY_DATE,
          teeTime,
          startHole,
          holeCount: draft.holeCount,
          closedHoleNumbers: [],
          holeLogs: progress?.holeLogs ?? [],
          lastFix: progress?.lastFix ?? null,
        },
      ];
    });
    yield { flights, sightings: [], suspensions: [], now };
  }
}
