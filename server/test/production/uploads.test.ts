import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { MAX_IMPORT_FILE_BYTES } from '@fairpace/domain';
import { expect, it } from 'vitest';

import { createClub } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';
import { startUpload, UPLOAD_END } from '../support/uploads.ts';

const server = useTestServer();

/** Returns both ends of the upload's connection. */
async function openUpload(fileByteCount) {
  const club = await createClub(server);
  const connection = once(server.app.getHttpServer(), 'connection');
  const clientSocket = await startUpload(server, club, fileByteCount);
  const [serverSocket] = await connection;
  return { clientSocket, serverSocket };
}

it('refuses a file whose excess byte arrives after the limit was read', async () => {
  const { clientSocket, serverSocket } = await openUpload(MAX_IMPORT_FILE_BYTES + 1);
  clientSocket.write(Buffer.alloc(MAX_IMPORT_FILE_BYTES, ' '));
  while (serverSocket.bytesRead < clientSocket.bytesWritten) await setTimeout(10);

  clientSocket.write(` ${UPLOAD_END}`);

  expect(String(await once(clientSocket, 'data'))).toContain('"code":"payload_too_large"');
  clientSocket.destroy();
});

it('closes a stalled upload at its idle timeout', async () => {
  const { clientSocket, serverSocket } = await openUpload(1000);
  const idleTimeoutMs = serverSocket.timeout;

  serverSocket.setTimeout(1);
  // `once` would reject when the server's close resets the connection.
  await new Promise((resolve) => clientSocket.on('close', resolve));

  expect(idleTimeoutMs).toBe(35_000);
});
