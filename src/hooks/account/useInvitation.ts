import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  acceptInvitation,
  type InvitationPreview,
  previewInvitation,
  type RedeemLinkRequest,
} from '@/api/generated';
import { getStartRouteName } from '@/hooks/navigation/staffRoutes';
import { addPendingRoute } from '@/stores/pendingRouteStore';

import { useStartLinkSession } from './useSignIn';

/** Reads an invitation without redeeming it. */
export function useInvitationPreview(token: string): UseQueryResult<InvitationPreview> {
  return useQuery({
    queryKey: ['invitationPreview', token],
    queryFn: async () => (await previewInvitation({ body: { token } })).data,
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Signs in as the invited address, and opens the staff screens of the club `clubId`. */
export function useAcceptInvitation(
  clubId: string,
): UseMutationResult<void, Error, RedeemLinkRequest> {
  const startLinkSession = useStartLinkSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data } = await acceptInvitation({ body });
      await startLinkSession(data, data.wasPasswordCleared ? 'password_cleared' : null);
      const screen = getStartRouteName(data.user.clubs.find(({ id }) => id === clubId));
      addPendingRoute({ name: 'Staff', params: { screen, params: { clubId } } });
    },
  });
}
