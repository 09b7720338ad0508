import { Module } from '@nestjs/common';

import { CoursesRepository } from './courses.repository.ts';
import { CoursesService } from './courses.service.ts';

@Module({ providers: [CoursesRepository, CoursesService], exports: [CoursesService] })
export class CoursesModule {}
