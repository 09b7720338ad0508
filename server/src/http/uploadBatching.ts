import type { FastifyInstance } from 'fastify';

const MAX_BATCH_SIZE = 32;
const MAX_DELAY_MS = 150;
/** At this rate the process is saturated, and smaller batches keep PostgreSQL busy beside it. */
const BURST = { uploadCount: 8, durationMs: 10 };

/** What phones send in the background, so that no user waits for the response. */
const UPLOAD_ROUTES = new Set([
  '/fixes',
  '/rounds/:roundId/scores/:holeNumber',
  '/courses/:courseId/duty/reports',
]);

/**
 * Once uploads overlap, they wait for each other and start together, as in a group commit: fixes
 * share their queries, and all share the process's wake-ups. An upload to an idle process does not wait.
 */
export class UploadBatcher {
  private readonly waitingUploads: (() => void)[] = [];
  private unfinishedCount = 0;
  private batchSize = 1;
  private firstArrivalTime = 0;
  private timer: NodeJS.Timeout | undefined;

  /** Call `finishUpload` once for each call. */
  scheduleUpload(startUpload: () => void): void {
    this.unfinishedCount += 1;
    if (this.waitingUploads.length === 0) this.firstArrivalTime = performance.now();
    this.waitingUploads.push(startUpload);
    if (this.unfinishedCount > this.batchSize) this.batchSize = MAX_BATCH_SIZE;

    if (this.waitingUploads.length >= this.batchSize || this.isBurst()) this.startBatch();
    else this.timer ??= setTimeout(() => this.startIncompleteBatch(), MAX_DELAY_MS);
  }

  finishUpload(): void {
    this.unfinishedCount -= 1;
  }

  private isBurst(): boolean {
    return (
      this.waitingUploads.length >= BURST.uploadCount &&
      performance.now() - this.firstArrivalTime < BURST.durationMs
    );
  }

  /** A few clients that each wait for a response never fill a batch. The size holds until more overlap. */
  private startIncompleteBatch(): void {
    this.batchSize = this.waitingUploads.length;
    this.startBatch();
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
    if (!UPLOAD_ROUTES.has(route.url)) return;
    route.preHandler = (_request, reply, done) => {
      reply.raw.on('close', () => batcher.finishUpload());
      batcher.scheduleUpload(done);
    };
  });
}
