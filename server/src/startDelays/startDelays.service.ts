import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';

import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { FlightsService } from '../flights/scheduling/flights.service.ts';
import type { BroadcastResult } from '../messages/broadcasts.schemas.ts';
import {
  type BroadcastScope,
  BroadcastsService,
  type MessageContent,
} from '../messages/broadcasts.service.ts';
import { StartDelaysRepository, type StoredDelay } from './startDelays.repository.ts';
import type { StartDelay, StartDelayRequest } from './startDelays.schemas.ts';

function canChangeDelay(scope: BroadcastScope, { eventId }: StoredDelay): boolean {
  return 'courseId' in scope || scope.eventId === eventId;
}

@Injectable()
export class StartDelaysService {
  constructor(
    private readonly database: Database,
    private readonly repository: StartDelaysRepository,
    private readonly broadcasts: BroadcastsService,
    private readonly flights: FlightsService,
  ) {}

  async listDelays(scope: BroadcastScope): Promise<StartDelay[]> {
    const { flights, utcOffsetMinutes } = await this.broadcasts.getRecipients(scope);
    const delays = await this.repository.listDelaysInForce(flights.map(({ id }) => id));
    return delays.map((delay) => ({
      ...delay,
      utcOffsetMinutes,
      flightCount: delay.flightIds.length,
      canChange: canChangeDelay(scope, delay),
    }));
  }

  addDelay(
    scope: BroadcastScope,
    fromUserId: string,
    { id, minutes, firstTeeTime, knownDelayIds }: StartDelayRequest,
  ): Promise<BroadcastResult> {
    return this.broadcasts.sendBroadcastOnce({ id, scope, fromUserId }, async () => {
      const delays = await this.lockDelays(scope);
      const unknownDelay = knownDelayIds && delays.find(({ id }) => !knownDelayIds.includes(id));
      if (unknownDelay) {
        throw new ApiError('delay_in_force', `knownDelayIds lacks delay ${unknownDelay.id}`, {
          minutes: unknownDelay.minutes,
          authorName: unknownDelay.authorName,
        });
      }

      const flightIds = await this.flights.delayWaitingFlights(scope, minutes, firstTeeTime);
      const eventId = 'eventId' in scope ? scope.eventId : null;
      await this.repository.insertDelay(
        { id, eventId, minutes, createdByUserId: fromUserId, createdAt: Date.now() },
        flightIds,
      );
      return this.createMessages(flightIds, `The start is delayed by ${minutes} min.`);
    });
  }

  /** Flights that have gone keep their time. A repeated request changes nothing. */
  shortenDelay(
    scope: BroadcastScope,
    fromUserId: string,
    delayId: string,
    minutes: number,
  ): Promise<BroadcastResult> {
    return this.database.runInTransaction(async () => {
      const delay = (await this.lockDelays(scope)).find(({ id }) => id === delayId);
      if (!delay || delay.minutes === minutes) return { flightCount: 0 };
      if (!canChangeDelay(scope, delay))
        throw new ApiError('forbidden', `Delay ${delayId} belongs to the club's staff`);
      if (minutes > delay.minutes)
        throw createFieldError('minutes', minutes, `Expected at most ${delay.minutes}`);

      await this.repository.shortenDelay(delay, minutes);
      await this.flights.moveTeeTimes(delay.flightIds, minutes - delay.minutes);
      const announcement =
        minutes === 0
          ? `The ${delay.minutes} min delay is cancelled.`
          : `The delay is shortened to ${minutes} min.`;
      return this.broadcasts.sendBroadcastOnce({ id: randomUUID(), scope, fromUserId }, () =>
        this.createMessages(delay.flightIds, announcement),
      );
    });
  }

  /** Returns the delays in force once no other transaction can change them. */
  private async lockDelays(scope: BroadcastScope): Promise<StoredDelay[]> {
    const { flights } = await this.broadcasts.getRecipients(scope);
    const flightIds = flights.map(({ id }) => id);
    await this.repository.lockDelays(flightIds);
    return this.repository.listDelaysInForce(flightIds);
  }

  private async createMessages(
    flightIds: string[],
    announcement: string,
  ): Promise<MessageContent[]> {
    const teeTimes = await this.repository.listTeeTimes(flightIds);
    return teeTimes.map(({ flightId, teeTime, timeZone }) => {
      const localTime = DateTime.fromMillis(teeTime, { zone: timeZone }).toFormat('H:mm');
      const body = `${announcement} Your new tee time is ${localTime}.`;
      return { flightId, body, template: 'start_delayed' };
    });
  }
}
