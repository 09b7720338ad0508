import { useEffect, useState } from 'react';

import type { LinkParams } from '@/navigation/types';
import { parseAppLink } from '@/services/links/parseAppLink';
import {
  addPendingRoute,
  type PendingRoute,
  usePendingRouteStore,
} from '@/stores/pendingRouteStore';

import { useServices } from '../common/useServices';

/** Queues each link's route. A caller that remounts would receive the launch URL again. */
export function useIncomingLinks(): void {
  const { links } = useServices();
  useEffect(
    () =>
      links?.subscribe((url) => {
        const route = parseAppLink(url);
        if (route) addPendingRoute(route);
      }),
    [links],
  );
}

export function useHasPendingRoute(routeName: PendingRoute['name']): boolean {
  return usePendingRouteStore(({ routes }) => routes.some(({ name }) => name === routeName));
}

/** Opens Start round with `code` once the user has signed in. */
export function deferJoinCode(code: string | undefined): void {
  addPendingRoute({ name: 'StartRound', params: { code } });
}

/** The code of a join link that waits for the user to sign in. */
export function usePendingJoinCode(): string | undefined {
  return usePendingRouteStore(
    ({ routes }) => routes.find((route) => route.name === 'StartRound')?.params?.code,
  );
}

/** An e-mailed link's token: a route parameter on a phone, and the URL's fragment in a browser. */
export function useLinkToken(params: LinkParams): string {
  const { browser } = useServices();
  const [fragmentToken] = useState(() => browser?.getFragmentToken());
  return fragmentToken ?? params?.token ?? '';
}
