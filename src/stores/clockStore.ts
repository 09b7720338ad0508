import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';
import { clamp } from 'es-toolkit';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistOptions';

interface ClockSample {
  /** The response's Date header, which is truncated to whole seconds. */
  serverTime: Timestamp;
  sentAt: Timestamp;
  receivedAt: Timestamp;
}

/** `offsetMs` is the server's clock minus the device's. */
export const useClockStore = create(
  persist(() => ({ offsetMs: 0 }), createPersistOptions<{ offsetMs: number }>('clock')),
);

/** A response bounds the offset from both sides. The offset moves only when it is out of bounds. */
export function adjustClockOffset({ serverTime, sentAt, receivedAt }: ClockSample): void {
  const { offsetMs } = useClockStore.getState();
  const adjustedOffsetMs = clamp(
    offsetMs,
    serverTime - receivedAt,
    serverTime + MS_PER_SECOND - sentAt,
  );
  if (adjustedOffsetMs !== offsetMs) useClockStore.setState({ offsetMs: adjustedOffsetMs });
}

export function toServerTime(deviceTime: Timestamp): Timestamp {
  return Math.round(deviceTime + useClockStore.getState().offsetMs);
}

export function getServerTime(): Timestamp {
  return toServerTime(Date.now());
}
