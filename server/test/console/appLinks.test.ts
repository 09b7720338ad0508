import { expect, it } from 'vitest';

import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({
  APPLICATION_ID: 'com.example.pace',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
});

it('associates only the link pages with the iOS app', async () => {
  const { body } = await server.api.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.pace'],
      components: [
        { '/': '/console/magic-link' },
        { '/': '/console/verify-email' },
        { '/': '/console/invitation' },
        { '/': '/console/join' },
      ],
    },
  ]);
});

it('lists each Android signing certificate', async () => {
  const { body } = await server.api.get('/.well-known/assetlinks.json');

  expect(body.map(({ target }) => target.sha256_cert_fingerprints)).toEqual([['AA:BB'], ['CC:DD']]);
});
