import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { LogoEncoder } from './logoEncoder.ts';
import { LogosController } from './logos.controller.ts';
import { LogosRepository } from './logos.repository.ts';
import { LogosService } from './logos.service.ts';
import { SponsorsController } from './sponsors.controller.ts';
import { SponsorsRepository } from './sponsors.repository.ts';
import { SponsorsService } from './sponsors.service.ts';

@Module({
  imports: [CoursesModule],
  controllers: [LogosController, SponsorsController],
  providers: [LogoEncoder, LogosRepository, LogosService, SponsorsRepository, SponsorsService],
  exports: [SponsorsService],
})
export class SponsorsModule {}
