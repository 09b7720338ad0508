import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  changeStaffRole,
  type ClubStaff,
  type InvitationRequest,
  removeStaffRole,
  revokeInvitation,
  sendInvitation,
  type StaffMember,
} from '@/api/generated';
import { getStaffOptions, getStaffQueryKey } from '@/api/generated/@tanstack/react-query.gen';

export function useStaff(clubId: string): UseQueryResult<ClubStaff, unknown> {
  return useQuery(getStaffOptions({ path: { clubId } }));
}

function useStaffMutation<Variables>(
  clubId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A refusal usually means that the list is outdated.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: getStaffQueryKey({ path: { clubId } }) }),
  });
}

/** Sending the same address and role again replaces the earlier link. */
export function useSendInvitation(
  clubId: string,
): UseMutationResult<unknown, Error, InvitationRequest> {
  return useStaffMutation(clubId, (body) => sendInvitation({ path: { clubId }, body }));
}

export function useRevokeInvitation(clubId: string): UseMutationResult<unknown, Error, string> {
  return useStaffMutation(clubId, (invitationId) =>
    revokeInvitation({ path: { clubId, invitationId } }),
  );
}

export function useRemoveStaffRole(clubId: string): UseMutationResult<unknown, Error, StaffMember> {
  return useStaffMutation(clubId, ({ userId, role }) =>
    removeStaffRole({ path: { clubId, userId, role } }),
  );
}

/** Replaces all of the member's roles with `role`. */
export function useChangeStaffRole(clubId: string): UseMutationResult<unknown, Error, StaffMember> {
  return useStaffMutation(clubId, ({ userId, role }) =>
    changeStaffRole({ path: { clubId, userId }, body: { role } }),
  );
}
