import { isNearCourse, MS_PER_DAY, MS_PER_HOUR } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { DutiesService } from '../duty/duties.service.ts';
import { ApiError } from '../errors/apiError.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { HelpCallsRepository } from './helpCalls.repository.ts';
import type { HelpCall, HelpRequest, HelpStatus } from './helpCalls.schemas.ts';

/** A call holds a position and can reveal an injury. */
const CALL_RETENTION_MS = MS_PER_DAY;
/** A later call would send a marshal to a spot that the flight has long left. */
const MAX_DELIVERY_DELAY_MS = MS_PER_HOUR;

interface CallAction {
  flightId: string;
  callId: string;
  userId: string;
}

@Injectable()
export class HelpCallsService {
  constructor(
    private readonly database: Database,
    private readonly repository: HelpCallsRepository,
    private readonly courses: CoursesService,
    private readonly duties: DutiesService,
    private readonly realtime: RealtimeService,
  ) {}

  async listClubCalls(clubId: string): Promise<HelpCall[]> {
    const calls = await this.repository.listClubCalls(clubId);
    return Promise.all(
      calls.map(async (call) => {
        const { holes } = await this.courses.getPublishedCourse(call.courseId);
        const hole = holes.find(({ number }) => number === call.holeNumber);
        return { ...call, holeLabel: hole?.label ?? null };
      }),
    );
  }

  async getStatus(flightId: string): Promise<HelpStatus> {
    const { clubId } = await this.repository.getFlightCourse(flightId);
    const [call] = await this.repository.listFlightCalls(flightId);
    const staff = await this.duties.listStaffOnDuty(clubId);
    return {
      isStaffOnDuty: staff.length > 0,
      call: call ? { ...call, isTaken: call.takenBy !== null } : null,
    };
  }

  /** A new call replaces the flight's open call for the same reason, such as a partner's. */
  async callForHelp(
    { flightId, callId, userId }: CallAction,
    { reason, position, calledAt = Date.now() }: HelpRequest,
  ): Promise<HelpStatus> {
    if (Date.now() - calledAt > MAX_DELIVERY_DELAY_MS)
      throw new ApiError(
        'help_call_expired',
        `calledAt ${calledAt} is more than ${MAX_DELIVERY_DELAY_MS} ms ago`,
      );
    const { courseId } = await this.repository.getFlightCourse(flightId);
    const { holes } = await this.courses.getPublishedCourse(courseId);
    await this.database.runInTransaction(async () => {
      const earlierCalls = await this.repository.listFlightCalls(flightId);
      const isNew = await this.repository.insertCall({
        id: callId,
        flightId,
        callerId: userId,
        reason,
        position: position && isNearCourse(position, holes) ? position : null,
        calledAt: Math.min(calledAt, Date.now()),
      });
      if (!isNew) return;
      for (const call of earlierCalls)
        if (call.reason === reason && !call.takenBy)
          await this.repository.cancelCall(flightId, call.id);
    });
    return this.announceChange(flightId);
  }

  async cancelCall({ flightId, callId }: CallAction): Promise<HelpStatus> {
    await this.repository.cancelCall(flightId, callId);
    return this.announceChange(flightId);
  }

  /** The first member of staff to take a call keeps it. */
  async claimCall({ flightId, callId, userId }: CallAction, isTaken: boolean): Promise<void> {
    if (isTaken) await this.repository.takeCall(flightId, callId, userId);
    else await this.repository.releaseCall(flightId, callId, userId);
    await this.announceChange(flightId);
  }

  eraseUserCalls(userId: string): Promise<void> {
    return this.repository.deleteUserCalls(userId);
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredCalls(): Promise<void> {
    return this.repository.deleteCallsBefore(Date.now() - CALL_RETENTION_MS);
  }

  private async announceChange(flightId: string): Promise<HelpStatus> {
    const { clubId } = await this.repository.getFlightCourse(flightId);
    this.realtime.emitEvent([`club:${clubId}`, `flight:${flightId}`], 'marshalling:update', {
      version: Date.now(),
    });
    return this.getStatus(flightId);
  }
}
