import { Module } from '@nestjs/common';

import { GolfersController } from './golfers.controller.ts';
import { GolfersRepository } from './golfers.repository.ts';
import { GolfersService } from './golfers.service.ts';

@Module({ controllers: [GolfersController], providers: [GolfersRepository, GolfersService] })
export class GolfersModule {}
