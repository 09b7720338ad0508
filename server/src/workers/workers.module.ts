import { Module } from '@nestjs/common';

import { WorkerPool } from './workerPool.ts';

@Module({ providers: [WorkerPool], exports: [WorkerPool] })
export class WorkersModule {}
