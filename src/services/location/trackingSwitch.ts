import { focusManager } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';

import { runExclusive } from '../runExclusive';
import type { LocationService } from './types';

/** Starts and stops the system's location updates, with one native call for each change. */
export class TrackingSwitch {
  private readonly mutex = new Mutex();
  /** Null when unknown: updates outlive the process, and the system can end them. */
  private isRunning: boolean | null = null;

  constructor(private readonly location: LocationService) {}

  invalidateState(): void {
    this.isRunning = null;
  }

  setRunning(shouldRun: boolean): Promise<void> {
    return runExclusive(this.mutex, async () => {
      // Android throws when a foreground service starts from the background.
      if (shouldRun === this.isRunning || (shouldRun && !focusManager.isFocused())) return;
      // Set first, so that a failing call is repeated on the next foregrounding and not in a loop.
      this.isRunning = shouldRun;
      await (shouldRun ? this.location.startTracking() : this.location.stopTracking());
    });
  }
}
