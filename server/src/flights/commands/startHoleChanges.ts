import type { StartHoleChange } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

type StartHoleListener = (flightId: string, change: StartHoleChange) => Promise<void>;

/** Lets the modules that depend on flights follow a new starting hole, without a dependency in return. */
@Injectable()
export class StartHoleChanges {
  private readonly listeners: StartHoleListener[] = [];

  /** `listener` runs inside the transaction that changed the flight, which holds its lock. */
  subscribe(listener: StartHoleListener): void {
    this.listeners.push(listener);
  }

  async publishChange(flightId: string, change: StartHoleChange): Promise<void> {
    for (const listener of this.listeners) await listener(flightId, change);
  }
}
