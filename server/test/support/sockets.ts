import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

const EVENT_TIMEOUT_MS = 20_000;

/** Connects as `user` until the test ends. `events` records everything that the socket receives. */
export async function connectSocket(server, user) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: reason }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  async function waitForEvent(name, matchesPayload = () => true) {
    const event = await vi.waitUntil(
      () =>
        events.find((candidate) => candidate.name === name && matchesPayload(candidate.payload)),
      EVENT_TIMEOUT_MS,
    );
    return event.payload;
  }

  return { socket, events, waitForEvent };
}
