import { findConditionProblem, type HoleCondition } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { ApiError } from '../../errors/apiError.ts';
import { ConditionsRepository } from '../state/conditions.repository.ts';
import type { ConditionRequest } from './conditions.schemas.ts';
import { WITHOUT_MAP_AREAS } from '../courses.repository.ts';
import { CoursesService } from '../courses.service.ts';
import { CourseSetupService } from '../setup/courseSetup.service.ts';
import { getLocalDate } from '../localTime.ts';

/** Closed holes and temporary greens. They are part of every course that plays the hole. */
@Injectable()
export class ConditionsService {
  constructor(
    private readonly repository: ConditionsRepository,
    private readonly courses: CoursesService,
    private readonly setup: CourseSetupService,
  ) {}

  saveCondition(courseId: string, id: string, request: ConditionRequest): Promise<HoleCondition> {
    const greenCentre = request.type === 'temporary_green' ? request.greenCentre : null;
    const condition = { ...request, id, greenCentre };
    return this.changeConditions(courseId, async (holeIds) => {
      const course = await this.courses.getPublishedCourse(courseId);
      const today = getLocalDate(Date.now(), course.timeZone);
      const problem = findConditionProblem(condition, { ...course, today });
      if (problem) {
        const { field, message } = problem;
        throw new ApiError('invalid_input', `${field} of condition ${id} is invalid: ${message}`, {
          path: field,
          reason: message,
        });
      }
      if (!(await this.repository.upsertCondition(condition, holeIds)))
        throw new ApiError('not_found', `Condition ${id} is not on course ${courseId}`);
      return condition;
    });
  }

  deleteCondition(courseId: string, conditionId: string): Promise<void> {
    return this.changeConditions(courseId, (holeIds) =>
      this.repository.deleteCondition(conditionId, holeIds),
    );
  }

  private changeConditions<Result>(
    courseId: string,
    work: (holeIds: string[]) => Promise<Result>,
  ): Promise<Result> {
    return this.setup.runWithLock(
      courseId,
      async (setup) => {
        const result = await work(setup.holeIds);
        await this.setup.reviseConditions(setup);
        return result;
      },
      WITHOUT_MAP_AREAS,
    );
  }
}
