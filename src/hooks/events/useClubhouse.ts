import { MS_PER_SECOND } from '@fairpace/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ClubhouseLeaderboard,
  type ClubhouseLink,
  createClubhouseLink,
  getClubhouseLeaderboard,
  revokeClubhouseLink,
} from '@/api/generated';

import type { Mutation } from '../common/useIdempotentMutation';
import { useEventMutation } from './useEvents';

/** The clubhouse screen is not signed in, so it has no socket. */
const CLUBHOUSE_REFETCH_INTERVAL_MS = 10 * MS_PER_SECOND;

export function useClubhouseLeaderboard(
  token: string,
): UseQueryResult<ClubhouseLeaderboard, unknown> {
  return useQuery({
    queryKey: [{ _id: 'getClubhouseLeaderboard', body: { token } }],
    queryFn: async ({ signal }) =>
      (await getClubhouseLeaderboard({ body: { token }, signal })).data,
    refetchInterval: CLUBHOUSE_REFETCH_INTERVAL_MS,
  });
}

export function useCreateClubhouseLink(eventId: string): Mutation<void, ClubhouseLink> {
  return useEventMutation(eventId, () => createClubhouseLink({ path: { eventId } }));
}

export function useRevokeClubhouseLink(eventId: string): Mutation<void> {
  return useEventMutation(eventId, () => revokeClubhouseLink({ path: { eventId } }));
}
