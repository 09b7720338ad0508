import type * as Api from '@/api/generated';
import { isUnread } from '@/services/flight/messages';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { applyMockInputs, flightRecords } from './flights';
import { messageRecords } from '../duty/messages';

export const fixRecords = defineRecords<{ batches: Api.FixBatch[] }>(() => ({ batches: [] }));

export const fixHandlers = [
  createHandler<Api.UploadFixesData, Api.UploadFixesResponse>('post', '/fixes', ({ body }) => {
    fixRecords.batches.push(body);
    const countedFixes = flightRecords.flight.deviceRole === 'primary' ? body.fixes : [];
    const { deviceRole, version, suspensions, plan, progress, pace } = applyMockInputs(
      countedFixes.map((fix) => ({ type: 'fix', ...fix })),
    );
    return {
      deviceRole,
      version,
      suspensions,
      serverTime: Date.now(),
      lastFixAt: progress.lastFix?.at ?? null,
      messages: messageRecords.messages.filter(isUnread),
      pace: body.needsPace ? pace : undefined,
      update: (body.version ?? 0) < flightRecords.changeVersion ? { plan, progress } : undefined,
    };
  }),
];
