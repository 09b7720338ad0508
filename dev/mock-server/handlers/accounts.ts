import type * as Api from '@/api/generated';

import { createHandler } from '../createHandler';
import { defineRecords } from '../records';

export const MOCK_CLUB = { id: 'club-1', name: 'Heron Lakes Golf Club' };

export const accountRecords = defineRecords<{ user: Api.User }>(() => ({
  user: {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex Moreau',
    handicap: 12.4,
    isEmailVerified: true,
    hasPassword: true,
    clubs: [],
    createdAt: 0,
  },
}));

export const accountHandlers = [
  createHandler<Api.GetCurrentUserData, Api.GetCurrentUserResponse>(
    'get',
    '/me',
    () => accountRecords.user,
  ),
  createHandler<Api.SignOutData, void>('post', '/auth/logout', () => undefined),
];
