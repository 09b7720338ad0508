import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { DEVELOPMENT_DATABASE_URL } from '../server/dev/databaseUrl.ts';
import { DEVELOPMENT_ENVIRONMENT, PORTS, URLS } from './environment';

const COMMANDS = [
  { name: 'compiler', cwd: 'server', command: 'npx tsc -b --watch --preserveWatchOutput' },
  {
    name: 'server',
    cwd: 'server',
    command: 'node --enable-source-maps --watch --watch-preserve-output dist/main.js',
  },
  {
    name: 'inbox',
    cwd: 'server',
    command: `npx maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.inbox} --silent`,
  },
  { name: 'simulator', cwd: 'server', command: 'npm run -s simulate' },
  { name: 'expo', command: `npx expo start --port ${PORTS.expo}` },
  { name: 'preview', command: `npx expo start --port ${PORTS.preview} dev/preview` },
];

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const env = { ...DEVELOPMENT_ENVIRONMENT, DATABASE_URL: DEVELOPMENT_DATABASE_URL };

const seeding = spawnSync('npm run -s database:check && npm run -s seed', {
  cwd: 'server',
  env,
  shell: true,
  stdio: 'inherit',
});
if (seeding.status !== 0) process.exit(1);

console.log(`
  Staff console    ${URLS.console}
  Phone preview    ${URLS.preview}
  Mail inbox       ${URLS.inbox}
  API              ${URLS.api}
  On a phone       ${URLS.phoneBundler} (development build)
  Test logins      dev/README.md
`);

// `npm run dev -- server preview` starts only the named processes.
const selectedNames = process.argv.slice(2);
const commands = COMMANDS.filter(
  ({ name }) => selectedNames.length === 0 || selectedNames.includes(name),
);

concurrently(
  commands.map((command) => ({ ...command, env })),
  { prefixColors: 'auto', padPrefix: true, killOthersOn: 'failure' },
).result.catch(() => process.exit(1));
