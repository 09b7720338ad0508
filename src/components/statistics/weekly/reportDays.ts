import type { WeeklyReport } from '@/api/generated';
import type { ReportPrintJob } from '@/services/browser/types';
import { formatDayLabel, formatDuration, formatHoursMinutes, MISSING_VALUE } from '@/utils';

export type ReportDay = ReportPrintJob['days'][number] & { date: string };

export function listReportDays({ days }: WeeklyReport): ReportDay[] {
  return days.map(({ date, flightCount, meanRoundMinutes, meanWaitMinutes }) => ({
    date,
    name: formatDayLabel(date),
    flightCount,
    round: meanRoundMinutes === null ? MISSING_VALUE : formatHoursMinutes(meanRoundMinutes),
    waiting: meanWaitMinutes === null ? MISSING_VALUE : formatDuration(meanWaitMinutes),
  }));
}
