import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';

export const systemHandlers = [
  createHandler<Api.GetLivenessData, Api.GetLivenessResponse>('get', '/health/live', () => ({
    status: 'ok',
  })),
  createHandler<Api.GetReadinessData, Api.GetReadinessResponse>('get', '/health/ready', () => ({
    status: 'ok',
  })),
  createHandler<Api.GetMapSettingsData, Api.GetMapSettingsResponse>('get', '/map-settings', () => ({
    tileUrl: null,
    tileAttribution: null,
  })),
];
