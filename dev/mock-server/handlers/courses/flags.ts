import { uniqBy } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from './courses';

interface FlagRecords {
  /** Today's flags. */
  flags: Api.FlagPosition[];
  laterFlagsByDate: Record<string, Api.FlagPosition[]>;
}

export const flagRecords = defineRecords<FlagRecords>(() => ({ flags: [], laterFlagsByDate: {} }));

function getDailyFlags(query: URLSearchParams): Api.DailyFlags {
  const date = query.get('date') ?? MOCK_COURSE.today;
  const flags = date > MOCK_COURSE.today ? flagRecords.laterFlagsByDate[date] : flagRecords.flags;
  return { date, flags: flags ?? [] };
}

export const flagHandlers = [
  createHandler<Api.GetFlagsData, Api.GetFlagsResponse>(
    'get',
    '/courses/{courseId}/flags',
    ({ query }) => getDailyFlags(query),
  ),
  createHandler<Api.ListUpcomingFlagsData, Api.ListUpcomingFlagsResponse>(
    'get',
    '/courses/{courseId}/flags/upcoming',
    () =>
      Object.entries({
        [MOCK_COURSE.today]: flagRecords.flags,
        ...flagRecords.laterFlagsByDate,
      }).flatMap(([date, flags]) => flags.map((flag) => ({ ...flag, date }))),
  ),
  createHandler<Api.SetFlagsData, Api.SetFlagsResponse>(
    'put',
    '/courses/{courseId}/flags',
    ({ query, body }) => {
      const { date, flags: storedFlags } = getDailyFlags(query);
      const flags = uniqBy([...body.flags, ...storedFlags], ({ holeNumber }) => holeNumber).flatMap(
        ({ holeNumber, point }) => (point ? { holeNumber, point } : []),
      );
      if (date > MOCK_COURSE.today) flagRecords.laterFlagsByDate[date] = flags;
      else flagRecords.flags = flags;
      return { date, flags };
    },
  ),
];
