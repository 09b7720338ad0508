// The entry point of the child process that `LogoEncoder` starts for one file.
// It loads only sharp, because a first upload waits for it to start.

import sharp from 'sharp';

import { encodeLogo, type LogoTask } from './encodeLogo.ts';

const MAX_RESIDENT_BYTES = 512 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;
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

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ALLOWED_LOADERS });
const idleTimer = setTimeout(killProcess, IDLE_TIMEOUT_MS);
process.once('disconnect', killProcess);
process.once('message', (task: LogoTask) => {
  clearTimeout(idleTimer);
  setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS).unref();
  void encodeLogo(task).then((outcome) => process.send?.(outcome));
});
