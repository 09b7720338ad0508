import { Module } from '@nestjs/common';

import { FlightsModule } from '../flights/flights.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { SponsorsModule } from '../sponsors/sponsors.module.ts';
import { LateScoresController } from './lateScores.controller.ts';
import { LateScoresRepository } from './lateScores.repository.ts';
import { LateScoresService } from './lateScores.service.ts';
import { LeaderboardNotifier } from './leaderboardNotifier.ts';
import { RoundHistoryController } from './roundHistory.controller.ts';
import { RoundHistoryRepository } from './roundHistory.repository.ts';
import { RoundHistoryService } from './roundHistory.service.ts';
import { RoundsRepository } from './rounds.repository.ts';
import { ScorecardsService } from './scorecards.service.ts';
import { ScoreEntriesRepository } from './scoreEntries.repository.ts';
import { ScoresController } from './scores.controller.ts';
import { ScoresService } from './scores.service.ts';
import { ScoresNotifier } from './scoresNotifier.ts';

@Module({
  imports: [FlightsModule, PaceModule, SponsorsModule],
  controllers: [LateScoresController, RoundHistoryController, ScoresController],
  providers: [
    LateScoresRepository,
    LateScoresService,
    LeaderboardNotifier,
    RoundHistoryRepository,
    RoundHistoryService,
    RoundsRepository,
    ScorecardsService,
    ScoreEntriesRepository,
    ScoresNotifier,
    ScoresService,
  ],
  exports: [LeaderboardNotifier, ScoreEntriesRepository, ScoresNotifier, ScoresService],
})
export class RoundsModule {}
