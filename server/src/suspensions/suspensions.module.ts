import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { SuspensionsController } from './suspensions.controller.ts';
import { SuspensionsRepository } from './suspensions.repository.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Module({
  imports: [CoursesModule, MessagesModule],
  controllers: [SuspensionsController],
  providers: [SuspensionsRepository, SuspensionsService],
})
export class SuspensionsModule {}
