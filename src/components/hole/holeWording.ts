import { formatCount } from '@/utils';

/** What the handicap means on a hole. Without a stroke to give or get, it is the stroke index. */
export function describeHandicapStrokes(handicapStrokes: number, strokeIndex: number): string {
  if (handicapStrokes === 0) return `Index ${strokeIndex}`;
  const strokes = formatCount(Math.abs(handicapStrokes), 'stroke');
  // The header wraps before the phrase, and not inside it.
  return `You ${handicapStrokes > 0 ? 'get' : 'give'} ${strokes}`.replaceAll(' ', '\u00A0');
}
