import type { Rank } from './ranking.ts';

/** A competitor who takes a prize, and the prize's position. Those who tie for it share it. */
export interface PrizeWinner<Row> {
  row: Row;
  prizePosition: number;
}

interface PrizeBoard<Row> {
  /** In leaderboard order. */
  rows: readonly Row[];
  prizeCount: number;
}

/**
 * The winners of each of `boards`. Every first prize is awarded before any second, in the order of
 * `boards`, so that a competitor who may take only one prize takes their best.
 */
export function allocatePrizes<Row extends Pick<Rank, 'playerNumber' | 'position'>>(
  boards: readonly PrizeBoard<Row>[],
  isOnePrizePerPlayer: boolean,
): PrizeWinner<Row>[][] {
  const allocations = boards.map((board) => ({ ...board, winners: [] as PrizeWinner<Row>[] }));
  const maxPrizeCount = Math.max(...boards.map((board) => board.prizeCount));

  for (let prizePosition = 1; prizePosition <= maxPrizeCount; prizePosition++) {
    for (const { rows, prizeCount, winners } of allocations) {
      // A tie for an earlier prize also covers this one.
      if (prizePosition > prizeCount || winners.length >= prizePosition) continue;
      const earlierWinners = isOnePrizePerPlayer
        ? allocations.flatMap((other) => other.winners)
        : winners;
      const excludedNumbers = new Set(earlierWinners.map(({ row }) => row.playerNumber));
      const candidates = rows.filter(
        (row) => row.position !== null && !excludedNumbers.has(row.playerNumber),
      );
      for (const row of candidates.filter(({ position }) => position === candidates[0]?.position))
        winners.push({ row, prizePosition });
    }
  }
  return allocations.map(({ winners }) => winners);
}
