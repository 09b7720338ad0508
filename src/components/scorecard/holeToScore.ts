import type { HoleLog } from '@fairpace/domain';

import type { PlayerColumn } from './playerColumns';

/** A player who has already scored the following hole left `holeNumber` blank on purpose. */
function isScoreDue({ scores, isOwn }: PlayerColumn, holeNumber: number): boolean {
  const index = scores.findIndex((score) => score.holeNumber === holeNumber);
  // A partner whose previous hole is also unscored is assumed to keep no score.
  const isKeepingScore = isOwn || scores[index - 1]?.status !== 'unscored';
  return (
    isKeepingScore &&
    scores
      .slice(index, index + 2)
      .every(({ status, isLocked }) => status === 'unscored' && !isLocked)
  );
}

/** The hole just played while a score on it is still due, and otherwise the current hole. */
export function findHoleToScore(
  columns: PlayerColumn[],
  holeLogs: Pick<HoleLog, 'holeNumber' | 'source'>[],
  currentHoleNumber: number,
): number {
  const previousLog = holeLogs
    .slice(0, -1)
    .filter(({ source }) => source !== 'skipped')
    .at(-1);
  return previousLog && columns.some((column) => isScoreDue(column, previousLog.holeNumber))
    ? previousLog.holeNumber
    : currentHoleNumber;
}
