import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, Returns, ReturnsNoContent } from '../../http/decorators.ts';
import {
  type CourseSetup,
  courseSetupSchema,
  type CreateCourseRequest,
  createCourseRequestSchema,
  type ParTimesRequest,
  parTimesRequestSchema,
  type PublishCourseRequest,
  publishCourseRequestSchema,
  type SaveCourseRequest,
  saveCourseRequestSchema,
} from '../courseSetup.schemas.ts';
import { CourseSetupService } from './courseSetup.service.ts';

@Controller()
export class CourseSetupController {
  constructor(private readonly setup: CourseSetupService) {}

  @Post('clubs/:clubId/courses')
  @AllowRoles('club', ['admin'])
  @Returns(courseSetupSchema)
  createCourse(
    @IdParam('clubId') clubId: string,
    @Body({ schema: createCourseRequestSchema }) request: CreateCourseRequest,
  ): Promise<CourseSetup> {
    return this.setup.createCourse(clubId, request);
  }

  @Get('courses/:courseId/setup')
  @AllowRoles('course', ['admin'])
  @Returns(courseSetupSchema)
  getCourseSetup(@IdParam('courseId') courseId: string): Promise<CourseSetup> {
    return this.setup.getSetup(courseId);
  }

  @Put('courses/:courseId/setup')
  @AllowRoles('course', ['admin'])
  @Returns(courseSetupSchema)
  saveCourseSetup(
    @IdParam('courseId') courseId: string,
    @Body({ schema: saveCourseRequestSchema }) request: SaveCourseRequest,
  ): Promise<CourseSetup> {
    return this.setup.saveCourse(courseId, request);
  }

  @Post('courses/:courseId/publish')
  @AllowRoles('course', ['admin'])
  @Returns(courseSetupSchema)
  publishCourse(
    @IdParam('courseId') courseId: string,
    @Body({ schema: publishCourseRequestSchema }) request: PublishCourseRequest,
  ): Promise<CourseSetup> {
    return this.setup.publishCourse(courseId, request.revision);
  }

  @Post('courses/:courseId/unpublish')
  @AllowRoles('course', ['admin'])
  @Returns(courseSetupSchema)
  unpublishCourse(@IdParam('courseId') courseId: string): Promise<CourseSetup> {
    return this.setup.unpublishCourse(courseId);
  }

  @Put('courses/:courseId/par-times')
  @AllowRoles('course', ['admin'])
  @ReturnsNoContent()
  updateParTimes(
    @IdParam('courseId') courseId: string,
    @Body({ schema: parTimesRequestSchema }) request: ParTimesRequest,
  ): Promise<void> {
    return this.setup.updateParTimes(courseId, request);
  }

  @Delete('courses/:courseId')
  @AllowRoles('course', ['admin'])
  @ReturnsNoContent()
  deleteCourse(@IdParam('courseId') courseId: string): Promise<void> {
    return this.setup.deleteCourse(courseId);
  }
}
