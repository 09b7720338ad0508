import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { SocketClientEvents } from '@/api/socketClient';

import { useServices } from './useServices';

export function useSocketEvent<Name extends keyof SocketClientEvents>(
  name: Name,
  listener: (payload: SocketClientEvents[Name]) => void,
): void {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(name, (payload) => handleEvent(payload)), [socket, name]);
}

export function useIsSocketConnected(): boolean {
  const { socket } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromConnect = socket.subscribe('connect', onChange);
      const unsubscribeFromDisconnect = socket.subscribe('disconnect', onChange);
      return () => {
        unsubscribeFromConnect();
        unsubscribeFromDisconnect();
      };
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, socket.isConnected);
}
