import { listHolesInPlayingOrder, MS_PER_MINUTE } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { CoursesService } from '../courses/courses.service.ts';
import { DomainEvents } from '../domainEvents/domainEvents.ts';
import { ApiError } from '../errors/apiError.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { CoursePaceService } from './coursePace.service.ts';
import type { SightingRequest } from './groups.schemas.ts';
import { findFlightOfGroup } from './liveGroups.ts';
import { SightingsRepository } from './sightings.repository.ts';

/** A group can go out this long before its tee time. */
const MAX_EARLY_START_MS = 30 * MS_PER_MINUTE;

@Injectable()
export class SightingsService {
  constructor(
    private readonly repository: SightingsRepository,
    private readonly coursePace: CoursePaceService,
    private readonly courses: CoursesService,
    private readonly events: DomainEvents,
  ) {}

  async saveSighting(courseId: string, id: string, request: SightingRequest): Promise<void> {
    const { groupId, holeNumber } = request;
    const dayPace = await this.coursePace.getLivePace(courseId);
    const inferredGroup = dayPace.inferredGroups.find((group) => group.id === groupId);
    const flight = findFlightOfGroup(groupId, dayPace);
    if (!flight) throw new ApiError('not_found', `No group of today has groupId ${groupId}`);

    const holes = inferredGroup
      ? flight.course.holes
      : listHolesInPlayingOrder(flight.course.holes, flight);
    if (!holes.some(({ number }) => number === holeNumber))
      throw createFieldError('holeNumber', holeNumber, 'The group does not play this hole');
    const now = Date.now();
    const at = Math.min(request.at ?? now, now);
    if (at < (inferredGroup ?? flight).teeTime - MAX_EARLY_START_MS)
      throw createFieldError('at', at, 'The group had not started by then');

    if (!(await this.repository.saveSighting(courseId, { id, groupId, holeNumber, at })))
      throw new ApiError('duplicate_id', `Id ${id} belongs to another sighting`);
    await this.publishChange(courseId);
  }

  async deleteSighting(courseId: string, id: string): Promise<void> {
    await this.repository.deleteSighting(courseId, id);
    await this.publishChange(courseId);
  }

  private async publishChange(courseId: string): Promise<void> {
    const { clubId } = await this.courses.getPublishedCourse(courseId);
    this.events.publish('course.changed', { courseId, clubId, change: 'sighting' });
  }
}
