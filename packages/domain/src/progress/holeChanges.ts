import { omit, sumBy, union } from 'es-toolkit';

import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { INITIAL_HOLE_STATE, updateDetector } from './detectorState.ts';
import { findHole, getCurrentIndex, listPlannedHoles } from './plannedHoles.ts';
import { calculateStageTimes, createStageTracker } from './stageTimes.ts';
import type {
  DetectorState,
  FlightContext,
  FlightProgress,
  HoleLog,
  HoleLogSource,
} from './types.ts';

/** A hole that took less of its par time was not played, or one of its two times is wrong. */
const MIN_MEASURED_PAR_TIME_RATIO = 0.25;

interface HoleExit {
  at: Timestamp;
  /** True when `at` was not observed. */
  isEstimated: boolean;
}

export interface HoleEntry extends HoleExit {
  source: HoleLogSource;
}

export function updateHoleLog(
  progress: FlightProgress,
  holeIndex: number,
  changes: Partial<HoleLog>,
): FlightProgress {
  const holeLogs = progress.holeLogs.map((holeLog, index) =>
    index === holeIndex ? { ...holeLog, ...changes } : holeLog,
  );
  return { ...progress, holeLogs };
}

export function isImplausiblyShort({ enteredAt, leftAt, parTimeMin }: HoleLog): boolean {
  const minutes = ((leftAt ?? Infinity) - enteredAt) / MS_PER_MINUTE;
  return minutes < parTimeMin * MIN_MEASURED_PAR_TIME_RATIO;
}

export function replaceCurrentHoleLog(progress: FlightProgress, holeLog: HoleLog): FlightProgress {
  return { ...progress, holeLogs: [...progress.holeLogs.slice(0, -1), holeLog] };
}

/** The current hole stays estimated, also when it is reopened. */
export function markCurrentHoleEstimated(progress: FlightProgress): FlightProgress {
  const holeIndex = getCurrentIndex(progress);
  if (holeIndex < 0) return progress;
  return updateDetector(updateHoleLog(progress, holeIndex, { isEstimated: true }), {
    estimatedEntryIndexes: union(progress.detector.estimatedEntryIndexes, [holeIndex]),
  });
}

/** Ends the current hole's open absence, if it has one. */
export function endAbsence(progress: FlightProgress, at: Timestamp): FlightProgress {
  const absences = progress.holeLogs.at(-1)?.absences?.map(({ startedAt, endedAt }) => ({
    startedAt,
    endedAt: endedAt ?? Math.max(startedAt, at),
  }));
  if (!absences) return progress;
  return updateDetector(updateHoleLog(progress, getCurrentIndex(progress), { absences }), {
    shelter: null,
  });
}

function closeCurrentHole(progress: FlightProgress, exit: HoleExit): FlightProgress {
  const returned = endAbsence(progress, exit.at);
  const holeLog = returned.holeLogs.at(-1);
  if (!holeLog) return progress;
  const leftAt = Math.max(exit.at, holeLog.enteredAt);
  const stageTimes = calculateStageTimes(progress.detector.stageTracker);
  return replaceCurrentHoleLog(returned, {
    ...omit(holeLog, ['isAtTurn']),
    ...(stageTimes && { stageTimes }),
    leftAt,
    isEstimated:
      holeLog.isEstimated || exit.isEstimated || isImplausiblyShort({ ...holeLog, leftAt }),
    breakEndsAt: holeLog.breakEndsAt === null ? null : Math.min(holeLog.breakEndsAt, leftAt),
  });
}

function enterNextHole(
  progress: FlightProgress,
  entry: HoleEntry,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context, 1);
  if (!hole) return progress;

  const { holeLogs } = closeCurrentHole(progress, entry);
  const previousLog = holeLogs.at(-1);
  const enteredAt = previousLog?.leftAt ?? entry.at;
  const { halfwayBreak } = context;
  const hasBreak = halfwayBreak !== null && halfwayBreak.afterHole === previousLog?.holeNumber;
  const holeLog: HoleLog = {
    holeId: hole.id,
    holeNumber: hole.number,
    enteredAt,
    leftAt: null,
    parTimeMin: hole.parTimeMin,
    source: entry.source,
    // Only a fix shows when a break ends.
    isEstimated: entry.isEstimated || (hasBreak && progress.detector.lastFixAt === null),
    breakEndsAt: hasBreak ? enteredAt + Math.round(halfwayBreak.maxMinutes * MS_PER_MINUTE) : null,
  };
  const holeIndex = holeLogs.length;
  const estimatedEntryIndexes = progress.detector.estimatedEntryIndexes.filter(
    (index) => index < holeIndex,
  );
  if (holeLog.isEstimated) estimatedEntryIndexes.push(holeIndex);
  return updateDetector(
    { ...progress, status: 'playing', holeLogs: [...holeLogs, holeLog] },
    { estimatedEntryIndexes, stageTracker: createStageTracker() },
  );
}

/** Enters the first hole. With a `provisionalStart`, a later input can undo that. */
export function startClock(
  progress: FlightProgress,
  entry: HoleEntry,
  context: FlightContext,
  provisionalStart: DetectorState['provisionalStart'] = null,
): FlightProgress {
  return updateDetector(enterNextHole(progress, entry, context), { provisionalStart });
}

export function undoClockStart(progress: FlightProgress): FlightProgress {
  return updateDetector(
    { ...progress, status: 'waiting', placement: 'none', holeLogs: [] },
    { ...INITIAL_HOLE_STATE, provisionalStart: null },
  );
}

/**
 * Moves a playing flight forward to `holeIndex`. The holes in between share the time since the
 * current hole's entry, in proportion to their par times.
 */
export function advanceToHole(
  progress: FlightProgress,
  holeIndex: number,
  entry: HoleEntry,
  context: FlightContext,
): FlightProgress {
  const completedHoles = listPlannedHoles(context).slice(getCurrentIndex(progress), holeIndex);
  const totalParMinutes = sumBy(completedHoles, (hole) => hole.parTimeMin);
  const intervalStart = progress.holeLogs.at(-1)?.enteredAt ?? entry.at;

  let result = progress;
  let parMinutes = 0;
  for (const hole of completedHoles.slice(0, -1)) {
    parMinutes += hole.parTimeMin;
    const at = Math.round(
      intervalStart + ((entry.at - intervalStart) * parMinutes) / totalParMinutes,
    );
    result = enterNextHole(result, { at, source: entry.source, isEstimated: true }, context);
  }
  return updateDetector(enterNextHole(result, entry, context), {
    ...INITIAL_HOLE_STATE,
    provisionalStart: null,
  });
}

/** Makes `holeIndex` the open, current hole again, and drops the logs after it. */
export function reopenHoleLog(progress: FlightProgress, holeIndex: number): FlightProgress {
  const holeLog = progress.holeLogs[holeIndex];
  if (!holeLog) return { ...progress, status: 'waiting', holeLogs: [], finishedAt: null };

  const reopenedLog: HoleLog = {
    ...omit(holeLog, ['stageTimes', 'isAtTurn']),
    leftAt: null,
    isEstimated: progress.detector.estimatedEntryIndexes.includes(holeIndex),
    source: holeLog.source === 'skipped' ? 'manual' : holeLog.source,
  };
  const holeLogs = [...progress.holeLogs.slice(0, holeIndex), reopenedLog];
  const reopened = { ...progress, status: 'playing', holeLogs, finishedAt: null } as const;
  return holeIndex === getCurrentIndex(progress)
    ? reopened
    : updateDetector(reopened, { stageTracker: createStageTracker(holeLog.stageTimes) });
}

export function returnToHole(progress: FlightProgress, holeIndex: number): FlightProgress {
  const returned = endAbsence(progress, progress.detector.lastFixAt ?? 0);
  return updateDetector(reopenHoleLog(returned, holeIndex), INITIAL_HOLE_STATE);
}

export function finishFlight(progress: FlightProgress, exit: HoleExit): FlightProgress {
  const result = closeCurrentHole(progress, exit);
  return { ...result, status: 'finished', finishedAt: result.holeLogs.at(-1)?.leftAt ?? exit.at };
}
