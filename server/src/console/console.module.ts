import { Module } from '@nestjs/common';

import { AppLinksController } from './appLinks.controller.ts';
import { ConsoleController } from './console.controller.ts';

@Module({ controllers: [ConsoleController, AppLinksController] })
export class ConsoleModule {}
