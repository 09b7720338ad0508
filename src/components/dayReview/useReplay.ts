import type { Timestamp } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { TimeRange } from './dayLines';

const SPEEDS = [60, 180, 600, 20];
const FRAME_INTERVAL_MS = 200;

export interface Replay {
  time: Timestamp;
  /** As a multiple of real time. */
  speed: number;
  isPlaying: boolean;
  seekTo: (time: Timestamp) => void;
  togglePlaying: () => void;
  selectNextSpeed: () => void;
}

export function useReplay({ from, to }: TimeRange): Replay {
  const [storedTime, setTime] = useState((from + to) / 2);
  const [speedIndex, setSpeedIndex] = useState(0);
  const [isStarted, setIsStarted] = useState(false);
  const time = clamp(storedTime, from, to);
  const speed = SPEEDS[speedIndex % SPEEDS.length] ?? 1;
  const isPlaying = isStarted && time < to;

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(
      () => setTime((at) => at + FRAME_INTERVAL_MS * speed),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, speed]);

  return {
    time,
    speed,
    isPlaying,
    seekTo: (at) => {
      setTime(clamp(at, from, to));
      setIsStarted(isPlaying);
    },
    togglePlaying: () => {
      if (time >= to) setTime(from);
      setIsStarted(!isPlaying);
    },
    selectNextSpeed: () => setSpeedIndex(speedIndex + 1),
  };
}
