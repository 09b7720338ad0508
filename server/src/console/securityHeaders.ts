import type { FastifyHelmetOptions } from '@fastify/helmet';

import type { ServerConfig } from '../config/serverConfig.ts';

export function createHelmetOptions({
  MAP_TILE_URL,
  PUBLIC_URL,
}: ServerConfig): FastifyHelmetOptions {
  const tileOrigins = MAP_TILE_URL ? [new URL(MAP_TILE_URL).origin] : [];
  return {
    strictTransportSecurity: PUBLIC_URL.startsWith('https:'),
    // Imagery providers restrict their keys by origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web and MapLibre create their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        connectSrc: ["'self'", ...tileOrigins],
        workerSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}
