import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Android and iOS count two taps as one gesture when up to 300 or 350 ms lie between them. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_POINTS = 16;

interface Press {
  controlId: string;
  timeMs: number;
  pageX: number;
  pageY: number;
}

/** Shared by all controls, because the first tap can put another control under the finger. */
let lastPress: Press | null = null;

function isSamePosition(first: Press, second: Press): boolean {
  // A keyboard or screen reader reports no position.
  if (!second.pageX && !second.pageY) return false;
  const distance = Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
  return distance <= DOUBLE_TAP_RADIUS_POINTS;
}

function isDoubleTap(first: Press, second: Press, intervalMs: number): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < intervalMs &&
    (first.controlId === second.controlId || isSamePosition(first, second))
  );
}

/**
 * Returns a function that records a press, and returns false for the second tap of a double tap.
 * It compares the events' own times, which a busy JavaScript thread does not stretch.
 */
export function useDoubleTapGuard(
  intervalMs = DOUBLE_TAP_INTERVAL_MS,
): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();

  return function acceptPress(event) {
    if (!event) return true;
    const { pageX, pageY } = event.nativeEvent;
    const press = { controlId, timeMs: event.timeStamp, pageX, pageY };
    if (lastPress && isDoubleTap(lastPress, press, intervalMs)) return false;
    lastPress = press;
    return true;
  };
}
