import { MS_PER_HOUR } from '@fairpace/domain';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DateTime } from 'luxon';

import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { CoursesService } from '../courses/courses.service.ts';
import { JobRunner } from '../jobs/jobRunner.ts';
import { MailService } from '../mail/mail.service.ts';
import type { ReportSubscription } from './reports.schemas.ts';
import { getLastFullWeek, ReportsService } from './reports.service.ts';
import { type Subscription, SubscriptionsRepository } from './subscriptions.repository.ts';

/** After Sunday's midnight at the course. Its last rounds have been calculated by then. */
const SENDING_DELAY_MS = 6 * MS_PER_HOUR;

function getDueWeek(timeZone: string): string {
  return getLastFullWeek(Date.now() - SENDING_DELAY_MS, timeZone).from;
}

@Injectable()
export class SubscriptionsService {
  private readonly logger = new Logger(SubscriptionsService.name);

  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly repository: SubscriptionsRepository,
    private readonly reports: ReportsService,
    private readonly courses: CoursesService,
    private readonly mail: MailService,
    private readonly jobs: JobRunner,
  ) {}

  async getSubscription(userId: string, courseId: string): Promise<ReportSubscription> {
    return { isSubscribed: await this.repository.hasSubscription(userId, courseId) };
  }

  /** The first e-mail comes on the next Monday. */
  async setSubscription(userId: string, courseId: string, isSubscribed: boolean): Promise<void> {
    if (!isSubscribed) return this.repository.deleteSubscription(userId, courseId);
    const { clubId, timeZone } = await this.courses.getPublishedCourse(courseId);
    await this.repository.insertSubscription({
      userId,
      courseId,
      clubId,
      lastWeek: getDueWeek(timeZone),
    });
  }

  /** Also succeeds for an unknown token, so that the link can be used twice. */
  cancelSubscription(token: string): Promise<void> {
    return this.repository.deleteSubscriptionById(token);
  }

  /** A process claims each e-mail before sending it, and releases it when sending fails. */
  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async sendDueReports(): Promise<void> {
    const subscriptions = await this.repository.listSubscriptions();
    await this.jobs.processItems(subscriptions, (subscription) => this.sendDueReport(subscription));
  }

  private async sendDueReport(subscription: Subscription): Promise<void> {
    const { id, lastWeek, timeZone } = subscription;
    const week = getDueWeek(timeZone);
    if (lastWeek >= week || !(await this.repository.replaceLastWeek(id, lastWeek, week))) return;
    await this.sendReport(subscription, week).catch(async (error: Error) => {
      this.logger.warn(
        `The report of course ${subscription.courseId} was not sent: ${error.message}`,
      );
      await this.repository.replaceLastWeek(id, week, lastWeek);
    });
  }

  /** Sends nothing for a week without play. */
  private async sendReport(subscription: Subscription, week: string): Promise<void> {
    const { id, email, clubId, courseId, courseName } = subscription;
    const { range, items } = await this.reports.getWeeklyReport(courseId, week);
    if (items.length === 0) return;

    const sunday = DateTime.fromISO(range.to, { locale: 'en-GB' }).toFormat('d MMMM');
    const query = new URLSearchParams({ clubId, courseId, week });
    await this.mail.sendMail(email, {
      subject: `Pace of play at ${courseName}, week to ${sunday}`,
      introduction: `This is how ${courseName} played in the week to ${sunday}.`,
      sections: items.map(({ label, value, detail }) => ({
        title: `${label}: ${value}`,
        text: detail,
      })),
      actionLabel: 'Open the report',
      actionUrl: `${this.config.CONSOLE_URL}/weekly-report?${query.toString()}`,
      footnote: 'You switched this e-mail on in Statistics.',
      footerLink: { label: 'Switch it off', url: this.mail.createLink('stop-report', id) },
    });
  }
}
