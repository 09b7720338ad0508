import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { CourseDirectoryService } from '../directory/courseDirectory.service.ts';
import { CourseNotifier } from '../courseNotifier.ts';
import { CourseSetupService } from '../setup/courseSetup.service.ts';
import { FlagPlacement } from '../state/flagPlacement.ts';
import { FlagsRepository } from '../state/flags.repository.ts';
import type { DailyFlags, DatedFlag, FlagsRequest } from './flags.schemas.ts';
import { getLocalDate } from '../localTime.ts';

@Injectable()
export class FlagsService {
  constructor(
    private readonly repository: FlagsRepository,
    private readonly directory: CourseDirectoryService,
    private readonly setup: CourseSetupService,
    private readonly placement: FlagPlacement,
    private readonly notifier: CourseNotifier,
  ) {}

  async getFlags(courseId: string, userId: string, requestedDate?: string): Promise<DailyFlags> {
    const { timeZone } = await this.directory.requireVisibleCourse(courseId, userId);
    const date = requestedDate ?? getLocalDate(Date.now(), timeZone);
    return { date, flags: await this.repository.listFlags(courseId, date) };
  }

  /** The flags of today and later dates. */
  async listUpcomingFlags(courseId: string, userId: string): Promise<DatedFlag[]> {
    const { timeZone } = await this.directory.requireVisibleCourse(courseId, userId);
    return this.repository.listFlagsFromDate(courseId, getLocalDate(Date.now(), timeZone));
  }

  setFlags(courseId: string, { flags }: FlagsRequest, requestedDate?: string): Promise<DailyFlags> {
    return this.setup.runWithLock(courseId, async (setup) => {
      const today = getLocalDate(Date.now(), setup.course.timeZone);
      const date = requestedDate ?? today;
      if (date < today)
        throw new ApiError(
          'flag_date_in_past',
          `date ${date} is before the course's current date ${today}`,
          { today },
        );

      const newFlags = flags.flatMap(({ holeNumber, point }) =>
        point ? { date, holeNumber, point } : [],
      );
      const [offGreenFlag] = await this.placement.listFlagsOffGreens(setup, newFlags);
      if (offGreenFlag) {
        const { holeNumber, point } = offGreenFlag;
        throw new ApiError(
          'flag_off_green',
          `point ${point.lat}, ${point.lng} is not on the green of hole ${holeNumber}`,
          { holeNumber },
        );
      }

      const changes = uniqBy(
        flags.flatMap(({ holeNumber, point }) => {
          const holeId = setup.holeIds[holeNumber - 1];
          return holeId ? { holeId, date, point } : [];
        }),
        ({ holeId }) => holeId,
      );
      await this.repository.deleteFlags(changes);
      await this.repository.insertFlags(
        changes.flatMap(({ point, ...key }) => (point ? { ...key, point } : [])),
      );
      await this.notifier.emitLinkedUpdate(setup, 'flags');
      return { date, flags: await this.repository.listFlags(courseId, date) };
    });
  }
}
