import { networkInterfaces } from 'node:os';

/** Added to every port, so that two checkouts can run on one computer. */
const PORT_OFFSET = Number(process.env.DEV_PORT_OFFSET ?? 0);

export const PORTS = {
  api: 3000 + PORT_OFFSET,
  expo: 8081 + PORT_OFFSET,
  preview: 8082 + PORT_OFFSET,
  smtp: 1025 + PORT_OFFSET,
  inbox: 1080 + PORT_OFFSET,
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    '127.0.0.1'
  );
}

export const URLS = {
  api: `http://127.0.0.1:${PORTS.api}`,
  phoneApi: process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${PORTS.api}`,
  phoneBundler: `http://${findLanAddress()}:${PORTS.expo}`,
  console: `http://localhost:${PORTS.expo}/console`,
  preview: `http://localhost:${PORTS.preview}`,
  inbox: `http://127.0.0.1:${PORTS.inbox}`,
};

/** Defaults for development. A variable that is already set takes precedence. */
export const DEVELOPMENT_ENVIRONMENT: NodeJS.ProcessEnv = {
  SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
  PUBLIC_URL: URLS.api,
  CONSOLE_URL: URLS.console,
  CORS_ORIGINS: [PORTS.expo, PORTS.preview]
    .flatMap((port) => [`http://localhost:${port}`, `http://127.0.0.1:${port}`])
    .join(),
  API_URL: URLS.api,
  EXPO_PUBLIC_API_URL: URLS.phoneApi,
  EXPO_PUBLIC_BROWSER_API_URL: URLS.api,
  // Expo needs no account, telemetry or DevTools download to serve the app.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
  PORT: String(PORTS.api),
};
