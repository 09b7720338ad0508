import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import PasswordOffer from '@/components/account/PasswordOffer';
import { removePendingRoute, usePendingRouteStore } from '@/stores/pendingRouteStore';

interface RootLayoutProps {
  state: { routeNames: string[] };
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** The `layout` of both root navigators. It opens each pending route once that route exists. */
export default function RootLayout({ state, navigation, children }: RootLayoutProps): ReactElement {
  const pendingRoute = usePendingRouteStore(({ routes }) =>
    routes.find(({ name }) => state.routeNames.includes(name)),
  );

  useEffect(() => {
    if (!pendingRoute) return;
    removePendingRoute(pendingRoute.name);
    // The navigator's mount effect runs after this one, and would restore its initial state.
    queueMicrotask(() =>
      navigation.dispatch(
        CommonActions.navigate(pendingRoute.name, pendingRoute.params, { pop: true }),
      ),
    );
  }, [navigation, pendingRoute]);

  return (
    <>
      {children}
      <PasswordOffer />
    </>
  );
}
