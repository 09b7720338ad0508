import { EventEmitter } from 'node:events';

/** A `SocketClient` whose `emit(name, payload)` plays the server. */
export function createFakeSocket() {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isConnected = false;
  return {
    connect: () => {
      isConnected = true;
      emitter.emit('connect');
    },
    disconnect: () => {
      isConnected = false;
      emitter.emit('disconnect');
    },
    isConnected: () => isConnected,
    subscribe: (name, listener) => {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    emit: (name, payload) => {
      emitter.emit(name, payload);
    },
  };
}
