import { useRoute } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  adoptGuestRound,
  createGuestAccount,
  type EmailSignInResponse,
  type LoginRequest,
  type RedeemCodeRequest,
  type RedeemLinkRequest,
  redeemMagicCode,
  redeemMagicLink,
  type RegisterRequest,
  registerUser,
  sendMagicLink,
  signIn,
  type SignInResponse,
} from '@/api/generated';
import { getCurrentUserQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { createFlightActions } from '@/services/flight/actions/flightActions';
import type { FlightRuntime } from '@/services/flight/flightRuntime';
import type { AccountPrompt } from '@/stores/accountPromptStore';
import { addPendingRoute } from '@/stores/pendingRouteStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useServices } from '../common/useServices';
import { setAccountPrompt } from './useAccountPrompt';
import { useOptionalUser } from './useSession';

type StartSession = (response: SignInResponse, prompt: AccountPrompt | null) => Promise<void>;

/** The account's client knows nothing of the guest's, and would wait for the round to be opened. */
async function continueTracking(flightRuntime: FlightRuntime, flightId: string): Promise<void> {
  const client = await flightRuntime.loadClient();
  if (client) await createFlightActions(client).trackFlightById(flightId).catch(client.handleError);
}

function useStartSession(): StartSession {
  const { session, flightRuntime } = useServices();
  return async (response, prompt) => {
    const previous = useSessionStore.getState().session;
    let trackedFlightId: string | undefined;
    if (previous?.user.isGuest) {
      const client = flightRuntime?.store.getState().client;
      if (client?.tracker.isTracking())
        trackedFlightId = client.store.getState().cachedFlight?.flight.id;
      await client?.sender.flushOutbox();
      await adoptGuestRound({ auth: response.token, body: { guestToken: previous.token } });
    }
    await session.startSession(response);
    setAccountPrompt(prompt);
    if (flightRuntime && trackedFlightId) await continueTracking(flightRuntime, trackedFlightId);
  };
}

/** Closes a used link's screen, then starts the session that the link granted. */
export function useStartLinkSession(): StartSession {
  const { browser } = useServices();
  const closeScreen = useCloseScreen();
  const startSession = useStartSession();
  return (response, prompt) => {
    closeScreen();
    // The next user's navigation container reads the URL before this one has updated it.
    browser?.resetUrl();
    return startSession(response, prompt);
  };
}

/** The magic link is also the password reset. */
function selectPasswordPrompt(response: EmailSignInResponse): AccountPrompt | null {
  if (response.destination === 'delete_account') return null;
  if (response.wasPasswordCleared) return 'password_cleared';
  return response.user.hasPassword ? 'password_reset' : null;
}

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (body) => startSession((await signIn({ body })).data, null),
  });
}

/** A guest's registration turns that guest into the account, so the round carries on. */
export function useRegisterUser(): UseMutationResult<void, Error, RegisterRequest> {
  const startSession = useStartSession();
  const queryClient = useQueryClient();
  const isGuest = useOptionalUser()?.isGuest;
  return useMutation({
    mutationFn: async (body) => {
      if (!isGuest) return startSession((await registerUser({ body })).data, null);
      const { data: user } = await createGuestAccount({ body });
      queryClient.setQueryData(getCurrentUserQueryKey(), user);
    },
  });
}

/** A link that is requested on the deletion page leads back to it. */
export function useSendMagicLink(): UseMutationResult<unknown, Error, string> {
  const destination = useRoute().name === 'DeleteAccount' ? 'delete_account' : undefined;
  return useMutation({ mutationFn: (email) => sendMagicLink({ body: { email, destination } }) });
}

export function useRedeemMagicCode(): UseMutationResult<void, Error, RedeemCodeRequest> {
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data } = await redeemMagicCode({ body });
      await startSession(data, selectPasswordPrompt(data));
    },
  });
}

export function useRedeemMagicLink(): UseMutationResult<void, Error, RedeemLinkRequest> {
  const startLinkSession = useStartLinkSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data } = await redeemMagicLink({ body });
      await startLinkSession(data, selectPasswordPrompt(data));
      if (data.destination === 'delete_account')
        addPendingRoute({ name: 'DeleteAccount', params: undefined });
    },
  });
}
