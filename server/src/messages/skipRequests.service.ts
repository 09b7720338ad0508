import { type CourseDraft, formatHoleName, getHoleLabel } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { CoursesService } from '../courses/courses.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { FlightProgressService } from '../flights/record/flightProgress.service.ts';
import { FlightStatesRepository } from '../flights/state/flightStates.repository.ts';
import { ScoresService } from '../rounds/scores/scores.service.ts';
import { resolveClientTime } from './clientTime.ts';
import { InterventionsRepository } from './interventions.repository.ts';
import { InterventionsService, type StaffAction } from './interventions.service.ts';
import { MessagesNotifier } from './messages.notifier.ts';
import { MessagesRepository } from './messages.repository.ts';
import type { Message, SkipAnswerRequest } from './messages.schemas.ts';
import { MessagesService } from './messages.service.ts';

export function createSkipContent(
  course: Pick<CourseDraft, 'nines'>,
  holeNumber: number,
): Pick<Message, 'body' | 'template' | 'skipHoleNumber'> {
  const label = getHoleLabel(course, holeNumber);
  return {
    body: `Please skip the rest of ${formatHoleName(label)}.`,
    template: 'skip_hole',
    skipHoleNumber: holeNumber,
  };
}

@Injectable()
export class SkipRequestsService {
  constructor(
    private readonly database: Database,
    private readonly messagesRepository: MessagesRepository,
    private readonly interventionsRepository: InterventionsRepository,
    private readonly messages: MessagesService,
    private readonly interventions: InterventionsService,
    private readonly notifier: MessagesNotifier,
    private readonly progress: FlightProgressService,
    private readonly states: FlightStatesRepository,
    private readonly courses: CoursesService,
    private readonly scores: ScoresService,
  ) {}

  /** `holeNumber` must be the flight's current hole, because acceptance moves it on at once. */
  async sendSkipRequest(action: StaffAction, holeNumber: number): Promise<Message> {
    const { courseId } = await this.states.getState(action.flightId);
    const course = await this.courses.getPublishedCourse(courseId);
    return this.messages.sendMessageOnce(
      {
        id: action.id,
        flightId: action.flightId,
        fromUserId: action.staffId,
        senderRole: 'marshal',
        ...createSkipContent(course, holeNumber),
        sentAt: Date.now(),
      },
      async () => {
        await this.requireCurrentHole(action.flightId, course, holeNumber);
        await this.interventions.recordIntervention(action, 'skip');
      },
    );
  }

  /**
   * The flight's first answer is final, and a later one returns the message unchanged. A request
   * lapses when the flight leaves its hole; an answer after that changes nothing.
   */
  answerSkipRequest(
    flightId: string,
    messageId: string,
    request: SkipAnswerRequest,
  ): Promise<Message> {
    return this.database.runInTransaction(async () => {
      const { skipHoleNumber: holeNumber, sentAt } = await this.messages.getMessage(
        flightId,
        messageId,
      );
      if (holeNumber === null)
        throw new ApiError('not_found', `Message ${messageId} is not a skip request`);

      const at = Math.max(sentAt, resolveClientTime(request.at));
      if (await this.interventionsRepository.hasLeftHole(flightId, holeNumber, at))
        return this.messages.getMessage(flightId, messageId);

      const message = await this.messagesRepository.answerSkipRequest(messageId, {
        ...request,
        at,
      });
      if (!message) return this.messages.getMessage(flightId, messageId);

      if (request.answer === 'accepted') {
        // Scores first: every writer locks a flight's event before the flight.
        await this.scores.recordSkippedHole({ flightId, holeNumber, at });
        await this.progress.applyInputs(flightId, [{ type: 'skip_hole', holeNumber, at }]);
      }
      await this.notifier.emitMessages('message:ack', [message]);
      return message;
    });
  }

  private async requireCurrentHole(
    flightId: string,
    course: Pick<CourseDraft, 'nines'>,
    holeNumber: number,
  ): Promise<void> {
    if ((await this.interventionsRepository.findCurrentHoleNumber(flightId)) === holeNumber) return;
    throw new ApiError(
      'hole_not_skippable',
      `holeNumber ${holeNumber} is not the current hole of flight ${flightId}`,
      { holeNumber, holeLabel: getHoleLabel(course, holeNumber) },
    );
  }
}
