import { expect, it } from 'vitest';

import { RealtimeService } from '../../src/realtime/realtime.service.ts';
import { createClub, createStaff, createUser } from '../support/accounts.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Emits version 1 to `rooms`, then version 2 to the user, and returns the first to arrive. */
async function receiveFirstVersion(connection, user, rooms) {
  const realtime = server.app.get(RealtimeService);
  realtime.emitEvent(rooms, 'leaderboard:update', { version: 1 });
  realtime.emitEvent([`user:${user.id}`], 'leaderboard:update', { version: 2 });
  return (await connection.waitForEvent('leaderboard:update')).version;
}

it('rejects a socket with an unknown token', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow('unauthenticated');
});

it("adds a marshal to the club's room", async () => {
  const club = await createClub(server);
  const marshal = await createStaff(server, club, 'marshal');

  const connection = await connectSocket(server, marshal);

  expect(await receiveFirstVersion(connection, marshal, [`club:${club.id}`])).toBe(1);
});

it("removes an open socket from the club's room when the role is removed", async () => {
  const club = await createClub(server);
  const marshal = await createStaff(server, club, 'marshal');
  const connection = await connectSocket(server, marshal);

  await club.admin.api.delete(`/clubs/${club.id}/staff/${marshal.id}/roles/marshal`);
  await connection.waitForEvent('access:update');

  expect(await receiveFirstVersion(connection, marshal, [`club:${club.id}`])).toBe(2);
});

it('sends an event with an empty room list to no socket', async () => {
  const user = await createUser(server);

  const connection = await connectSocket(server, user);

  expect(await receiveFirstVersion(connection, user, [])).toBe(2);
});

it('disconnects an open socket on sign-out', async () => {
  const user = await createUser(server);
  const connection = await connectSocket(server, user);

  await user.api.post('/auth/logout');

  expect(await connection.waitForEvent('disconnect')).toBe('io server disconnect');
});
