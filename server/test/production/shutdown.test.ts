import { expect, it } from 'vitest';

import { startInstance, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

it('completes a shutdown that immediately follows the start', async () => {
  const { app } = await startInstance(server.environment);

  await app.close();

  expect(app.getHttpServer().listening).toBe(false);
});
