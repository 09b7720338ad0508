import type { HoleLog } from '@fairpace/domain';

import type { PlayerColumn } from './playerColumns';

/** A player who has already scored the following hole left `holeNumber` blank on purpose. */
function isScoreDue({ card, scores, isOwn, isPlaying }: PlayerColumn, holeNumber: number): boolean {
  const index = scores.findIndex((score) => score.holeNumber === holeNumber);
  // A partner whose previous hole is also unscored is assumed to keep no score. On the first hole,
  // only a guest's is expected from this phone.
  const isKeepingScore =
    isOwn || (index === 0 ? card.userId === null : scores[index - 1]?.status !== 'unscored');
  return (
    isPlaying &&
    isKeepingScore &&
    scores
      .slice(index, index + 2)
      .every(({ status, isLocked }) => status === 'unscored' && !isLocked)
  );
}

/**
 * The hole just played while a score on it is still due, and otherwise the first one with a score
 * due from the current hole on. Without a position, the current hole can lag behind the scores.
 */
export function findHoleToScore(
  columns: PlayerColumn[],
  holeLogs: Pick<HoleLog, 'holeNumber' | 'source'>[],
  currentHoleNumber: number,
): number {
  const previousLog = holeLogs
    .slice(0, -1)
    .filter(({ source }) => source !== 'skipped')
    .at(-1);
  const holeNumbers = columns[0]?.scores.map((score) => score.holeNumber) ?? [];
  const candidates = [
    ...(previousLog ? [previousLog.holeNumber] : []),
    ...holeNumbers.slice(Math.max(0, holeNumbers.indexOf(currentHoleNumber))),
  ];
  return (
    candidates.find((holeNumber) => columns.some((column) => isScoreDue(column, holeNumber))) ??
    currentHoleNumber
  );
}
