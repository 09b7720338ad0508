import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';

import { Database } from '../../database/database.ts';
import { DomainEvents, type FlightChange } from '../../domainEvents/domainEvents.ts';
import type { FlightState, FlightWrite } from './flightState.ts';

const POSITION_BATCH_INTERVAL_MS = 150;

function toChange(state: FlightState): FlightChange {
  const { id: flightId, clubId, courseId, eventId, version, changeVersion, progress } = state;
  return { flightId, clubId, courseId, eventId, version, changeVersion, lastFix: progress.lastFix };
}

/** Publishes the domain events of flights. New positions go out in batches. */
@Injectable()
export class FlightsNotifier {
  private readonly pendingMoves: FlightChange[] = [];

  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents,
  ) {}

  notifyChanges(states: readonly FlightState[]): void {
    if (states.length > 0) this.events.publish('flights.changed', states.map(toChange));
  }

  notifyWrites(writes: readonly FlightWrite[]): void {
    const changedStates: FlightState[] = [];
    for (const { before, after } of writes) {
      if (after.changeVersion !== before.changeVersion) changedStates.push(after);
      else if (after.progress.lastFix !== before.progress.lastFix)
        this.database.runAfterCommit(() => this.pendingMoves.push(toChange(after)));
    }
    this.notifyChanges(changedStates);
  }

  @Interval(POSITION_BATCH_INTERVAL_MS)
  flushPositions(): void {
    if (this.pendingMoves.length > 0)
      this.events.publish('flights.moved', this.pendingMoves.splice(0));
  }
}
