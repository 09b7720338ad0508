import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { useTestServer } from '../support/testServer.ts';

const consoleDirectory = mkdtempSync(path.join(tmpdir(), 'fairpace-console-'));
mkdirSync(path.join(consoleDirectory, '_expo'));
writeFileSync(path.join(consoleDirectory, 'index.html'), '<title>Fairpace</title>');
writeFileSync(path.join(consoleDirectory, '_expo/index-1a2b.js'), 'void 0;'.repeat(1000));
afterAll(() => rmSync(consoleDirectory, { recursive: true }));

const server = useTestServer({
  CONSOLE_DIRECTORY: consoleDirectory,
  MAP_TILE_URL: 'https://tiles.example.com/{z}/{x}/{y}.png',
});

it('redirects the root to the console', async () => {
  const response = await server.api.get('/');

  expect(response.headers.location).toBe('https://pace.example.com/console');
});

it.each(['/console', '/console/', '/console/events/1?tab=live'])(
  'serves the page at %s',
  async (url) => {
    const response = await server.api.get(url);

    expect(response.text).toBe('<title>Fairpace</title>');
  },
);

it('allows scripts from its own origin only', async () => {
  const response = await server.api.get('/console');

  expect(response.headers['content-security-policy']).toContain(
    "default-src 'none';script-src 'self';",
  );
});

it('allows connections to the origin of MAP_TILE_URL', async () => {
  const response = await server.api.get('/console');

  expect(response.headers['content-security-policy']).toContain(
    "connect-src 'self' https://tiles.example.com;",
  );
});

it('has browsers revalidate the page', async () => {
  const response = await server.api.get('/console');

  expect(response.headers['cache-control']).toBe('public, max-age=0');
});

it('marks a bundle as immutable', async () => {
  const response = await server.api.get('/console/_expo/index-1a2b.js');

  expect(response.headers['cache-control']).toContain('immutable');
});

it('compresses a bundle', async () => {
  const response = await server.api
    .get('/console/_expo/index-1a2b.js')
    .set('accept-encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('responds 404 for a bundle of another release', async () => {
  const response = await server.api.get('/console/_expo/index-0000.js');

  expect(response.status).toBe(404);
});
