import type { FastifyInstance } from 'fastify';

const BATCH_SIZE = 8;
const MAX_DELAY_MS = 40;

/**
 * Once uploads overlap, they wait for each other and then share their three queries, as in a group
 * commit, until one finds no other. An upload to an idle process does not wait.
 */
export class UploadBatcher {
  private readonly waitingUploads: (() => void)[] = [];
  private unfinishedCount = 0;
  private lastBatchSize = 0;
  private timer: NodeJS.Timeout | undefined;

  /** Call `finishUpload` once for each call. */
  scheduleUpload(startUpload: () => void): void {
    this.unfinishedCount += 1;
    this.waitingUploads.push(startUpload);
    const isIdle = this.unfinishedCount === 1 && this.lastBatchSize <= 1;
    if (isIdle || this.waitingUploads.length === BATCH_SIZE) this.startBatch();
    else this.timer ??= setTimeout(() => this.startBatch(), MAX_DELAY_MS);
  }

  finishUpload(): void {
    this.unfinishedCount -= 1;
  }

  private startBatch(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.lastBatchSize = this.waitingUploads.length;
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
