import { PORTS as DEVELOPMENT_PORTS, URLS as DEVELOPMENT_URLS } from '../../dev/environment';

/** With `E2E_TARGET=dev` the tests use a running `npm run dev` as their shared server. */
export const TARGETS_DEVELOPMENT = process.env.E2E_TARGET === 'dev';

export const PORTS = {
  api: DEVELOPMENT_PORTS.api + 10,
  preview: DEVELOPMENT_PORTS.api + 11,
  smtp: DEVELOPMENT_PORTS.api + 12,
  inbox: DEVELOPMENT_PORTS.api + 13,
  unseededApi: DEVELOPMENT_PORTS.api + 14,
};

const BUILD_URLS = {
  api: `http://127.0.0.1:${PORTS.api}`,
  console: `http://127.0.0.1:${PORTS.api}/console`,
  preview: `http://localhost:${PORTS.preview}`,
  inbox: `http://127.0.0.1:${PORTS.inbox}`,
};

export const URLS = TARGETS_DEVELOPMENT ? DEVELOPMENT_URLS : BUILD_URLS;

export const SERVER_ENVIRONMENT = {
  PORT: String(PORTS.api),
  PUBLIC_URL: URLS.api,
  CONSOLE_URL: URLS.console,
  CORS_ORIGINS: URLS.preview,
  SMTP_URL: `smtp://127.0.0.1:${TARGETS_DEVELOPMENT ? DEVELOPMENT_PORTS.smtp : PORTS.smtp}`,
  LOG_LEVEL: 'error',
};
