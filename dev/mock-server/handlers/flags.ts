import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';
import { MOCK_COURSE } from './courses';

export const flagRecords = defineRecords<{ flags: Api.FlagPosition[] }>(() => ({ flags: [] }));

export const flagHandlers = [
  createHandler<Api.GetFlagsData, Api.GetFlagsResponse>(
    'get',
    '/courses/{courseId}/flags',
    ({ query }) => ({ date: query.get('date') ?? MOCK_COURSE.today, flags: flagRecords.flags }),
  ),
];
