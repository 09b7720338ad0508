import { useEffect, useEffectEvent } from 'react';

import { usePendingRouteStore } from '@/stores/pendingRouteStore';

/** Calls `listener` whenever an alert or a link requests a route, also the current one. */
export function useRouteRequestListener(listener: () => void): void {
  const handleRequest = useEffectEvent(listener);
  useEffect(
    () =>
      usePendingRouteStore.subscribe(({ routes }, previous) => {
        if (routes.length > previous.routes.length) handleRequest();
      }),
    [],
  );
}
