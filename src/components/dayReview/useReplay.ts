import type { Timestamp } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { DayFlight, DayReview } from '@/api/generated';

import { findHoleAt, type TimeRange } from './dayLines';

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

/** Halfway through the flight's round. */
function getMidRoundTime(flight: DayFlight | undefined): Timestamp | undefined {
  return flight?.holes[Math.floor(flight.holes.length / 2)]?.enteredAt;
}

/** Selecting a flight that is not on the course moves the replay to its round. */
export function useReplay(
  { flights }: DayReview,
  { from, to }: TimeRange,
  selectedFlight: DayFlight | undefined,
): Replay {
  const [storedTime, setTime] = useState(
    getMidRoundTime(selectedFlight ?? flights[Math.floor(flights.length / 2)]) ?? from,
  );
  const [revealedFlightId, setRevealedFlightId] = useState(selectedFlight?.id);
  if (selectedFlight && selectedFlight.id !== revealedFlightId) {
    setRevealedFlightId(selectedFlight.id);
    if (!findHoleAt(selectedFlight.holes, storedTime))
      setTime(getMidRoundTime(selectedFlight) ?? storedTime);
  }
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
