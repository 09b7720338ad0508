import { Controller, Get } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../../access/accessRules.ts';
import type { Session } from '../../access/sessions.repository.ts';
import { IdParam, Returns, ReturnsList } from '../../http/decorators.ts';
import { type Game, gameSchema, type HoleAverage, holeAverageSchema } from './game.schemas.ts';
import { GameService } from './game.service.ts';

@Controller('me/game')
export class GameController {
  constructor(private readonly game: GameService) {}

  @Get()
  @AllowSignedIn()
  @Returns(gameSchema)
  getGame(@CurrentSession() session: Session): Promise<Game> {
    return this.game.getGame(session.userId);
  }

  @Get('courses/:courseId')
  @AllowSignedIn()
  @ReturnsList(holeAverageSchema)
  listHoleAverages(
    @CurrentSession() session: Session,
    @IdParam('courseId') courseId: string,
  ): Promise<HoleAverage[]> {
    return this.game.listHoleAverages(session.userId, courseId);
  }
}
