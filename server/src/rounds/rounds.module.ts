import { Module } from '@nestjs/common';

import { LeaderboardNotifier } from './leaderboardNotifier.ts';
import { RoundsRepository } from './rounds.repository.ts';
import { ScoreEntriesRepository } from './scoreEntries.repository.ts';

@Module({
  providers: [LeaderboardNotifier, RoundsRepository, ScoreEntriesRepository],
  exports: [LeaderboardNotifier, ScoreEntriesRepository],
})
export class RoundsModule {}
