import { Module } from '@nestjs/common';

import { WorkersModule } from '../workers/workers.module.ts';
import { SheetReader } from './sheetReader.ts';

@Module({ imports: [WorkersModule], providers: [SheetReader], exports: [SheetReader] })
export class SheetsModule {}
