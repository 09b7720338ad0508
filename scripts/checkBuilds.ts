import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { sumBy } from 'es-toolkit';
import * as z from 'zod';

// Checks the output of `npm run build` and `npm run build:phone`.

const BUILD_DIRECTORIES = ['build/console', 'build/phone', 'server/dist'];
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|benchmark)\//;
const DEBUG_ID_PATTERN = /sentry-dbid-[0-9a-f]{8}/;
const FIRST_LOAD_LIMIT_KILOBYTES = 800;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listSources(buildDirectory: string): string[] {
  const sources = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .map((fileName) => readFileSync(path.join(buildDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
  if (sources.length === 0) throw new Error(`${buildDirectory} has no source maps`);
  return sources.filter((source) => !source.includes('node_modules'));
}

function assertNoSourceMatches(buildDirectory: string, pattern: RegExp): void {
  const matches = listSources(buildDirectory).filter((source) => pattern.test(source));
  if (matches.length > 0)
    throw new Error(`${buildDirectory} must not contain ${matches.join(', ')}`);
}

function assertSentryDebugIds(buildDirectory: string, isExpected: boolean): void {
  const bundleNames = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (fileName) => fileName.endsWith('.js'),
  );
  for (const bundleName of bundleNames) {
    const hasDebugId = DEBUG_ID_PATTERN.test(
      readFileSync(path.join(buildDirectory, bundleName), 'utf8'),
    );
    if (hasDebugId !== isExpected)
      throw new Error(
        `${bundleName} has ${hasDebugId ? 'a' : 'no'} Sentry debug id; check metro.config.js`,
      );
  }
}

function measureFirstLoadKilobytes(): number {
  const scripts = [
    ...readFileSync('build/console/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g),
  ];
  return Math.round(
    sumBy(scripts, ([, url]) => gzipSync(readFileSync(`build${url}`)).length) / 1000,
  );
}

for (const buildDirectory of BUILD_DIRECTORIES)
  assertNoSourceMatches(buildDirectory, DEVELOPMENT_SOURCE_PATTERN);
assertNoSourceMatches('build/console', /screens\/golfer\//);
assertNoSourceMatches('build/phone', /services\/map\/web\//);
console.log('No build contains development code.');
assertSentryDebugIds('build/phone', true);
assertSentryDebugIds('build/console', false);

const firstLoadKilobytes = measureFirstLoadKilobytes();
if (firstLoadKilobytes > FIRST_LOAD_LIMIT_KILOBYTES) {
  throw new Error(
    `The console's first load is ${firstLoadKilobytes} KB; the limit is ${FIRST_LOAD_LIMIT_KILOBYTES} KB`,
  );
}
console.log(`The console's first load is ${firstLoadKilobytes} KB of gzipped JavaScript.`);
