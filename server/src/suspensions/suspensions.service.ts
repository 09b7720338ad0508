import { randomUUID } from 'node:crypto';

import { listLinkedCourses, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { compact, intersection, pick, sortBy, uniq, uniqBy } from 'es-toolkit';

import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { DomainEvents } from '../domainEvents/domainEvents.ts';
import { ApiError } from '../errors/apiError.ts';
import type { BroadcastRequest } from '../messages/broadcasts.schemas.ts';
import { BroadcastsService } from '../messages/broadcasts.service.ts';
import { resolveClientTime } from '../messages/clientTime.ts';
import { MessagesService } from '../messages/messages.service.ts';
import type { CourseSuspension, LiveFlights } from '../pace/pace.schemas.ts';
import { SuspensionsRepository } from './suspensions.repository.ts';
import type { SuspensionAcknowledgements, SuspensionRequest } from './suspensions.schemas.ts';

/** A group arrives at the tee or the practice green this long before its time. */
const ARRIVAL_LEAD_TIME_MS = 20 * MS_PER_MINUTE;

/** The flights and the playable courses that a suspension covers. */
interface Recipients extends Pick<LiveFlights, 'flights' | 'utcOffsetMinutes'> {
  courseIds: string[];
}

function selectRecipients(recipients: Recipients, courseIds: string[]): Recipients {
  return {
    ...recipients,
    courseIds: intersection(recipients.courseIds, courseIds),
    flights: recipients.flights.filter(({ courseId }) => courseIds.includes(courseId)),
  };
}

/** The rest of the day's sheet would bury the groups that staff must reach. */
function canBeOnCourse(
  { status, teeTime, estimate }: LiveFlights['flights'][number],
  suspendedAt: Timestamp,
): boolean {
  const isDueLater = status === 'waiting' && teeTime > suspendedAt + ARRIVAL_LEAD_TIME_MS;
  return !isDueLater && !estimate?.hasFinished;
}

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SuspensionsRepository,
    private readonly courses: CoursesService,
    private readonly broadcasts: BroadcastsService,
    private readonly messages: MessagesService,
    private readonly events: DomainEvents,
  ) {}

  /** A repeated request returns its suspension, also after play has resumed. */
  async suspendPlay(
    courseId: string,
    staffId: string,
    { id, reason, scope = 'club' }: SuspensionRequest,
  ): Promise<CourseSuspension> {
    const storedSuspension = await this.repository.findSuspension(courseId, id);
    if (storedSuspension) return storedSuspension;

    const clubCourses = await this.courses.listClubCourses(courseId);
    const courses = scope === 'club' ? clubCourses : listLinkedCourses(clubCourses, courseId);
    const courseIds = courses.map((course) => course.id);
    const recipients = await this.getRecipients(courseId, courseIds);
    const suspension = { id, reason, startedAt: Date.now(), endedAt: null };

    await this.database.runInTransaction(async () => {
      const suspendedIds = await this.repository.insertSuspension(suspension, courseIds);
      if (suspendedIds.includes(courseId)) {
        const message = { id, body: `Play is suspended: ${reason}`, template: 'play_suspended' };
        const suspendedRecipients = selectRecipients(recipients, suspendedIds);
        await this.announceChange(courseId, staffId, suspension, suspendedRecipients, message);
      } else if (!(await this.repository.findSuspension(courseId, id))) {
        // Otherwise a concurrent request with the same id has stored it.
        throw new ApiError('already_suspended', `Course ${courseId} has an active suspension`);
      }
    });
    return this.getSuspension(courseId, id);
  }

  async resumePlay(
    courseId: string,
    staffId: string,
    suspensionId: string,
  ): Promise<CourseSuspension> {
    const suspension = await this.getSuspension(courseId, suspensionId);
    const recipients = await this.getRecipients(
      courseId,
      await this.repository.listCourseIds(suspensionId),
    );
    const endedAt = Math.max(suspension.startedAt, Date.now());

    await this.database.runInTransaction(async () => {
      if (!(await this.repository.endSuspension(suspensionId, endedAt))) return;
      const message = { id: randomUUID(), body: 'Play has resumed.', template: 'play_resumed' };
      await this.announceChange(courseId, staffId, { ...suspension, endedAt }, recipients, message);
    });
    return this.getSuspension(courseId, suspensionId);
  }

  async acknowledgeSuspension(
    flightId: string,
    suspensionId: string,
    at?: Timestamp,
  ): Promise<void> {
    if (!(await this.repository.isOnSameCourse(flightId, suspensionId)))
      throw new ApiError(
        'not_found',
        `The course of flight ${flightId} has no suspension ${suspensionId}`,
      );

    const acknowledgedAt = resolveClientTime(at);
    // A flight that was created during the suspension has no message to acknowledge.
    await this.repository.insertAcknowledgement({ suspensionId, flightId, acknowledgedAt });
    await this.messages.acknowledgeBroadcast(flightId, suspensionId, acknowledgedAt);
  }

  async getAcknowledgements(
    courseId: string,
    suspensionId: string,
  ): Promise<SuspensionAcknowledgements> {
    const { startedAt } = await this.getSuspension(courseId, suspensionId);
    const { utcOffsetMinutes, ...recipients } = await this.getRecipients(
      courseId,
      await this.repository.listCourseIds(suspensionId),
    );
    const flights = recipients.flights.filter((flight) => canBeOnCourse(flight, startedAt));
    const flightIds = flights.map((flight) => flight.id);
    const acknowledgedIds = await this.repository.listAcknowledgedFlightIds(
      suspensionId,
      flightIds,
    );

    const unacknowledgedFlights = flights.filter((flight) => !acknowledgedIds.includes(flight.id));
    const acknowledgedFlightCount = flights.length - unacknowledgedFlights.length;
    return { utcOffsetMinutes, acknowledgedFlightCount, unacknowledgedFlights };
  }

  private async getSuspension(courseId: string, suspensionId: string): Promise<CourseSuspension> {
    const suspension = await this.repository.findSuspension(courseId, suspensionId);
    if (!suspension)
      throw new ApiError('not_found', `Course ${courseId} has no suspension ${suspensionId}`);
    return suspension;
  }

  /** Call it outside a transaction, where it shares the pace that is already calculated. */
  private async getRecipients(courseId: string, coveredIds: string[]): Promise<Recipients> {
    const courseIds = (await this.courses.listClubCourses(courseId))
      .filter(({ id, isPlayable }) => isPlayable && coveredIds.includes(id))
      .map(({ id }) => id);
    const { flights, utcOffsetMinutes } = await this.broadcasts.getRecipients({ courseId });
    for (const otherId of courseIds.filter((id) => id !== courseId))
      flights.push(...(await this.broadcasts.getRecipients({ courseId: otherId })).flights);
    return {
      courseIds,
      utcOffsetMinutes,
      flights: sortBy(
        uniqBy(flights, ({ id }) => id),
        ['teeTime'],
      ),
    };
  }

  /** The message reaches a backgrounded app, whose socket is stale, through `POST /fixes`. */
  private async announceChange(
    courseId: string,
    staffId: string,
    suspension: CourseSuspension,
    { flights, courseIds }: Recipients,
    message: BroadcastRequest & { template: string },
  ): Promise<void> {
    const { clubId } = await this.courses.getPublishedCourse(courseId);
    const eventIds = uniq(compact(flights.map((flight) => flight.eventId)));
    for (const id of courseIds)
      this.events.publish('course.changed', {
        clubId,
        eventIds,
        courseId: id,
        change: 'suspension',
        suspension: pick(suspension, ['id', 'reason', 'startedAt', 'endedAt']),
      });
    // After the event, so that no phone's alert waits for the other flights' messages.
    await this.broadcasts.sendToFlights({ courseId }, staffId, message, flights);
  }
}
