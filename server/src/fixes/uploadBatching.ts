import type { FastifyInstance } from 'fastify';

const BATCH_SIZE = 8;
const MAX_DELAY_MS = 40;

/**
 * While one upload is in progress, the next ones wait for each other and then share their three
 * queries, as in a group commit. An upload to an idle process does not wait.
 */
export class UploadBatcher {
  private readonly waitingUploads: (() => void)[] = [];
  private unfinishedCount = 0;
  private timer: NodeJS.Timeout | undefined;

  /** Call `finishUpload` once for each call. */
  scheduleUpload(startUpload: () => void): void {
    this.unfinishedCount += 1;
    this.waitingUploads.push(startUpload);
    if (this.unfinishedCount === 1 || this.waitingUploads.length === BATCH_SIZE) this.startBatch();
    else this.timer ??= setTimeout(() => this.startBatch(), MAX_DELAY_MS);
  }

  finishUpload(): void {
    this.unfinishedCount -= 1;
  }

  private startBatch(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    for (const startUpload of this.waitingUploads.splice(0)) startUpload();
  }
}

/** A hook, because the batch must form before the access guard's query. */
export function registerUploadBatching(fastify: FastifyInstance): void {
  const batcher = new UploadBatcher();
  fastify.addHook('onRoute', (route) => {
    if (route.url !== '/fixes') return;
    route.preHandler = (_request, reply, done) => {
      reply.raw.on('close', () => batcher.finishUpload());
      batcher.scheduleUpload(done);
    };
  });
}
