import { io } from 'socket.io-client';

import { getSessionToken } from '@/stores/sessionStore';

import type { ErrorCode, SocketEvents } from './generated';

const RECONNECT_DELAY_MS = 3000;
const MAX_RECONNECT_DELAY_MS = 10_000;
const REJECTED_TOKEN_CODE: ErrorCode = 'unauthenticated';

export type SocketClientEvents = SocketEvents & { connect: undefined; disconnect: undefined };

export interface SocketClient {
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  /** Returns a function that removes the listener. */
  subscribe: <Name extends keyof SocketClientEvents>(
    name: Name,
    listener: (payload: SocketClientEvents[Name]) => void,
  ) => () => void;
}

export function createSocketClient(apiUrl: string, onSessionExpired: () => void): SocketClient {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    // A function, so that each reconnection sends the current token.
    auth: (sendCredentials) => sendCredentials({ token: getSessionToken() }),
  });

  // Socket.IO does not reconnect after the server closes or rejects a connection.
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message === REJECTED_TOKEN_CODE) onSessionExpired();
    else reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  });

  return {
    connect: () => socket.connect(),
    disconnect: () => {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    subscribe: (name, listener) => {
      socket.on<string>(name, listener);
      return () => socket.off<string>(name, listener);
    },
  };
}
