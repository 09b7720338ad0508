import type { FlightPace } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { FlightState, FlightWrite } from '../flights/state/flightState.ts';
import { flightProgressSchema } from '../payloads/progress.schemas.ts';
import type { Room } from '../realtime/realtime.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

/** A start, a finish or a handover also changes other parts of the flight and of its card. */
function isProgressOnlyChange({ before, after }: FlightWrite): boolean {
  return (
    after.changeVersion !== before.changeVersion &&
    after.progress.status === before.progress.status &&
    after.progress.placement === before.progress.placement &&
    after.primaryDevice?.sessionId === before.primaryDevice?.sessionId
  );
}

/** Sends the result of an upload to the flight's phones, which saves each of them a request. */
@Injectable()
export class PartnersNotifier {
  constructor(private readonly realtime: RealtimeService) {}

  /** Call before the write is announced, because a phone refetches a change that it lacks. */
  sendProgress(write: FlightWrite): void {
    if (!isProgressOnlyChange(write)) return;
    const { id: flightId, version, progress } = write.after;
    this.realtime.emitEvent([`flight:${flightId}`], 'flight:progress', {
      flightId,
      version,
      previousChangeVersion: write.before.changeVersion,
      progress: flightProgressSchema.parse(progress),
    });
  }

  sendReport(state: FlightState, pace: FlightPace, senderId: string): void {
    const { id: flightId, playerIds, changeVersion, suspensions, progress } = state;
    const rooms = playerIds.filter((id) => id !== senderId).map((id): Room => `user:${id}`);
    if (!progress.lastFix || rooms.length === 0) return;
    this.realtime.emitEvent(rooms, 'flight:report', {
      flightId,
      changeVersion,
      serverTime: Date.now(),
      lastFix: progress.lastFix,
      pace,
      suspensions,
    });
  }
}
