import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { useSessionStore } from '@/stores/sessionStore';

import { createSocketClient } from './socketClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const onSessionExpired = jest.fn();

let socket;
let client;

beforeEach(() => {
  jest.useFakeTimers();
  socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  client = createSocketClient('http://127.0.0.1:9', onSessionExpired);
});

afterEach(() => jest.useRealTimers());

it('sends the token that is current at each connection', () => {
  const sendCredentials = jest.fn();
  useSessionStore.setState({ session: { token: 'token-2' } });

  io.mock.lastCall[1].auth(sendCredentials);

  expect(sendCredentials).toHaveBeenCalledWith({ token: 'token-2' });
});

it('reconnects after the server closes the connection', () => {
  socket.emit('disconnect', 'io server disconnect');

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it("leaves a lost transport to Socket.IO's own backoff", () => {
  socket.active = true;

  socket.emit('disconnect', 'transport close');
  socket.emit('connect_error', new Error('websocket error'));
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

it('reconnects 3 s after a middleware failure', () => {
  socket.emit('connect_error', new Error('database_unavailable'));

  jest.advanceTimersByTime(3000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('ends the session instead of reconnecting when the token is rejected', () => {
  socket.emit('connect_error', new Error('unauthenticated'));
  jest.runAllTimers();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(socket.connect).not.toHaveBeenCalled();
});

it('cancels a scheduled reconnection on disconnect', () => {
  socket.emit('connect_error', new Error('database_unavailable'));

  client.disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
