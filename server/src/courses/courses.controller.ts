import { Controller, Get, Header, Query } from '@nestjs/common';

import { AllowRoles, AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { CLUB_ROLES } from '../database/schema/index.ts';
import { IdParam, Returns, ReturnsList } from '../http/decorators.ts';
import { CourseDirectoryService } from './directory/courseDirectory.service.ts';
import {
  courseSchema,
  type CourseSearchQuery,
  courseSearchQuerySchema,
  type CourseSearchResult,
  courseSearchResultSchema,
  type CourseSummary,
  courseSummarySchema,
} from './courses.schemas.ts';

@Controller()
export class CoursesController {
  constructor(private readonly directory: CourseDirectoryService) {}

  @Get('courses')
  @AllowSignedIn()
  @ReturnsList(courseSearchResultSchema)
  searchCourses(
    @CurrentSession() session: Session,
    @Query({ schema: courseSearchQuerySchema }) query: CourseSearchQuery,
  ): Promise<CourseSearchResult[]> {
    return this.directory.searchCourses(session.userId, query.search);
  }

  @Get('courses/:courseId')
  @AllowSignedIn()
  @Header('Content-Type', 'application/json')
  @Returns(courseSchema)
  getCourse(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
  ): Promise<string> {
    return this.directory.getCourseJson(courseId, session.userId);
  }

  @Get('clubs/:clubId/courses')
  @AllowRoles('club', CLUB_ROLES)
  @ReturnsList(courseSummarySchema)
  listClubCourses(@IdParam('clubId') clubId: string): Promise<CourseSummary[]> {
    return this.directory.listClubCourses(clubId);
  }
}
