import { expect, it } from 'vitest';

import { parseServerConfig } from './serverConfig.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/fairpace',
  SMTP_URL: 'smtp://localhost:1025',
  PUBLIC_URL: 'https://pace.example.com/',
};

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseServerConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    `${name}: is not set`,
  );
});

it('derives CONSOLE_URL from PUBLIC_URL', () => {
  expect(parseServerConfig(REQUIRED_VARIABLES).CONSOLE_URL).toBe(
    'https://pace.example.com/console',
  );
});

it('rejects a MAP_TILE_URL with a subdomain placeholder', () => {
  const MAP_TILE_URL = 'https://{s}.tiles.example.com/{z}/{x}/{y}.png';

  expect(() => parseServerConfig({ ...REQUIRED_VARIABLES, MAP_TILE_URL })).toThrow(
    'MAP_TILE_URL: must name one subdomain in place of {s}',
  );
});
