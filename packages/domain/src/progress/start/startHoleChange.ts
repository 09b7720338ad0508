/** The hole numbers of a flight in playing order, before and after its starting hole changed. */
export interface StartHoleChange {
  oldOrder: readonly number[];
  newOrder: readonly number[];
}

function getPlayingIndex(order: readonly number[], holeNumber: number): number {
  return order.includes(holeNumber) ? order.indexOf(holeNumber) : Infinity;
}

/** True for a hole that was counted from the wrong start, and would now be a jump ahead. */
export function followsOldStart(
  { oldOrder, newOrder }: StartHoleChange,
  holeNumber: number,
): boolean {
  return getPlayingIndex(newOrder, holeNumber) > getPlayingIndex(oldOrder, holeNumber);
}

/**
 * The new number of each of `usedHoleNumbers` that was counted from the old start: the hole at the
 * same index of the playing order. When the flight had already found its real holes, those keep
 * their numbers and no other hole moves onto them.
 */
export function mapHolesToNewStart(
  change: StartHoleChange,
  usedHoleNumbers: readonly number[],
): Map<number, number> {
  const { oldOrder, newOrder } = change;
  const holeNumbers = oldOrder.filter((holeNumber) => usedHoleNumbers.includes(holeNumber));
  const getLastIndex = (order: readonly number[]): number =>
    Math.max(...holeNumbers.map((holeNumber) => getPlayingIndex(order, holeNumber)));
  const movesAll = getLastIndex(newOrder) > getLastIndex(oldOrder);

  const destinations = new Map<number, number>();
  for (const holeNumber of holeNumbers) {
    const destination = newOrder[oldOrder.indexOf(holeNumber)];
    if (destination === undefined) continue;
    if (movesAll || (followsOldStart(change, holeNumber) && !holeNumbers.includes(destination)))
      destinations.set(holeNumber, destination);
  }
  return destinations;
}
