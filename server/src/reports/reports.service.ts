import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';

import { CoursesService } from '../courses/courses.service.ts';
import { getPreviousDateRange } from '../statistics/dateRange.ts';
import type { DateRange } from '../statistics/statistics.schemas.ts';
import { StatisticsService } from '../statistics/statistics.service.ts';
import { compareSamples } from './compareSamples.ts';
import { ComparisonRepository } from './comparison.repository.ts';
import { listReportItems } from './reportItems.ts';
import {
  COMPARED_MEASURES,
  type ComparisonQuery,
  type PeriodComparison,
  type WeeklyReport,
} from './reports.schemas.ts';

function getWeek(time: DateTime): DateRange {
  const monday = time.startOf('week');
  return {
    from: monday.toFormat('yyyy-MM-dd'),
    to: monday.plus({ days: 6 }).toFormat('yyyy-MM-dd'),
  };
}

/** The Monday to Sunday before the week of `timestamp`. */
export function getLastFullWeek(timestamp: number, timeZone: string): DateRange {
  return getWeek(DateTime.fromMillis(timestamp, { zone: timeZone }).minus({ weeks: 1 }));
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly repository: ComparisonRepository,
    private readonly statistics: StatisticsService,
    private readonly courses: CoursesService,
  ) {}

  async comparePeriods(courseId: string, query: ComparisonQuery): Promise<PeriodComparison> {
    const ranges = [query, { from: query.otherFrom, to: query.otherTo }];
    const [days = [], otherDays = []] = await Promise.all(
      ranges.map(async (range) =>
        this.repository.listDayTotals(await this.statistics.resolveScope(courseId, range), query),
      ),
    );
    const differences = COMPARED_MEASURES.map((measure) => ({
      measure,
      ...compareSamples(
        days.map((day) => day[measure]),
        otherDays.map((day) => day[measure]),
      ),
    }));
    return { differences };
  }

  async getWeeklyReport(courseId: string, date?: string): Promise<WeeklyReport> {
    const { timeZone } = await this.courses.getPublishedCourse(courseId);
    const range = date ? getWeek(DateTime.fromISO(date)) : getLastFullWeek(Date.now(), timeZone);
    const { from: otherFrom, to: otherTo } = getPreviousDateRange(range);
    const [holes, rounds, planner, { differences }] = await Promise.all([
      this.statistics.getHoleStatistics(courseId, range),
      this.statistics.getRoundStatistics(courseId, range),
      this.statistics.getTeeIntervalPlans(courseId, range),
      this.comparePeriods(courseId, { ...range, otherFrom, otherTo }),
    ]);
    const roundTime = differences.find(({ measure }) => measure === 'round_minutes');
    const items = listReportItems({ holes, rounds, planner, roundTime });
    return { range, items, days: rounds.days, holes: holes.holes };
  }
}
