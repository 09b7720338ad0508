import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { resolveClientTime } from './clientTime.ts';
import { InterventionsRepository } from './interventions.repository.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import type { VisitRequest } from './messages.schemas.ts';

const NOTE_RETENTION_MS = 90 * MS_PER_DAY;

@Injectable()
export class VisitsService {
  constructor(
    private readonly repository: InterventionsRepository,
    private readonly notifier: MessagesNotifier,
  ) {}

  async logVisit(
    flightId: string,
    staffId: string,
    { id, outcome, note, at }: VisitRequest,
  ): Promise<void> {
    const isNew = await this.repository.insertIntervention({
      id,
      flightId,
      staffId,
      type: 'visit',
      outcome,
      note: note || null,
      at: resolveClientTime(at),
    });
    if (isNew) await this.notifier.emitIntervention(flightId);
  }

  async deleteVisit(flightId: string, visitId: string): Promise<void> {
    await this.repository.deleteVisit(flightId, visitId);
    await this.notifier.emitIntervention(flightId);
  }

  /** Erases the notes that the user wrote, and those about a flight in which the user played. */
  eraseUserNotes(userId: string): Promise<void> {
    return this.repository.eraseUserNotes(userId);
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  eraseExpiredNotes(): Promise<void> {
    return this.repository.eraseNotesBefore(Date.now() - NOTE_RETENTION_MS);
  }
}
