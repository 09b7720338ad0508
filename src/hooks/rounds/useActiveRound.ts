import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { LIVE_REFETCH_INTERVAL_MS } from '@/api/queryClient';
import type { ActiveRound } from '@/services/round/activeRound';
import { createRoundActions, type RoundActions } from '@/services/round/roundActions';
import { getTrackingStatus } from '@/services/round/roundStore';
import type { TrackingStatus } from '@/services/round/types';

import { useRoundClient, useRoundState } from './useRoundClient';

export type { ActiveRound };

export function useOptionalActiveRound(): ActiveRound | null {
  return useRoundState(({ round, activeRound }) => round && activeRound);
}

/** For screens that exist only while a round is open. */
export function useActiveRound(): ActiveRound {
  const activeRound = useRoundState((state) => state.activeRound);
  if (!activeRound) throw new Error('useActiveRound must be called while a round is open');
  return activeRound;
}

export function useRoundActions(): RoundActions {
  const client = useRoundClient();
  return useMemo(() => createRoundActions(client), [client]);
}

export function useTrackingStatus(): TrackingStatus {
  return useRoundState(getTrackingStatus);
}

/** Refetches `resource` while the calling screen is visible, to recover lost socket events. */
export function useRoundPolling(resource: 'scorecard' | 'messages'): void {
  const { fetcher, handleError } = useRoundClient();
  useFocusEffect(
    useCallback(() => {
      const refreshResource = (): void => {
        if (focusManager.isFocused()) fetcher.refreshResource(resource).catch(handleError);
      };
      refreshResource();
      const timer = setInterval(refreshResource, LIVE_REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [fetcher, handleError, resource]),
  );
}
