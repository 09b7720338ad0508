import {
  calculateLineLengthMeters,
  findPointAlongLine,
  type LatLng,
  MS_PER_SECOND,
} from '@fairpace/domain';
import { useEffect, useState } from 'react';

import type { DeviceStore } from '../deviceStore';

/** Faster than a golfer, and slow enough for several fixes on each hole. */
const SPEED_METERS_PER_SECOND = 5;

export interface Movement {
  isWalking: boolean;
  setPosition: (position: LatLng) => void;
  startWalk: (line: LatLng[]) => void;
  stopWalk: () => void;
}

export function useMovement(store: DeviceStore): Movement {
  const [line, setLine] = useState<LatLng[] | null>(null);

  useEffect(() => {
    if (!line) return;
    let progressMeters = 0;
    const timer = setInterval(() => {
      store.setState({ position: findPointAlongLine(line, progressMeters) });
      if (progressMeters >= calculateLineLengthMeters(line)) setLine(null);
      progressMeters += SPEED_METERS_PER_SECOND;
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [store, line]);

  return {
    isWalking: line !== null,
    setPosition: (position) => {
      setLine(null);
      store.setState({ position });
    },
    startWalk: setLine,
    stopWalk: () => setLine(null),
  };
}
