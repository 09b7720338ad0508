import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';

import { AllowAnonymous, AllowRoles, CurrentSession, STAFF_ROLES } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  type ComparisonQuery,
  comparisonQuerySchema,
  comparisonSchema,
  type PeriodComparison,
  type ReportSubscription,
  reportSubscriptionSchema,
  type UnsubscribeRequest,
  unsubscribeRequestSchema,
  type WeeklyReport,
  type WeeklyReportQuery,
  weeklyReportQuerySchema,
  weeklyReportSchema,
} from './reports.schemas.ts';
import { ReportsService } from './reports.service.ts';
import { SubscriptionsService } from './subscriptions.service.ts';

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  @Get('courses/:courseId/statistics/comparison')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(comparisonSchema)
  comparePeriods(
    @IdParam('courseId') courseId: string,
    @Query({ schema: comparisonQuerySchema }) query: ComparisonQuery,
  ): Promise<PeriodComparison> {
    return this.reports.comparePeriods(courseId, query);
  }

  @Get('courses/:courseId/weekly-report')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(weeklyReportSchema)
  getWeeklyReport(
    @IdParam('courseId') courseId: string,
    @Query({ schema: weeklyReportQuerySchema }) { date }: WeeklyReportQuery,
  ): Promise<WeeklyReport> {
    return this.reports.getWeeklyReport(courseId, date);
  }

  @Get('courses/:courseId/weekly-report/subscription')
  @AllowRoles('course', ['admin'])
  @Returns(reportSubscriptionSchema)
  getReportSubscription(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
  ): Promise<ReportSubscription> {
    return this.subscriptions.getSubscription(session.userId, courseId);
  }

  @Put('courses/:courseId/weekly-report/subscription')
  @AllowRoles('course', ['admin'])
  @ReturnsNoContent()
  setReportSubscription(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
    @Body({ schema: reportSubscriptionSchema }) { isSubscribed }: ReportSubscription,
  ): Promise<void> {
    return this.subscriptions.setSubscription(session.userId, courseId, isSubscribed);
  }

  @Post('weekly-report/unsubscribe')
  @AllowAnonymous()
  @ReturnsNoContent()
  cancelReportSubscription(
    @Body({ schema: unsubscribeRequestSchema }) { token }: UnsubscribeRequest,
  ): Promise<void> {
    return this.subscriptions.cancelSubscription(token);
  }
}
