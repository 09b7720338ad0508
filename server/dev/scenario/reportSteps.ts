import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

import { createStep } from './step.ts';

function getDate(daysAgo: number): string {
  return DateTime.now().minus({ days: daysAgo }).toFormat('yyyy-MM-dd');
}

export const REPORT_STEPS = [
  createStep('searchGolfers', 'marshal', () => ({ query: { search: 'novak' } })),
  createStep('getGolferRounds', 'marshal', () => ({ query: { name: 'Petra Novak' } })),
  createStep('comparePeriods', 'marshal', () => ({
    query: { from: getDate(29), to: getDate(0), otherFrom: getDate(59), otherTo: getDate(30) },
  })),
  createStep('getWeeklyReport', 'marshal'),
  createStep('setReportSubscription', 'admin', () => ({ body: { isSubscribed: true } })),
  createStep('getReportSubscription', 'admin'),
  createStep('cancelReportSubscription', 'admin', () => ({ body: { token: randomUUID() } })),
];
