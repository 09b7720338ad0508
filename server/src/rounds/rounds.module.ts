import { Module } from '@nestjs/common';

import { FlightsModule } from '../flights/flights.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { SponsorsModule } from '../sponsors/sponsors.module.ts';
import { ContestEntriesRepository } from './scores/contestEntries.repository.ts';
import { CorrectionsService } from './scores/corrections.service.ts';
import { EntryLocker } from './scores/entryLocker.ts';
import { EventVersionsRepository } from './eventVersions.repository.ts';
import { GameController } from './game/game.controller.ts';
import { GameRepository } from './game/game.repository.ts';
import { GameService } from './game/game.service.ts';
import { LateScoresRepository } from './scores/lateScores.repository.ts';
import { LeaderboardNotifier } from './leaderboardNotifier.ts';
import { RoundHistoryController } from './history/roundHistory.controller.ts';
import { RoundHistoryRepository } from './history/roundHistory.repository.ts';
import { RoundHistoryService } from './history/roundHistory.service.ts';
import { RoundsRepository } from './rounds.repository.ts';
import { ScorecardsService } from './scorecards.service.ts';
import { ScoreEntriesRepository } from './scores/scoreEntries.repository.ts';
import { ScoreMovesRepository } from './scores/scoreMoves.repository.ts';
import { ScoreMovesService } from './scores/scoreMoves.service.ts';
import { ScoresController } from './scores/scores.controller.ts';
import { ScoresService } from './scores/scores.service.ts';
import { ScoresNotifier } from './scores/scoresNotifier.ts';
import { ScoringRightsRepository } from './scores/scoringRights.repository.ts';

@Module({
  imports: [FlightsModule, PaceModule, SponsorsModule],
  controllers: [GameController, RoundHistoryController, ScoresController],
  providers: [
    GameRepository,
    GameService,
    ContestEntriesRepository,
    CorrectionsService,
    EntryLocker,
    EventVersionsRepository,
    LateScoresRepository,
    LeaderboardNotifier,
    RoundHistoryRepository,
    RoundHistoryService,
    RoundsRepository,
    ScorecardsService,
    ScoreEntriesRepository,
    ScoreMovesRepository,
    ScoreMovesService,
    ScoresNotifier,
    ScoresService,
    ScoringRightsRepository,
  ],
  exports: [
    ContestEntriesRepository,
    EventVersionsRepository,
    LateScoresRepository,
    LeaderboardNotifier,
    RoundsRepository,
    ScoringRightsRepository,
    ScoreEntriesRepository,
    ScoresNotifier,
    ScoresService,
  ],
})
export class RoundsModule {}
