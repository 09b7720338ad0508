import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { StartDelaysModule } from '../startDelays/startDelays.module.ts';
import { SheetsModule } from '../sheets/sheets.module.ts';
import { BookingWritesRepository } from './bookingWrites.repository.ts';
import { BookingEditsService } from './bookingEdits.service.ts';
import { ImportUndoService } from './import/importUndo.service.ts';
import { SheetFilesService } from './import/sheetFiles.service.ts';
import { SheetMappingsRepository } from './import/sheetMappings.repository.ts';
import { TeeSheetImportController } from './import/teeSheetImport.controller.ts';
import { TeeSheetImportService } from './import/teeSheetImport.service.ts';
import { FlightMergesRepository } from './merging/flightMerges.repository.ts';
import { FlightMergesService } from './merging/flightMerges.service.ts';
import { SheetLoader } from './sheetLoader.ts';
import { TeeSheetController } from './teeSheet.controller.ts';
import { TeeSheetRepository } from './teeSheet.repository.ts';
import { TeeSheetService } from './teeSheet.service.ts';

@Module({
  imports: [CoursesModule, FlightsModule, StartDelaysModule, SheetsModule],
  controllers: [TeeSheetController, TeeSheetImportController],
  providers: [
    BookingWritesRepository,
    BookingEditsService,
    FlightMergesRepository,
    FlightMergesService,
    ImportUndoService,
    SheetFilesService,
    SheetLoader,
    SheetMappingsRepository,
    TeeSheetImportService,
    TeeSheetRepository,
    TeeSheetService,
  ],
  exports: [BookingWritesRepository],
})
export class TeeSheetModule {}
