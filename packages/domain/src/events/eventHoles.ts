import { range } from 'es-toolkit';
import { HOLES_PER_NINE } from '../course/index.ts';
import type { HoleSelection } from './types.ts';

export interface EventHoles {
  holeSelection: HoleSelection;
  holeCount: number;
}

export function getFirstHoleNumber({ holeSelection }: Pick<EventHoles, 'holeSelection'>): number {
  return holeSelection === 'back_nine' ? HOLES_PER_NINE + 1 : 1;
}

export function listEventHoleNumbers(event: EventHoles): number[] {
  const firstNumber = getFirstHoleNumber(event);
  return range(firstNumber, firstNumber + event.holeCount);
}

/** Those of a course's `holes` that `event` plays. */
export function listEventHoles<Hole extends { number: number }>(
  event: EventHoles,
  holes: readonly Hole[],
): Hole[] {
  const holeNumbers = listEventHoleNumbers(event);
  return holes.filter(({ number }) => holeNumbers.includes(number));
}
