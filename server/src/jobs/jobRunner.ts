import { Injectable, type OnModuleDestroy } from '@nestjs/common';

/**
 * Runs the loop of a scheduled job. A shutdown waits for a job that has `waitForCompletion`, so the
 * loop ends after its current item. The job's next run, on any process, finds the remaining items.
 */
@Injectable()
export class JobRunner implements OnModuleDestroy {
  private isShuttingDown = false;

  async processItems<Item>(
    items: Item[],
    processItem: (item: Item) => Promise<unknown>,
  ): Promise<void> {
    for (const item of items) {
      if (this.isShuttingDown) return;
      await processItem(item);
    }
  }

  /** Nest calls this hook before the one in which the scheduler waits for its jobs. */
  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }
}
