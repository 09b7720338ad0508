import type { Suspension, TimedPosition } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';

export interface FlightChange {
  flightId: string;
  courseId: string;
  clubId: string;
  eventId: string | null;
  version: number;
  changeVersion: number;
  lastFix: TimedPosition | null;
}

export interface CourseChange {
  courseId: string;
  clubId: string;
  change: 'setup' | 'flags' | 'sponsors' | 'suspension' | 'sighting';
  /** The suspension that started or ended, and the events whose flights it covers. */
  suspension?: Suspension & { id: string; reason: string };
  eventIds?: string[];
}

interface Payloads {
  'flights.changed': FlightChange[];
  /** Only the position changed. */
  'flights.moved': FlightChange[];
  'course.changed': CourseChange;
}

export interface DomainEvent<Name extends keyof Payloads = keyof Payloads> {
  name: Name;
  payload: Payloads[Name];
}

type Subscribers = { [Name in keyof Payloads]: ((payload: Payloads[Name]) => void)[] };

/**
 * Announces committed writes to the subscribers of every process. Another process can miss an event
 * while the relay reconnects, so a subscriber must also recover by time.
 */
@Injectable()
export class DomainEvents {
  private readonly subscribers: Subscribers = {
    'flights.changed': [],
    'flights.moved': [],
    'course.changed': [],
  };
  private relayEvent: ((event: DomainEvent) => void) | undefined;

  constructor(private readonly database: Database) {}

  subscribe<Name extends keyof Payloads>(
    name: Name,
    subscriber: (payload: Payloads[Name]) => void,
  ): void {
    this.subscribers[name].push(subscriber);
  }

  /** Takes effect when the enclosing transaction commits. */
  publish<Name extends keyof Payloads>(name: Name, payload: Payloads[Name]): void {
    this.database.runAfterCommit(() => {
      this.dispatchLocally({ name, payload });
      this.relayEvent?.({ name, payload });
    });
  }

  /** `relayEvent` must lead to `dispatchLocally` on the other processes. */
  connectRelay(relayEvent: (event: DomainEvent) => void): void {
    this.relayEvent = relayEvent;
  }

  dispatchLocally<Name extends keyof Payloads>({ name, payload }: DomainEvent<Name>): void {
    for (const subscriber of this.subscribers[name]) subscriber(payload);
  }
}
