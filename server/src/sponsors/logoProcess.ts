// The entry point of the child process that `LogoEncoder` starts for one file.

import { BYTES_PER_MEGABYTE } from '@fairpace/domain';
import sharp from 'sharp';

import { ApiError } from '../errors/apiError.ts';
import type { ParseOutcome } from '../workers/runParseTask.ts';
import { type EncodedLogo, encodeLogo } from './encodeLogo.ts';

const MAX_RESIDENT_BYTES = 512 * BYTES_PER_MEGABYTE;
const MEMORY_CHECK_INTERVAL_MS = 20;
const ALLOWED_LOADERS = [
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadWebpBuffer',
  'VipsForeignLoadSvgBuffer',
];

/** libvips allocates outside the JavaScript heap, where Node's own memory limits do not apply. */
function enforceMemoryLimit(): void {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) process.kill(process.pid, 'SIGKILL');
}

async function encodeFile(file: Buffer): Promise<ParseOutcome<EncodedLogo>> {
  try {
    return { result: await encodeLogo(file) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message, params: error.params } };
  }
}

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ALLOWED_LOADERS });
setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS).unref();
process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.once('message', (file: Buffer) => {
  void encodeFile(file).then((outcome) => process.send?.(outcome));
});
