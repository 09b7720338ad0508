import { uniqBy } from 'es-toolkit';

import type * as Api from '@/api/generated';
import { toLocalDate } from '@/utils';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';

interface FlagRecords {
  /** Today's flags. */
  flags: Api.FlagPosition[];
  laterFlagsByDate: Record<string, Api.FlagPosition[]>;
}

export const flagRecords = defineRecords<FlagRecords>(() => ({ flags: [], laterFlagsByDate: {} }));

/** Read on each request, because a test can replace the clock. */
function getToday(): string {
  return toLocalDate(Date.now(), 0);
}

function getDailyFlags(query: URLSearchParams): Api.DailyFlags {
  const date = query.get('date') ?? getToday();
  const flags = date > getToday() ? flagRecords.laterFlagsByDate[date] : flagRecords.flags;
  return { date, flags: flags ?? [] };
}

export const flagHandlers = [
  createHandler<Api.GetFlagsData, Api.GetFlagsResponse>(
    'get',
    '/courses/{courseId}/flags',
    ({ query }) => getDailyFlags(query),
  ),
  createHandler<Api.SetFlagsData, Api.SetFlagsResponse>(
    'put',
    '/courses/{courseId}/flags',
    ({ query, body }) => {
      const { date, flags: storedFlags } = getDailyFlags(query);
      const flags = uniqBy([...body.flags, ...storedFlags], ({ holeNumber }) => holeNumber).flatMap(
        ({ holeNumber, point }) => (point ? { holeNumber, point } : []),
      );
      if (date > getToday()) flagRecords.laterFlagsByDate[date] = flags;
      else flagRecords.flags = flags;
      return { date, flags };
    },
  ),
];
