import { create } from 'zustand';

import type { RootStackParamList } from '@/navigation/types';

export type PendingRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/**
 * Routes to open as soon as the root navigator has them. They are kept outside the navigation
 * container, which remounts when the user changes.
 */
export const usePendingRouteStore = create<{ routes: PendingRoute[] }>(() => ({ routes: [] }));

/** Replaces a pending route of the same name. */
export function addPendingRoute(route: PendingRoute): void {
  removePendingRoute(route.name);
  usePendingRouteStore.setState(({ routes }) => ({ routes: [...routes, route] }));
}

export function removePendingRoute(name: PendingRoute['name']): void {
  usePendingRouteStore.setState(({ routes }) => ({
    routes: routes.filter((route) => route.name !== name),
  }));
}
