import { useState } from 'react';

import type { Hole } from '@/api/generated';
import type { ActiveFlight } from '@/hooks/activeFlight/useActiveFlight';

interface ViewedHole {
  hole: Hole;
  /** True while `hole` is not the one that the flight plays. */
  isBrowsing: boolean;
  viewHole: (holeNumber: number) => void;
}

/** The hole on the screen. It returns to the flight's hole whenever the flight moves. */
export function useViewedHole({ holes, currentHole }: ActiveFlight): ViewedHole {
  const currentNumber = currentHole.number;
  const [selection, setSelection] = useState({ viewedNumber: currentNumber, currentNumber });
  const viewHole = (viewedNumber: number): void => setSelection({ viewedNumber, currentNumber });
  if (selection.currentNumber !== currentNumber) viewHole(currentNumber);

  const hole = holes.find(({ number }) => number === selection.viewedNumber) ?? currentHole;
  return { hole, isBrowsing: hole.number !== currentNumber, viewHole };
}
