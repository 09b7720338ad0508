import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  changeEmail,
  type ChangeEmailRequest,
  changePassword,
  type ChangePasswordRequest,
  deleteAccount,
  type Profile,
  sendVerificationLink,
  updateProfile,
  type User,
  verifyEmail,
} from '@/api/generated';
import { getCurrentUserQueryKey } from '@/api/generated/@tanstack/react-query.gen';

import { useServices } from '../common/useServices';
import { useCurrentUser } from './useSession';

function useInvalidateUser(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: getCurrentUserQueryKey() });
}

export function useUpdateProfile(): UseMutationResult<User, Error, Profile> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await updateProfile({ body })).data,
    onSuccess: (user) => queryClient.setQueryData(getCurrentUserQueryKey(), user),
  });
}

export function useChangePassword(): UseMutationResult<unknown, Error, ChangePasswordRequest> {
  return useMutation({
    mutationFn: (body) => changePassword({ body }),
    onSuccess: useInvalidateUser(),
  });
}

export function useChangeEmail(): UseMutationResult<unknown, Error, ChangeEmailRequest> {
  return useMutation({
    mutationFn: (body) => changeEmail({ body }),
    onSuccess: useInvalidateUser(),
  });
}

export function useSendVerificationLink(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => sendVerificationLink() });
}

export function useVerifyEmail(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (token) => verifyEmail({ body: { token } }),
    onSuccess: useInvalidateUser(),
  });
}

/** Deletes the account, then the user's data on this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await session.eraseUser(user.id);
    },
    // If only the response was lost, this request gets a 401, which completes the deletion.
    onError: useInvalidateUser(),
  });
}
