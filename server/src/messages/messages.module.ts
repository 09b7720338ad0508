import { Module } from '@nestjs/common';

import { MessagesController } from './messages.controller.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import { MessagesRepository } from './messages.repository.ts';
import { MessagesService } from './messages.service.ts';

@Module({
  controllers: [MessagesController],
  providers: [MessagesNotifier, MessagesRepository, MessagesService],
  exports: [MessagesService],
})
export class MessagesModule {}
