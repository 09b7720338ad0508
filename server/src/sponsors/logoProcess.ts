// The entry point of the child process that `LogoEncoder` starts. It encodes one file at a time.
// It loads only sharp, because a first upload waits for it to start.

import sharp from 'sharp';

import { encodeLogo, type LogoReply, type LogoTask } from './encodeLogo.ts';

const MAX_RESIDENT_BYTES = 512 * 1024 * 1024;
/** The allocator can keep a large image's memory, which would count against the next file. */
const MAX_REUSABLE_RESIDENT_BYTES = 192 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;
const ALLOWED_LOADERS = [
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadWebpBuffer',
  'VipsForeignLoadSvgBuffer',
];

/** `process.exit` would wait for the rendering thread. */
function killProcess(): void {
  process.kill(process.pid, 'SIGKILL');
}

/** libvips allocates outside the JavaScript heap, where Node's own memory limits do not apply. */
function enforceMemoryLimit(): void {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) killProcess();
}

async function handleTask(task: LogoTask): Promise<void> {
  const memoryTimer = setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS);
  const outcome = await encodeLogo(task);
  clearInterval(memoryTimer);
  const isProcessReusable = process.memoryUsage.rss() <= MAX_REUSABLE_RESIDENT_BYTES;
  process.send?.({ outcome, isProcessReusable } satisfies LogoReply);
}

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ALLOWED_LOADERS });
sharp.cache(false);
process.once('disconnect', killProcess);
process.on('message', (task: LogoTask) => void handleTask(task));
